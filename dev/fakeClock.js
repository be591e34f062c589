import { Duration } from 'luxon';

export function createFakeClock(devSettings) {
  return {
    getNowMs: () =>
      Date.now() +
      Duration.fromObject({ days: devSettings.getValues().clockOffsetDays }).toMillis(),
  };
}
