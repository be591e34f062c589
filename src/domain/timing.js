import { parseDecimalInput } from './numberInput';
import { roundHalfUp } from './statistics';

export const MIN_PLAUSIBLE_TIME_SEC = 0.3;
export const MAX_PLAUSIBLE_TIME_SEC = 7;
export const MAX_TIME_SEC = 99.99;

export function roundTime(timeSec) {
  return roundHalfUp(timeSec, 2);
}

export function isValidTime(timeSec) {
  return timeSec > 0 && timeSec <= MAX_TIME_SEC;
}

export function isPlausibleTime(timeSec) {
  return timeSec >= MIN_PLAUSIBLE_TIME_SEC && timeSec <= MAX_PLAUSIBLE_TIME_SEC;
}

export function parseTimeInput(text) {
  return parseDecimalInput(text, (number) => {
    const timeSec = roundTime(number);
    return isValidTime(timeSec) ? { value: timeSec } : { error: 'timeRange' };
  });
}
