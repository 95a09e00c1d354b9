import { i18n } from '.';
import { formatDate, timeAgo, timeUntil } from './dates';

const NOW = new Date(2027, 2, 20, 12);
const inMinutes = (minutes: number) => new Date(NOW.getTime() + minutes * 60_000).toISOString();

test.each([
  [2, 'Just now', '방금'],
  [-1, '1 minute ago', '1분 전'],
  [-179, '2 hours ago', '2시간 전'],
  [-24 * 60, '1 day ago', '1일 전'],
  [-10 * 24 * 60, 'March 10, 2027', '2027년 3월 10일'],
])('%d minutes from now is %p', async (minutes, english, korean) => {
  await i18n.changeLanguage('ko');
  expect(timeAgo(inMinutes(minutes), NOW)).toBe(korean);
  await i18n.changeLanguage('en');
  expect(timeAgo(inMinutes(minutes), NOW)).toBe(english);
});

test('a link made a moment ago has 7 days left', () => {
  expect(timeUntil(inMinutes(7 * 24 * 60 - 1), NOW)).toBe('7 days');
});

test('a plain day is shown as that day', () => {
  expect(formatDate('2027-01-01')).toBe('January 1, 2027');
});

test('shared code needs no Intl, of which Hermes has only part; the day turns at 15:00 UTC', () => {
  const { Intl } = globalThis;
  Object.assign(globalThis, { Intl: {} });
  try {
    jest.isolateModules(() => {
      const { serviceDay, textLength } = jest.requireActual('@couple-verdict/contract');
      expect(textLength('한글😀'.normalize('NFD'))).toBe(3);
      expect(serviceDay(new Date('2027-01-06T14:59:59Z'))).toBe('2027-01-06');
      expect(serviceDay(new Date('2027-01-06T15:00:00Z'))).toBe('2027-01-07');
    });
  } finally {
    Object.assign(globalThis, { Intl });
  }
});
