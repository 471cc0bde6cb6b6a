/** Returns the value at the given fraction (0 to 1) of the sorted samples. */
export function getPercentile(samples: number[], fraction: number): number {
  const sortedSamples = [...samples].sort((first, second) => first - second);
  return sortedSamples[Math.round((sortedSamples.length - 1) * fraction)] ?? NaN;
}

/** Returns the median of each measurement across the rounds. */
export function getMedians(rounds: Record<string, number>[]): Record<string, number> {
  return Object.fromEntries(
    Object.keys(rounds[0] ?? {}).map((name) => {
      const samples = rounds.map((round) => round[name] ?? NaN);
      return [name, getPercentile(samples, 0.5)];
    }),
  );
}

export function roundValues(values: Record<string, number>, decimalCount: number) {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, Number(value.toFixed(decimalCount))]),
  );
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
  const rounds: Record<string, number>[] = [];
  while (rounds.length < roundCount) {
    const round: Record<string, number> = {};
    for (const [name, operation] of Object.entries<() => unknown>(operations)) {
      round[name] = await measureMilliseconds(operation);
    }
    rounds.push(round);
  }
  return getMedians(rounds.slice(Math.floor(roundCount / 10)));
}
