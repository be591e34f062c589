import { clipFiles } from './clipFiles';
import { clock } from './clock';
import { connectivity } from './connectivity';
import { createId } from './createId';
import { documentPicker } from './documentPicker';
import { haptics } from './haptics';
import { permissions } from './permissions';
import { Recorder } from './Recorder';
import { sharing } from './sharing';
import { storage } from './storage';
import { videoMetadata } from './videoMetadata';
import { videoPicker } from './videoPicker';
import { viewCapture } from './viewCapture';

// The adapters that both entry points pass to App on a phone. index.js adds those that Expo Go
// cannot load.
export const deviceServices = {
  clipFiles,
  clock,
  connectivity,
  createId,
  documentPicker,
  haptics,
  permissions,
  Recorder,
  sharing,
  storage,
  videoMetadata,
  videoPicker,
  viewCapture,
};
