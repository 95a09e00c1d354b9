import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { currentLanguage, i18n } from '../locales';

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** "today", "Friday" or "January 6", by the reader's own calendar. */
export function dayName(iso: string, now: Date): string {
  const days = differenceInCalendarDays(iso, now);
  const near = NEAR_DAYS[days + 1];
  if (near) return i18n.t(`makingUp.day.${near}`);
  return new Date(iso).toLocaleDateString(
    currentLanguage(),
    Math.abs(days) < daysInWeek ? { weekday: 'long' } : { month: 'long', day: 'numeric' },
  );
}

/** A day that has passed is never held against anyone. */
export function dueLabel(dueAt: string, now: Date): string {
  const days = differenceInCalendarDays(dueAt, now);
  if (days === 0) return i18n.t('makingUp.due.today');
  if (days === 1) return i18n.t('makingUp.due.tomorrow');
  return i18n.t(days > 0 ? 'makingUp.due.ahead' : 'makingUp.due.past', {
    day: dayName(dueAt, now),
  });
}

export function doneLabel(doneAt: string | null, now: Date): string {
  return doneAt
    ? i18n.t('makingUp.doneOn', { day: dayName(doneAt, now) })
    : i18n.t('makingUp.done');
}
