export const sumNumbers = (numbers: number[]): number =>
  numbers.reduce((total, number) => total + number, 0);

export const omitKey = <Value>(record: Record<string, Value>, key: string): Record<string, Value> =>
  Object.fromEntries(Object.entries(record).filter(([otherKey]) => otherKey !== key));
