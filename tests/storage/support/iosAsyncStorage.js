// A model of the native iOS module of AsyncStorage 2.2 (RNCAsyncStorage.mm).
const MAX_INLINE_LENGTH = 1024;

// disk outlives a process. A null value in its manifest means that the value is in files.
export function createIosDisk() {
  return { manifest: new Map(), files: new Map(), isManifestWritable: true };
}

// Returns the AsyncStorage of one process.
export function createIosAsyncStorage(disk) {
  const manifest = new Map(disk.manifest);

  function writeManifest() {
    if (!disk.isManifestWritable) throw new Error('Failed to write manifest file.');
    disk.manifest = new Map(manifest);
  }

  function readValue(key) {
    if (manifest.get(key) !== null) return manifest.get(key) ?? null;
    const content = disk.files.get(key) ?? null;
    if (typeof content !== 'string') manifest.delete(key);
    if (content instanceof Error) throw content;
    return content;
  }

  // This and removeValue return whether the manifest in memory changed.
  function writeValue([key, value]) {
    const hasFile = manifest.get(key) === null;
    const isInline = value.length <= MAX_INLINE_LENGTH;
    if (isInline) disk.files.delete(key);
    else disk.files.set(key, value);
    manifest.set(key, isInline ? value : null);
    return isInline || !hasFile;
  }

  function removeValue(key) {
    disk.files.delete(key);
    return manifest.delete(key);
  }

  async function multiSet(entries) {
    if (entries.map(writeValue).includes(true)) writeManifest();
  }

  return {
    multiSet,
    setItem: (key, value) => multiSet([[key, value]]),
    getAllKeys: async () => [...manifest.keys()],
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    async multiRemove(keys) {
      if (keys.map(removeValue).includes(true)) writeManifest();
    },
  };
}
