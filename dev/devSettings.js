// The switches of the stand-ins. The first option of each is its default.
export const DEV_SETTING_OPTIONS = {
  network: ['online', 'offline'],
  subscription: ['none', 'active', 'restorable'],
  store: ['reachable', 'slow', 'unreachable', 'noPlans'],
  purchase: ['succeed', 'refuse', 'cancel', 'delay'],
  ad: ['reward', 'closeEarly', 'failToLoad', 'slow'],
  clockOffsetDays: [0, 1, 7, 8, 32, 366],
  storageWrites: ['succeed', 'fail'],
  storageReads: ['succeed', 'fail'],
  cameraPermission: ['granted', 'denied'],
  microphonePermission: ['granted', 'denied'],
  libraryPermission: ['granted', 'denied'],
  freeSpace: ['actual', 'low', 'full'],
  recording: ['succeed', 'interrupt', 'noCamera'],
  compressor: ['succeed', 'fail', 'hang', 'returnInput'],
};

const DEFAULT_VALUES = Object.fromEntries(
  Object.entries(DEV_SETTING_OPTIONS).map(([name, [defaultValue]]) => [name, defaultValue]),
);

export function createDevSettings(initialValues = {}) {
  let values = { ...DEFAULT_VALUES, ...initialValues };
  const listeners = new Set();

  function replaceValues(newValues) {
    values = newValues;
    listeners.forEach((listener) => listener(values));
  }

  return {
    getValues: () => values,
    setValues: (changes) => replaceValues({ ...values, ...changes }),
    resetValues: () => replaceValues(DEFAULT_VALUES),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
