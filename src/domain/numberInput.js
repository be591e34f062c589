const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

// Every input parser returns { value } or { error }, where error is a key of `inputErrors` in the
// translations. Blank text gives { value: null }; any other number is passed to validateNumber.
export function parseDecimalInput(text, validateNumber) {
  const trimmedText = text.trim();
  if (trimmedText === '') return { value: null };
  if (!DECIMAL_PATTERN.test(trimmedText)) return { error: 'notANumber' };
  return validateNumber(Number(trimmedText.replace(',', '.')));
}
