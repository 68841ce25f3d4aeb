/** Returns the upper median, or 0 for no values. */
export const getMedian = (values: number[]): number =>
  [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0;
