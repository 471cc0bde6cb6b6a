export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values: number[]): number {
  return getSum(values) / values.length;
}

export function getDotProduct(first: number[], second: number[]): number {
  return first.reduce((sum, value, index) => sum + value * second[index]!, 0);
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function applySigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

/** Returns `count` evenly spaced values, both ends included. */
export function createRange(first: number, last: number, count: number): number[] {
  return Array.from(
    { length: count },
    (_, index) => first + ((last - first) * index) / (count - 1),
  );
}

/** Returns the first item with the highest score, or undefined for an empty list. */
export function findMaximum<Item>(items: Item[], getScore: (item: Item) => number) {
  return items.reduce<Item | undefined>(
    (best, item) => (best === undefined || getScore(item) > getScore(best) ? item : best),
    undefined,
  );
}

export function roundValue(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}
