import { clock } from './clock';
import { connectivity } from './connectivity';
import { createId } from './createId';
import { haptics } from './haptics';
import { storage } from './storage';

// The adapters that both entry points pass to App on a phone. index.js adds those that Expo Go
// cannot load.
export const deviceServices = { clock, connectivity, createId, haptics, storage };
