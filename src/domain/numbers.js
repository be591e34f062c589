export function clampNumber(number, minimum, maximum) {
  return Math.max(minimum, Math.min(number, maximum));
}
