/** How each month's name begins in English, German, Dutch, Indonesian and the Romance languages. */
const MONTHS = [
  'jan|ene|gen',
  'feb|f[eé]v',
  'mar|mär|mrt|maa',
  'apr|abr|avr',
  'may|mai|mag|mei',
  'jun|juin|giu',
  'jul|juil|lug',
  'aug|ag[ou]|aoû',
  'sep|set',
  'o[ck]t|out|ott',
  'nov',
  'd[eéi][csz]',
];
const MONTH_NAMES = MONTHS.map((names) => new RegExp(`(?:^|[ -])(?:${names})`, 'i'));
const MONTH = String.raw`(?:${MONTHS.join('|')})[a-zçéû]{0,7}\.?`;

/** For a pattern that ignores case. It has no groups. */
export const FULL_DATE = `(?:${[
  String.raw`\d{4} ?[년年] ?\d{1,2} ?[월月] ?\d{1,2} ?[일日]`,
  String.raw`\d{1,4}[./-] ?\d{1,4}[./-] ?\d{1,4}\.?(?: ?г\.)?`,
  String.raw`${MONTH} \d{1,2}(?:st|nd|rd|th)?,? \d{4}`,
  String.raw`\d{1,2}(?:st|nd|rd|th|\.)?[ -](?:de )?${MONTH},?[ -](?:de )?(?:\d\d){1,2}`,
].join('|')})`;
/** A few copied messages come without their year. */
export const DATE = String.raw`(?:${FULL_DATE}|\d{1,2}[./-] ?\d{1,2}\.?|\d{1,2}[월月] ?\d{1,2}[일日])`;

type Order = 'dmy' | 'mdy' | 'ymd';
const BUDDHIST_ERA = 543;
const DAY_MS = 86_400_000;

function partsOf(date: string, order: Order): (number | undefined)[] {
  const numbers = (date.match(/\d+/g) ?? []).map(Number);
  const [first = 0, second = 0, third] = numbers;
  const month = MONTH_NAMES.findIndex((name) => name.test(date)) + 1;
  if (month > 0) return [second, month, first];
  if (first > 31 || (order === 'ymd' && !((third ?? 0) > 31))) return numbers;
  if (second > 31) return [second, first, third];
  return order === 'mdy' ? [third, first, second] : [third, second, first];
}

/** Milliseconds, or NaN for a day that does not exist. */
function instantOf(date: string, order: Order): number {
  const [written = NaN, month = NaN, day = NaN] = partsOf(date, order);
  const year = written < 100 ? 2000 + written : written > 2400 ? written - BUDDHIST_ERA : written;
  const instant = new Date(Date.UTC(year, month - 1, day));
  const exists = year > 1900 && instant.getUTCMonth() === month - 1 && instant.getUTCDate() === day;
  return exists ? instant.getTime() : NaN;
}

/** A chat's days all exist, follow one another, and lie close together. */
function strangenessOf(instants: number[]): number {
  const days = instants.filter((instant) => !Number.isNaN(instant));
  const steps = days.slice(1).map((day, at) => (day - (days[at] ?? day)) / DAY_MS);
  const travelled = steps.reduce((sum, step) => sum + (step < 0 ? 1e5 : step), 0);
  return (instants.length - days.length) * 1e7 + travelled;
}

/** Where one day is all there is to go by, the stamp's spelling may tell the phone's country. */
function habitOf(date: string, clock: string): Order | null {
  if (/^(?:오[전후]|午|[上下]午)/.test(clock) || /^\d\d\. \d+\. \d\d?\.$/.test(date)) return 'ymd';
  if (!date.includes('/')) return 'dmy';
  if (/[AP]M$/.test(clock)) return 'mdy';
  return /^[\d:]*$/.test(clock) ? null : 'dmy';
}

/** `YYYY-MM-DD` for each date as it was written, unless it is ambiguous. A chat has one order. */
export function readDays(dates: string[], clock: string): Map<string, string> {
  const distinct = [...new Set(dates)];
  const readIn = (order: Order): { instants: number[]; strangeness: number } => {
    const instants = distinct.map((date) => instantOf(date, order));
    return { instants, strangeness: strangenessOf(instants) };
  };
  const habit = habitOf(distinct[0] ?? '', clock);
  const monthFirst = readIn('mdy');
  const best = [readIn(habit ?? 'dmy'), readIn('dmy'), monthFirst, readIn('ymd')].reduce(
    (one, other) => (other.strangeness < one.strangeness ? other : one),
  );
  const rival = habit === null && monthFirst.strangeness === best.strangeness ? monthFirst : best;
  const days = new Map<string, string>();
  for (const [at, date] of distinct.entries()) {
    const instant = best.instants[at];
    if (instant && instant === rival.instants[at])
      days.set(date, new Date(instant).toISOString().slice(0, 10));
  }
  return days;
}
