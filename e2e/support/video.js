import { readFileSync } from 'node:fs';

import { isPortraitClip } from '../../src/domain/clips';
import { expect } from './app';

const LANDSCAPE_CLIP_PATH = 'dev/sampleClips/recorded.mp4';
export const PORTRAIT_CLIP_PATH = 'dev/sampleClips/portrait.mp4';

// Stores a sample clip of the matching orientation as the file of each clip record.
export async function storeClipFiles(page, clips) {
  for (const clip of clips) {
    const path = isPortraitClip(clip) ? PORTRAIT_CLIP_PATH : LANDSCAPE_CLIP_PATH;
    await page.evaluate(
      (uris) => globalThis.devControls.services.clipFiles.storeFile(...uris),
      [`data:video/mp4;base64,${readFileSync(path, 'base64')}`, clip.fileUri],
    );
  }
}

// file is an argument of Playwright's setFiles.
export async function attachFile(page, app, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton(app.t('video.add'), app.t('video.attach'));
  await (await fileChooser).setFiles(file);
}

export function getScrubber(page, app) {
  return page.getByRole('slider', { name: app.t('player.position') }).last();
}

// Taps the scrubber near the frame, then steps to it.
export async function seekToFrame(page, app, frameIndex) {
  const scrubber = getScrubber(page, app);
  const readValue = async (name) => Number(await scrubber.getAttribute(`aria-value${name}`));
  const { width, height } = await scrubber.boundingBox();
  const x = (width * frameIndex) / (await readValue('max'));
  const initialIndex = await readValue('now');
  await scrubber.click({ position: { x, y: height / 2 } });
  await expect(scrubber).not.toHaveAttribute('aria-valuenow', String(initialIndex));

  const offset = frameIndex - (await readValue('now'));
  const stepLabel = app.t(offset > 0 ? 'player.nextFrame' : 'player.previousFrame');
  await app.pressButton(...Array(Math.abs(offset)).fill(stepLabel));
  await expect(scrubber).toHaveAttribute('aria-valuenow', String(frameIndex));
}
