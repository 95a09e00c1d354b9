import { isNarration, type Setting } from './narration';
import { isNotice, markLength } from './notices';
import { trimmed, type Header, type Row, type Span } from './rows';

/** One message, or with no header the writer's own words. */
export interface Turn {
  header?: Header;
  text: string;
}

/** A messenger's file holds only messages. A paste may have the writer's words around them. */
export type Source = 'file' | 'paste';

type HeaderRow = Extract<Row, { kind: 'header' }>;

/** A header, or none, and the lines of words and blank lines under it. */
interface Block {
  opening?: HeaderRow;
  rows: Row[];
  /** Of the last divider above. */
  date?: string;
}

/** A date on a line of its own opens a day only where a message follows. Else someone typed it. */
function blocksOf(rows: Row[]): Block[] {
  const blocks: Block[] = [{ rows: [] }];
  let date: string | undefined;
  for (const [at, row] of rows.entries()) {
    const next = rows[at + 1]?.kind === 'blank' ? rows[at + 2] : rows[at + 1];
    const opensDay = row.kind === 'divider' && next !== undefined && next.kind !== 'words';
    if (opensDay) date = row.date;
    if (row.kind === 'header') blocks.push({ opening: row, rows: [], date });
    else if (opensDay || row.kind === 'system') {
      // Exports leave a blank line above a divider, which sets no words apart.
      const above = blocks.at(-1)?.rows;
      if (above?.at(-1)?.kind === 'blank') above.pop();
      blocks.push({ rows: [] });
    } else blocks.at(-1)?.rows.push(row);
  }
  return blocks;
}

function paragraphsOf(rows: Row[]): Span[] {
  const paragraphs: Span[] = [];
  for (const [at, { kind, start, end }] of rows.entries()) {
    const last = paragraphs.at(-1);
    if (kind === 'blank') continue;
    if (last && rows[at - 1]?.kind !== 'blank') last.end = end;
    else paragraphs.push({ start, end });
  }
  return paragraphs;
}

/** How many of the rows under a header in a paste belong to its message. */
function messageLength(text: string, opening: HeaderRow, rows: Row[], isLast: boolean): number {
  const standsAbove = opening.start === opening.end;
  const before = isLast ? 'end' : rows.at(-1)?.kind === 'blank' ? 'gap' : 'message';
  const setting: Omit<Setting, 'afterBlank'> = {
    isStamped: opening.header.clock !== undefined,
    standsAbove,
    before,
  };
  const first = standsAbove ? rows.findIndex(({ kind }) => kind !== 'blank') + 1 : 0;
  const length = rows.findIndex(
    ({ kind, start, end }, at) =>
      at >= first &&
      kind !== 'blank' &&
      isNarration(text.slice(start, end), {
        ...setting,
        afterBlank: rows[at - 1]?.kind === 'blank',
      }),
  );
  return length < 0 ? rows.length : length;
}

/** The rows of a quoted message, up to the one that closes the quote. Zero if it is not quoted. */
function quotedLength(text: string, spans: Span[]): number {
  if (text.charAt(spans[0]?.start ?? -1) !== '"') return 0;
  let quotes = 0;
  const last = spans.findIndex(({ start, end }) => {
    quotes += text.slice(start, end).split('"').length - 1;
    return quotes % 2 === 0;
  });
  return text.charAt((spans[last]?.end ?? 0) - 1) === '"' ? last + 1 : 0;
}

/** The sender's words in a message's lines. A notice between two lines leaves two messages. */
function speechIn(text: string, [afterHeader, ...below]: Span[]): Span[] {
  if (!afterHeader) return [];
  const standsAbove = afterHeader.start === afterHeader.end;
  // WhatsApp on iOS opens each of its own notices with this mark, in every language.
  const isMarked = /^ \u200e[^\u202a@]/.test(text.slice(afterHeader.start, afterHeader.start + 3));
  const pieces: Span[] = [];
  let open: Span | undefined;
  for (const [at, line] of [trimmed(text, afterHeader), ...below].entries()) {
    const words = text.slice(line.start, line.end);
    if (words === '') continue;
    if ((at === 0 && isMarked) || ((at === 0 || standsAbove) && isNotice(words))) {
      open = undefined;
      continue;
    }
    const mark = markLength(words);
    if (open) open.end = line.end - mark;
    else pieces.push((open = { start: line.start, end: line.end - mark }));
    if (mark > 0) open = undefined;
  }
  return pieces;
}

export function turnsOf(text: string, rows: Row[], source: Source): Turn[] {
  const turns: Turn[] = [];
  const add = (span: Span, header?: Header): void => {
    const { start, end } = trimmed(text, span);
    if (start < end) turns.push({ header, text: text.slice(start, end) });
  };
  const blocks = blocksOf(rows);
  const last = blocks.filter(({ opening }) => opening).at(-1);
  for (const block of blocks) {
    const { opening, rows: below } = block;
    let length = 0;
    if (opening) {
      const header = { ...opening.header, date: opening.header.date ?? block.date };
      const quoted = opening.format.quotes ? quotedLength(text, [opening, ...below]) : 0;
      length =
        quoted > 0
          ? quoted - 1
          : source === 'file'
            ? below.length
            : messageLength(text, opening, below, block === last);
      const lines: Span[] = [opening, ...below.slice(0, length)];
      const inQuotes = { start: opening.start + 1, end: (lines.at(-1)?.end ?? 0) - 1 };
      for (const span of speechIn(text, quoted > 0 ? [inQuotes] : lines)) add(span, header);
    }
    if (source === 'paste')
      for (const paragraph of paragraphsOf(below.slice(length))) add(paragraph);
  }
  return turns;
}
