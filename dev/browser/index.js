import { storage } from './storage';
import { createId } from '../../src/services/createId';

const haptics = { playImpact() {}, playSuccess() {}, playWarning() {} };

export function createPlatformServices() {
  return { createId, haptics, storage };
}
