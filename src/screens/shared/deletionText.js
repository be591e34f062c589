import { countVideos } from '../../domain/reps';

// Interpolation values that name what deleting these reps loses.
export function getDeletionCounts(reps, t) {
  return {
    reps: t('counts.reps', { count: reps.length }),
    videos: t('counts.videos', { count: countVideos(reps) }),
  };
}
