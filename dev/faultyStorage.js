// Wraps a storage so that the dev settings can make its reads or writes fail.
export function createFaultyStorage(storage, devSettings) {
  const wrapMethod = (methodName, settingName) => async (argument) => {
    if (devSettings.getValues()[settingName] === 'fail')
      throw new Error(`${methodName} failed because ${settingName} is 'fail'`);
    return storage[methodName](argument);
  };

  return {
    getAllKeys: wrapMethod('getAllKeys', 'storageReads'),
    multiGet: wrapMethod('multiGet', 'storageReads'),
    multiSet: wrapMethod('multiSet', 'storageWrites'),
    multiRemove: wrapMethod('multiRemove', 'storageWrites'),
  };
}
