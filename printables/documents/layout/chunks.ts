import { mapRange } from '@/printables/kit';

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return mapRange(Math.ceil(items.length / chunkSize), (index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
