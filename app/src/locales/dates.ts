// Imported by path, since Metro would bundle all of date-fns otherwise.
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { currentLanguage, i18n } from '.';

const DAY = { year: 'numeric', month: 'long', day: 'numeric' } as const;

/** "January 6, 2027". It takes an instant, or a plain day, which no time zone shifts. */
export function formatDate(iso: string, language: string = currentLanguage()): string {
  return parseISO(iso).toLocaleDateString(language, DAY);
}

/** "January 6, 2027 at 6:31 PM": the first whole minute at which the instant has passed. */
export function formatDeadline(iso: string): string {
  return roundToNearestMinutes(parseISO(iso), { roundingMethod: 'ceil' }).toLocaleString(
    currentLanguage(),
    {
      ...DAY,
      hour: 'numeric',
      minute: '2-digit',
    },
  );
}

function formatSpan(minutes: number, round: (value: number) => number): string {
  if (minutes < minutesInHour) return i18n.t('common.minutes', { count: minutes });
  if (minutes < minutesInDay)
    return i18n.t('common.hours', { count: round(minutes / minutesInHour) });
  return i18n.t('common.days', { count: round(minutes / minutesInDay) });
}

/** "Just now", "3 hours ago", and the date from a week on. */
export function timeAgo(iso: string, now: Date = new Date()): string {
  const minutes = differenceInMinutes(now, parseISO(iso));
  if (minutes < 1) return i18n.t('common.justNow');
  if (minutes >= 7 * minutesInDay) return formatDate(iso);
  return i18n.t('common.ago', { span: formatSpan(minutes, Math.floor) });
}

/** "5 days", "3 hours": the span alone, for a sentence of the caller's. */
export function timeUntil(iso: string, now: Date = new Date()): string {
  return formatSpan(Math.max(1, differenceInMinutes(parseISO(iso), now)), Math.round);
}
