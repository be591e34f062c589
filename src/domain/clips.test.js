import { createClip } from './clips';

test.each([
  [null, 3],
  [60, 3],
  [120, 0],
])('gives a clip with frameRate %p %i compression attempts', (frameRate, expectedCount) => {
  expect(createClip({ metadata: { frameRate } }).compressionAttemptsLeft).toBe(expectedCount);
});
