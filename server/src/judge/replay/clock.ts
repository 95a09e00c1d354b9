const DAY = 24 * 60;
const HALF_DAY = DAY / 2;
const EVENING = 20 * 60;
const CLOCK = /(?<![\d:])(\d{1,2})(?::([0-5]\d)\s?([ap])?|\s?([ap])\.?m\b|시(?!간))/i;
const MORNING = /새벽|아침|오전|morning/i;

/** The first time of day that a story names, in minutes. A bare "7:30" is taken for the evening. */
export function startOf(story: string): number {
  const match = CLOCK.exec(story);
  if (!match || Number(match[1]) > 23) return EVENING;
  const [, hours, minutes = 0, marked, alone] = match;
  const time = Number(hours) * 60 + Number(minutes);
  const half = (marked ?? alone)?.toLowerCase();
  const isMorning = half ? half === 'a' : MORNING.test(story.slice(0, match.index).slice(-8));
  return (time % HALF_DAY) + (isMorning ? 0 : HALF_DAY);
}

export function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function formatTime(minutes: number): string {
  const parts = [Math.floor((minutes % DAY) / 60), minutes % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}
