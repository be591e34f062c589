// Longer than the app's 15 s timeouts.
export const SLOW_RESPONSE_MS = 20_000;

export function waitMs(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}
