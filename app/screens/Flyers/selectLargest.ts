const MAX_BAR_COUNT = 5;

/** Returns the bars that lie furthest from zero, highest first, so that a large loss is never left out. */
export function selectLargest<Bar extends { value: number }>(bars: readonly Bar[]): Bar[] {
  return [...bars]
    .sort((first, second) => Math.abs(second.value) - Math.abs(first.value))
    .slice(0, MAX_BAR_COUNT)
    .sort((first, second) => second.value - first.value);
}
