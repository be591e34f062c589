// Equivalents of d3-array's group and merge for loops over a whole history. Without a JIT compiler,
// the key interning of group and the generator of merge cost more than the statistics themselves.

// getKey must return a primitive value. Returns a Map in order of first appearance.
export function groupItems(items, getKey) {
  const itemsByKey = new Map();
  items.forEach((item) => {
    const key = getKey(item);
    const keyItems = itemsByKey.get(key);
    if (keyItems) keyItems.push(item);
    else itemsByKey.set(key, [item]);
  });
  return itemsByKey;
}

export function concatArrays(arrays) {
  const items = [];
  const addItem = (item) => items.push(item);
  arrays.forEach((array) => array.forEach(addItem));
  return items;
}
