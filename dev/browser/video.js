import { createFakeRecorder, fakeCloudBackup, grantedPermissions } from '../fakeVideoDevice';
// dev/sampleClips/generate.sh generates these clips.
import compressedClipUri from '../sampleClips/compressed.mp4';
import portraitClipUri from '../sampleClips/portrait.mp4';
import recordedClipUri from '../sampleClips/recorded.mp4';
import { clipFiles, fetchBlob } from './clipFiles';
import { pickFile } from './filePicker';

const PREVIEW_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  // Crops the frame index.
  objectViewBox: 'inset(14% 0 2%)',
};

async function copyToTemporaryFile(uri) {
  return URL.createObjectURL(await fetchBlob(uri));
}

// Every recording is the sample clip.
const Recorder = createFakeRecorder(
  () => copyToTemporaryFile(recordedClipUri),
  <video src={portraitClipUri} autoPlay loop muted style={PREVIEW_STYLE} />,
);

const videoPicker = {
  async pickVideo() {
    const file = await pickFile('video/*');
    return file && URL.createObjectURL(file);
  },
};

const videoMetadata = {
  async readMetadata(uri) {
    const video = document.createElement('video');
    await new Promise((resolve, reject) => {
      Object.assign(video, { onloadeddata: resolve, onerror: reject, preload: 'auto', src: uri });
    });
    const { duration, videoWidth, videoHeight } = video;
    // Stops the loading, which would fail once the caller revokes uri.
    video.removeAttribute('src');
    video.load();
    if (videoWidth === 0 || !Number.isFinite(duration)) {
      throw new Error(`videoWidth is ${videoWidth} and duration is ${duration}`);
    }
    return {
      durationSec: duration,
      // A browser does not expose the frame rate.
      frameRate: null,
      aspectRatio: videoWidth / videoHeight,
      sizeBytes: (await fetchBlob(uri)).size,
    };
  },
};

// Only the sample clip has a smaller version. Any other file is returned unchanged.
const compressor = {
  async compressVideo(uri) {
    const [input, recordedClip] = await Promise.all([uri, recordedClipUri].map(fetchBlob));
    return input.size === recordedClip.size ? copyToTemporaryFile(compressedClipUri) : uri;
  },
};

export const videoServices = {
  clipFiles,
  cloudBackup: fakeCloudBackup,
  compressor,
  permissions: grantedPermissions,
  Recorder,
  videoMetadata,
  videoPicker,
};
