import { createRowEngine } from './rowEngine';

// The `storage` of redux-persist, backed by the row engine. redux-persist swallows read and write
// errors, so getReadResult and confirmWrites report them.
export function createPersistStorage(storage) {
  const engine = createRowEngine(storage);
  let readResult = null;
  let stagedState = null;

  return {
    async getItem() {
      readResult = await engine.readState().catch((error) => ({ error }));
      return readResult.state;
    },

    async setItem(_key, state) {
      // redux-persist mutates the object that it passes here.
      stagedState = { ...state };
      await Promise.allSettled([engine.writeState(stagedState)]);
    },

    getReadResult: () => readResult,

    // Writes whatever earlier calls left unwritten, and rejects if that fails.
    confirmWrites: () => engine.writeState(stagedState),
  };
}
