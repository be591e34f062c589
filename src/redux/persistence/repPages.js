import { groups, index } from 'd3-array';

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
