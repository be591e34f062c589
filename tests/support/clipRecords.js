import { createClip } from '../../src/domain/clips';
import { createPuntRep, createSessionRecords } from './records';

export const VIDEO_METADATA = {
  durationSec: 7,
  sizeBytes: 12_000_000,
  frameRate: 30,
  aspectRatio: 16 / 9,
};

// A recorded clip that needs no compression, of the rep that numberReps gives this seq.
export function createRepClip(seq, fields) {
  return {
    ...createClip({
      id: `clip-${seq}`,
      repId: `rep-${seq}`,
      source: 'camera',
      metadata: VIDEO_METADATA,
    }),
    compressionAttemptsLeft: 0,
    ...fields,
  };
}

// Like createSessionRecords, for a punt session. clips holds the clip fields of the first reps.
export function createVideoRecords({
  clips: clipFields = [{}],
  reps = clipFields.map(() => createPuntRep()),
  session,
  ...options
} = {}) {
  const clips = clipFields.map((fields, repIndex) => createRepClip(repIndex + 1, fields));
  return createSessionRecords({
    session: { type: 'punt', ...session },
    reps: reps.map((rep, repIndex) => ({ ...rep, videoId: clips[repIndex]?.id ?? null })),
    clips,
    ...options,
  });
}
