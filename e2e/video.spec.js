import { createVideoRecords } from '../tests/support/clipRecords';
import { createActiveSessionRecords } from '../tests/support/records';
import { expect, test } from './support/app';
import {
  attachFile,
  getScrubber,
  PORTRAIT_CLIP_PATH,
  seekToFrame,
  storeClipFiles,
} from './support/video';

const LIVE_RECORDS = createActiveSessionRecords({ session: { type: 'punt' } });
const RECORDING_STEPS = ['Add video', 'Record', 'Start recording', 'Stop recording'];

// Decodes the binary frame index that a sample clip has along its bottom edge.
function readShownFrameIndex(videoLocator) {
  return videoLocator.evaluate((video) => {
    const context = new OffscreenCanvas(64, 8).getContext('2d');
    context.drawImage(video, 0, 8 - video.videoHeight);
    let frameIndex = 0;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      const [red] = context.getImageData(bitIndex * 8 + 4, 4, 1, 1).data;
      if (red > 127) frameIndex += 2 ** bitIndex;
    }
    return frameIndex;
  });
}

function expectShownFrame(videoLocator) {
  return expect.poll(() => readShownFrameIndex(videoLocator));
}

async function openFirstRep(page, app, clips) {
  const records = createVideoRecords({ clips });
  await app.launch({ records });
  await storeClipFiles(page, records.clips);
  await app.pressRow('Punts');
  await app.pressRow('Rep 1,');
}

test('shows frames 43 and 174 when they are marked, and measures 4.37 s', async ({ page, app }) => {
  await app.launch({ records: LIVE_RECORDS });
  await app.pressButton(...RECORDING_STEPS, 'This rep’s video', 'Time from video');

  await seekToFrame(page, app, 43);
  await app.pressButton('Mark: Off the foot');
  await expectShownFrame(page.locator('video')).toBe(43);
  await seekToFrame(page, app, 174);
  await app.pressButton('Mark: Lands');
  await expectShownFrame(page.locator('video')).toBe(174);
  await app.pressButton('Use this time');

  await expect(app.getControl('Hangtime stopwatch')).toHaveAttribute('aria-valuetext', '4.37 s');
});

test('plays a recorded and an attached clip after a reload', async ({ page, app }) => {
  await app.launch({ records: createActiveSessionRecords() });
  await app.pressButton(...RECORDING_STEPS, 'Made', 'Save rep');
  await attachFile(page, app, PORTRAIT_CLIP_PATH);
  await expect(app.getControl('This rep’s video')).toBeEnabled();
  await app.pressButton('Made', 'Save rep');
  await expect(page.getByText('2 of 20 free reps')).toBeVisible();

  await page.reload();
  await app.pressRow('Rep 2 ·');

  const video = page.locator('video');
  await app.pressButton('Play');
  await expect(video).toHaveJSProperty('videoWidth', 360);
  await expectShownFrame(video).toBeGreaterThan(10);
  await app.pressButton('Rep 1', 'Play');
  await expect(video).toHaveJSProperty('videoWidth', 640);
  await expectShownFrame(video).toBeGreaterThan(10);
});

test('refuses a file that is not a video', async ({ page, app }) => {
  await app.launch({ records: LIVE_RECORDS });

  await attachFile(page, app, {
    name: 'a.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.from('text'),
  });

  await expect(page.getByRole('alert')).toContainText('That video couldn’t be saved');
});

test('moves no Live control when the permission banner appears', async ({ page, app }) => {
  await app.launch({ records: LIVE_RECORDS, devSettings: { cameraPermission: 'denied' } });
  const measureControls = () =>
    Promise.all(
      ['Middle', 'Hangtime stopwatch', 'Save rep'].map((name) =>
        app.getControl(name).boundingBox(),
      ),
    );
  await app.pressButton('Middle');
  const expectedBoxes = await measureControls();

  await app.pressButton('Add video', 'Record');

  await expect(page.getByRole('alert')).toContainText('Camera access is off');
  expect(await measureControls()).toEqual(expectedBoxes);
});

test('scrubs a landscape clip in the rotated full screen and keeps the frame', async ({
  page,
  app,
}) => {
  await openFirstRep(page, app);
  await app.pressButton('Full screen');

  await getScrubber(page, app).click();
  await expect(getScrubber(page, app)).toHaveAttribute('aria-valuenow', /^10[45]$/);
  await app.pressButton('Exit full screen');

  await expectShownFrame(page.locator('video')).toBeGreaterThanOrEqual(104);
});

test('loops from the last frame to the beginning', async ({ page, app }) => {
  await openFirstRep(page, app);
  await seekToFrame(page, app, 195);
  await expectShownFrame(page.locator('video')).toBe(195);

  await app.pressButton('Loop', 'Play');

  await expectShownFrame(page.locator('video')).toBeLessThan(195);
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
});

test('zooms on a double tap', async ({ page, app }) => {
  await openFirstRep(page, app);
  await app.pressButton('Next frame');

  await page.mouse.dblclick(195, 170, { delay: 40 });

  await expect.poll(async () => (await page.locator('video').boundingBox()).width).toBe(975);
});

test('steps two compared clips from their start marks', async ({ page, app }) => {
  await openFirstRep(page, app, [{ startTimeSec: 43 / 30 }, { startTimeSec: 2 }]);
  await app.pressButton('Compare');
  await app.pressRow('Rep 2,');

  await app.pressButton('Next frame', 'Next frame');

  await expectShownFrame(page.locator('video').nth(1)).toBe(45);
  await expectShownFrame(page.locator('video').nth(2)).toBe(62);
});
