import { range } from 'd3-array';

export function splitIntoChunks(items, chunkSize) {
  return range(0, items.length, chunkSize).map((startIndex) =>
    items.slice(startIndex, startIndex + chunkSize),
  );
}

export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
