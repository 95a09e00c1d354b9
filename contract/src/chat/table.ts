import Papa from 'papaparse';
import { CLOCK } from './clocks';
import { DATE } from './dates';
import { isNotice, markLength } from './notices';
import type { Turn } from './turns';

const COLUMNS = [
  /^(?:date|date ?time|timestamp|날짜|일시)$/i,
  /^(?:user|author|sender|name|from|사용자|보낸 ?사람|이름)$/i,
  /^(?:message|content|text|메시지|내용)$/i,
];
const DELIMITERS = [',', ';', '\t', '|'];
/** A title may stand above the columns' names. */
const TOP_LINES = 20;
const DATE_AND_CLOCK = new RegExp(String.raw`(${DATE})(?:[,.]?(?: at)?[ T](${CLOCK}))?`, 'i');

/** The messages of a CSV export, such as KakaoTalk's on a Mac. Null for any other text. */
export function readTable(text: string): Turn[] | 'damaged' | null {
  const top = text.split('\n', TOP_LINES);
  for (const [at, line] of top.entries()) {
    for (const delimiter of DELIMITERS) {
      const names = line.split(delimiter).map((name) => name.replace(/["\s]+/g, ' ').trim());
      const columns = COLUMNS.map((column) => names.findIndex((name) => column.test(name)));
      if (columns.includes(-1)) continue;
      const body = text.slice(top.slice(0, at + 1).join('\n').length + 1);
      const { data, errors } = Papa.parse<string[]>(body, { delimiter, newline: '\n' });
      return errors.length > 0 ? 'damaged' : data.flatMap((row) => turnIn(row, columns));
    }
  }
  return null;
}

/** A spreadsheet may save a date as its number of days since 1900. */
function spelledOut(stamp: string): string {
  if (!/^\d{5}(?:[.,]\d+)?$/.test(stamp)) return stamp.replace(/\s+/g, ' ');
  const seconds = Math.round(Number(stamp.replace(',', '.')) * 86_400);
  return new Date(Date.UTC(1899, 11, 30, 0, 0, seconds)).toISOString();
}

function turnIn(row: string[], columns: number[]): Turn[] {
  const [stamp = '', speaker = '', cell = ''] = columns.map((column) => row[column]?.trim());
  const [, date, clock] = DATE_AND_CLOCK.exec(spelledOut(stamp)) ?? [];
  const text = cell.slice(0, cell.length - markLength(cell)).trim();
  const isNames = COLUMNS[0]?.test(stamp);
  if (speaker === '' || text === '' || isNames || isNotice(text)) return [];
  return [{ header: { speaker: speaker.replace(/\s+/g, ' '), date, clock }, text }];
}
