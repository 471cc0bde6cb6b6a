const DECIMAL_WITH_UNIT = /^([+-]?(?:\d+[.,]?\d*|[.,]\d+))\s*(.*)$/;

/** Parses "12", "0,07", ".07" or "12 mm". Returns null for other text, or for another unit. */
export function parseDecimal(text: string, unit = ''): number | null {
  const [, digits, typedUnit] = DECIMAL_WITH_UNIT.exec(text.trim()) ?? [];
  if (!digits || (typedUnit && typedUnit.toLowerCase() !== unit.toLowerCase())) return null;
  return Number(digits.replace(',', '.'));
}
