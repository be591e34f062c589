import { createVideoRecords } from '../../tests/support/clipRecords';
import { createActiveSessionRecords, createPuntRep } from '../../tests/support/records';
import { test } from '../support/app';
import { attachFile, PORTRAIT_CLIP_PATH, seekToFrame, storeClipFiles } from '../support/video';

const LIVE_RECORDS = createActiveSessionRecords({ session: { type: 'punt' } });
const MARKS = { startTimeSec: 43 / 30, endTimeSec: 174 / 30 };
const PORTRAIT = { aspectRatio: 9 / 16 };

// Reps 1 and 2 are landscape, 3 and 4 are portrait, the file of 5 is missing and 6 has no video.
const REVIEW_RECORDS = createVideoRecords({
  clips: [{}, MARKS, { ...PORTRAIT, ...MARKS }, PORTRAIT, {}],
  reps: [44, 38, 47, 41, 36, 40].map((distance) =>
    createPuntRep({ distance, placementCol: 0, placementBand: 2, direction: 'L' }),
  ),
});

async function openRep(page, app, { seq, records = REVIEW_RECORDS }) {
  await app.launch({ records });
  await storeClipFiles(page, records.clips.slice(0, 4));
  await app.pressRow(app.t('sessionNames.punt'));
  await app.pressRow(`Rep ${seq},`);
}

test('recording', async ({ app, app: { t } }) => {
  await app.launch({ records: LIVE_RECORDS });
  await app.pressButton(t('video.add'));
  await app.captureScreen('video-01-add');
  await app.pressButton(t('video.record'));
  await app.captureScreen('video-02-camera');
  await app.pressButton(t('camera.timer'), `${t('camera.countdownSec')}: 5 s`);
  await app.pressButton(`${t('camera.autoStopSec')}: 30 s`);
  await app.captureScreen('video-03-tripod-timer');
  await app.pressButton(t('common.done'), t('camera.start'));
  await app.captureScreen('video-04-countdown');
  await app.getControl(t('camera.stop')).waitFor();
  await app.captureScreen('video-05-recording');
  await app.pressButton(t('camera.stop'));
  await app.getControl(t('video.options')).hover();
  await app.captureScreen('video-06-live-with-video');
  await app.pressButton(t('video.options'));
  await app.captureScreen('video-07-options');
});

test('failures', async ({ app, app: { t } }) => {
  const devSettings = { cameraPermission: 'denied', libraryPermission: 'denied' };
  await app.launch({ records: LIVE_RECORDS, devSettings });
  await app.pressButton(t('video.add'));
  await app.captureScreen('video-08-library-denied');
  await app.pressButton(t('video.record'));
  await app.captureScreen('video-09-camera-denied');
  await app.setDevSettings({ cameraPermission: 'granted', microphonePermission: 'denied' });
  await app.pressButton(t('video.add'), t('video.record'));
  await app.captureScreen('video-10-microphone-denied');
  await app.setDevSettings({ freeSpace: 'low', recording: 'interrupt' });
  await app.pressButton(t('video.recordMuted'));
  await app.captureScreen('video-11-low-storage');
  await app.pressButton(t('video.recordAnyway'), t('camera.start'), t('camera.stop'));
  await app.captureScreen('video-12-interrupted');
  await app.setDevSettings({ freeSpace: 'full', recording: 'succeed' });
  await app.pressButton(t('camera.start'), t('camera.stop'));
  await app.captureScreen('video-31-storage-full');
});

test('landscape review', async ({ page, app, app: { t } }) => {
  await openRep(page, app, { seq: 1 });
  await seekToFrame(page, app, 80);
  await app.captureScreen('video-13-rep');
  await app.pressButton(t('player.fullScreen'));
  await app.captureScreen('video-14-full-screen');
  await app.pressButton(t('player.exitFullScreen'), t('videoTiming.title'));
  await app.captureScreen('video-15-timing-empty');
  await seekToFrame(page, app, 43);
  await app.pressButton(t('videoTiming.setMark', { label: t('videoTiming.hangtime.start') }));
  await seekToFrame(page, app, 174);
  await app.pressButton(t('videoTiming.setMark', { label: t('videoTiming.hangtime.end') }));
  await app.captureScreen('video-16-timing');
  await app.pressButton(t('videoTiming.useTime'), t('videoComparison.title'));
  await app.captureScreen('video-17-compare-list');
  await app.pressRow('Rep 2,');
  await app.captureScreen('video-18-compare');
});

test('portrait review', async ({ page, app, app: { t } }) => {
  await openRep(page, app, { seq: 3 });
  await app.pressButton(t('player.loop'));
  await app.captureScreen('video-19-rep-portrait');
  await app.pressButton(t('player.fullScreen'));
  await app.captureScreen('video-20-full-screen-portrait');
  await app.pressButton(t('player.exitFullScreen'), t('videoComparison.title'));
  await app.pressRow('Rep 4,');
  await app.captureScreen('video-21-compare-portrait');
});

test('library clip', async ({ page, app, app: { t } }) => {
  await app.launch({ records: createActiveSessionRecords({ session: { type: 'snap' } }) });
  await attachFile(page, app, PORTRAIT_CLIP_PATH);
  await app.pressButton(t('video.options'), t('videoTiming.title'));
  await app.captureScreen('video-22-clip-speed');
  await app.pressRow(t('clipSpeed.labels.4'));
  await app.captureScreen('video-23-timing-portrait');
});

test('missing and absent video', async ({ page, app, app: { t } }) => {
  await openRep(page, app, { seq: 5 });
  await app.captureScreen('video-24-not-found');
  await app.pressButton('Rep 6');
  await app.captureScreen('video-25-no-video');
  await app.setDevSettings({ freeSpace: 'full' });
  await attachFile(page, app, PORTRAIT_CLIP_PATH);
  await app.captureScreen('video-32-attach-failed');
});

test('a single video', async ({ page, app, app: { t } }) => {
  await openRep(page, app, { seq: 1, records: createVideoRecords() });
  await app.pressButton(t('videoComparison.title'));
  await app.captureScreen('video-26-compare-empty');
  await app.pressButton(t('common.close'), t('common.moreOptions'));
  await app.captureScreen('video-27-menu');
  await app.pressButton(t('video.remove'));
  await app.captureScreen('video-28-remove');
});

test('storage', async ({ app, app: { t } }) => {
  await app.launch({ records: REVIEW_RECORDS });
  await app.pressButton(t('settings.title'));
  await app.getControl(t('videoStorage.clear')).scrollIntoViewIfNeeded();
  await app.captureScreen('video-29-settings');
  await app.pressButton(t('videoStorage.clear'));
  await app.captureScreen('video-30-clear');
});
