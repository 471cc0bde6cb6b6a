/** Returns the value at the given fraction (0 to 1) of the sorted samples. */
export function getPercentile(samples: number[], fraction: number): number {
  const sortedSamples = [...samples].sort((first, second) => first - second);
  return sortedSamples[Math.round((sortedSamples.length - 1) * fraction)] ?? NaN;
}

export async function measureMilliseconds(operation: () => unknown): Promise<number> {
  const startTime = performance.now();
  await operation();
  return performance.now() - startTime;
}

/**
 * Returns the median milliseconds of each operation. The operations are interleaved, so that
 * changes in machine load affect all alike. The first tenth of the rounds is a warm-up.
 */
export async function measureMedians<Name extends string>(
  operations: Record<Name, () => unknown>,
  roundCount: number,
): Promise<Record<Name, number>> {
  const series = Object.entries<() => unknown>(operations).map(([name, operation]) => ({
    name,
    operation,
    samples: [] as number[],
  }));
  for (let round = 0; round < roundCount; round += 1) {
    for (const { operation, samples } of series) {
      samples.push(await measureMilliseconds(operation));
    }
  }
  const warmUpCount = Math.floor(roundCount / 10);
  return Object.fromEntries(
    series.map(({ name, samples }) => [name, getPercentile(samples.slice(warmUpCount), 0.5)]),
  ) as Record<Name, number>;
}
