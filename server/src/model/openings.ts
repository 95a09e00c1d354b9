const OPENINGS = /^\^\(([^()]+)\)/;

/**
 * A JSON Schema pattern for a string that starts with one of these plain texts. It spells out the
 * length and what JSON must escape, since llama.cpp's server applies a pattern in place of both.
 */
export function openingPattern(openings: string[], minLength: number, maxLength: number): string {
  const longest = Math.max(...openings.map(({ length }) => length));
  const rest = `{${Math.max(1, minLength - longest)},${maxLength - longest}}`;
  return String.raw`^(${openings.join('|')})[^"\\\n\r\t]${rest}$`;
}

/** The openings that such a pattern allows. Any other pattern has none. */
export function openingsOf(pattern = ''): string[] {
  const openings = OPENINGS.exec(pattern)?.[1] ?? '';
  return pattern.includes(')[^"') && openings ? openings.split('|') : [];
}
