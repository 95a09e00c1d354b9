/** A quotation with its marks. An apostrophe inside a word neither opens nor closes one. */
export const QUOTATION =
  /"[^"\n]{1,200}"|“[^“”\n]{1,200}”|[「『][^」』\n]{1,200}[」』]|(?<![\p{L}\d}])['‘](?:[^'‘’\n]|(?<=[a-z])['’](?=[a-z])){1,200}['’](?![a-z])/giu;

export function unquote(quotation: string): string {
  return quotation.slice(1, -1).trim().replace(/,$/, '');
}

export function quotationsIn(text: string): string[] {
  return (text.match(QUOTATION) ?? []).map(unquote);
}
