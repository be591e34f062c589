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

// For flatMap: returns [page] without the matching reps and their clips, or [] when no rep remains.
// An unaffected page keeps its reference, so its row is not written again.
export function omitReps(page, isRemoved) {
  if (!page.reps.some(isRemoved)) return [page];
  const reps = page.reps.filter((rep) => !isRemoved(rep));
  const clips = page.clips.filter((clip) => reps.some((rep) => rep.id === clip.repId));
  return reps.length > 0 ? [{ ...page, reps, clips }] : [];
}

// Two pages of a session can hold the same rep: after a write that was reported as failed but
// stored, or after a restore while a page was unreadable. A restored rep has no clip, so the copy in
// the page with more clips is kept.
export function omitDuplicateReps(pages) {
  return groups(pages, (page) => page.sessionId).flatMap(([, sessionPages]) => {
    if (sessionPages.length === 1) return sessionPages;

    const repIds = new Set();
    return sort(sessionPages, (page) => -page.clips.length).flatMap((page) => {
      const remainingPages = omitReps(page, (rep) => repIds.has(rep.id));
      for (const rep of page.reps) repIds.add(rep.id);
      return remainingPages;
    });
  });
}
