import { createId } from '../../src/services/createId';
import { documentPicker } from './filePicker';
import { sharing, viewCapture } from './sharing';
import { storage } from './storage';
import { videoServices } from './video';

const haptics = { playImpact() {}, playSuccess() {}, playWarning() {} };

export function createPlatformServices() {
  return { createId, documentPicker, haptics, sharing, storage, viewCapture, ...videoServices };
}
