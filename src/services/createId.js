import { getRandomValues } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

const UUID_BYTE_COUNT = 16;

// Hermes has no global crypto, so uuid needs its random bytes passed in.
export function createId() {
  return createUuid({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) });
}
