const CLASS = /^\[.*\]$/;
const OPENINGS = /^\^\(([^()]+)\)/;
const CHARACTER = String.raw`([^"\\\x00-\x1f]|[\\]["])`;
/** A quotation mark after a space opens a quotation, and must not end the string mid-sentence. */
const LAST_CHARACTER = String.raw`[^"\\\x00-\x20]`;

/**
 * A JSON Schema pattern for a string that starts with one of these texts or classes. It spells
 * out the length and what JSON must escape, since llama.cpp applies a pattern in place of both.
 */
export function openingPattern(openings: string[], minLength: number, maxLength: number): string {
  const shortest = Math.min(...openings.map((text) => (CLASS.test(text) ? 1 : text.length)));
  const count = `{${Math.max(0, minLength - shortest - 1)},${maxLength - shortest - 1}}`;
  const rest = CHARACTER + count + LAST_CHARACTER;
  return `^(${openings.join('|')})${minLength > 1 ? rest : `(${rest}){0,1}`}$`;
}

/** The texts that such a pattern lets a string start with. */
export function openingsOf(pattern = ''): string[] {
  return (OPENINGS.exec(pattern)?.[1]?.split('|') ?? []).filter((text) => !CLASS.test(text));
}
