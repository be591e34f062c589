import { Duration } from 'luxon';

import { roundHalfUp } from '../../../domain/statistics';

// Decimal units, as in the storage settings of both platforms.
const BYTES_PER_MEGABYTE = 1_000_000;
const MEGABYTES_PER_GIGABYTE = 1000;

export function formatFileSize(sizeBytes, t) {
  const megabytes = sizeBytes / BYTES_PER_MEGABYTE;
  if (Math.round(megabytes) >= MEGABYTES_PER_GIGABYTE) {
    return t('video.gigabytes', { size: roundHalfUp(megabytes / MEGABYTES_PER_GIGABYTE, 1) });
  }
  return t('video.megabytes', { size: roundHalfUp(megabytes, megabytes < 10 ? 1 : 0) });
}

export function formatDuration(durationSec) {
  return Duration.fromObject({ seconds: Math.ceil(durationSec) }).toFormat('m:ss');
}
