import { countVideos } from '../../domain/reps';

// Names what deleting these reps loses, such as "12 reps and 3 videos".
export function formatDeletedItems(reps, t) {
  const repsText = t('counts.reps', { count: reps.length });
  const videoCount = countVideos(reps);
  if (videoCount === 0) return repsText;
  return t('common.pair', { first: repsText, second: t('counts.videos', { count: videoCount }) });
}
