import { clock } from './clock';
import { connectivity } from './connectivity';
import { createId } from './createId';
import { documentPicker } from './documentPicker';
import { haptics } from './haptics';
import { sharing } from './sharing';
import { storage } from './storage';
import { viewCapture } from './viewCapture';

// The adapters that both entry points pass to App on a phone. index.js adds those that Expo Go
// cannot load.
export const deviceServices = {
  clock,
  connectivity,
  createId,
  documentPicker,
  haptics,
  sharing,
  storage,
  viewCapture,
};
