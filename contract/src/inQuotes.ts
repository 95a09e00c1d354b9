const QUOTATION = /["“]([^"“”]*)["”]/g;

/** Sets a line in quotation marks. A quotation within it takes single marks. */
export function inQuotes(line: string): string {
  return `“${line.replace(QUOTATION, '‘$1’')}”`;
}
