import { groups, index, sort } from 'd3-array';

import { splitIntoChunks } from '../../domain/arrays';

// A page is one storage row. The limit bounds the bytes that saving a rep writes.
export const MAX_REPS_PER_PAGE = 100;

export function createRepPages({ reps, clips = [], createPageId }) {
  const clipsByRepId = index(clips, (clip) => clip.repId);
  return groups(reps, (rep) => rep.sessionId).flatMap(([sessionId, sessionReps]) =>
    splitIntoChunks(sessionReps, MAX_REPS_PER_PAGE).map((pageReps) => ({
      id: createPageId(pageReps),
      sessionId,
      reps: pageReps,
      clips: pageReps.flatMap((rep) => clipsByRepId.get(rep.id) ?? []),
    })),
  );
}

// Returns pages without the matching reps and their clips. An unaffected page keeps its reference,
// so its row is not written again.
export function omitReps(pages, isRemoved) {
  return pages
    .map((page) => {
      if (!page.reps.some(isRemoved)) return page;
      const reps = page.reps.filter((rep) => !isRemoved(rep));
      const clips = page.clips.filter((clip) => reps.some((rep) => rep.id === clip.repId));
      return { ...page, reps, clips };
    })
    .filter((page) => page.reps.length > 0);
}

// Two pages of a session can hold the same rep: after a write that was reported as failed but
// stored, or after a restore while a page was unreadable. A restored rep has no clip, so the copy in
// the page with more clips is kept.
export function omitDuplicateReps(pages) {
  if (pages.length === 1) return pages;

  const repIds = new Set();
  return sort(pages, (page) => -page.clips.length).flatMap((page) => {
    const remainingPages = omitReps([page], (rep) => repIds.has(rep.id));
    for (const rep of page.reps) repIds.add(rep.id);
    return remainingPages;
  });
}
