export const MAX_LOCATION_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;

// Text is trimmed before it is stored, so surrounding whitespace does not count.
export function isTextTooLong(text, maxLength) {
  return text.trim().length > maxLength;
}
