// What a name is can sometimes be told only from the whole chat.
import { nameKey } from '../partyNames';
import type { Row, Span } from './rows';

/** Where names mostly have a line to themselves, "rent: 900" is part of a message. */
export function withoutStrayColons(rows: Row[], lines: Span[]): Row[] {
  const headers = rows.filter((row) => row.kind === 'header');
  const above = headers.filter(({ start, end }) => start === end);
  if (2 * above.length <= headers.length) return rows;
  const names = new Set(above.map(({ header }) => nameKey(header.speaker)));
  return rows.map((row, at) =>
    row.kind === 'header' && !names.has(nameKey(row.header.speaker))
      ? { kind: 'words', start: lines[at]?.start ?? row.start, end: row.end }
      : row,
  );
}

/** Capitalised words that open every one of a speaker's messages are the rest of their name. */
export function withWholeNames(text: string, rows: Row[]): Row[] {
  const openings = new Map<string, string[][]>();
  for (const row of rows.filter((row) => row.kind === 'header')) {
    const words = text.slice(row.start, row.end).match(/^(?: \p{Lu}\S*(?= )){0,2}/u)?.[0] ?? '';
    const all = openings.get(row.header.speaker) ?? [];
    all.push(words.split(/(?= )/));
    openings.set(row.header.speaker, all);
  }
  const rests = new Map(
    [...openings].map(([speaker, [first = [], ...others]]) => {
      const length = first.findIndex((word, at) => others.some((words) => words[at] !== word));
      return [
        speaker,
        others.length > 0 ? first.slice(0, length < 0 ? undefined : length).join('') : '',
      ];
    }),
  );
  return rows.map((row) => {
    if (row.kind !== 'header') return row;
    const rest = rests.get(row.header.speaker) ?? '';
    const header = { ...row.header, speaker: row.header.speaker + rest };
    return { ...row, header, start: row.start + rest.length };
  });
}
