export function collapseWhitespace(name: string): string {
  return name.trim().replace(/\s+/g, ' ');
}

/** Returns the first letters of the first and the last word, ignoring remarks in brackets and emoji. */
export function getInitials(name: string): string {
  const [first, ...others] = name
    .replace(/\(.*\)/, '')
    .split(/\s+/)
    .flatMap((word) => word.match(/\p{L}/u) ?? []);
  return [first ?? Array.from(name.trim())[0], others.at(-1)].join('').toUpperCase();
}
