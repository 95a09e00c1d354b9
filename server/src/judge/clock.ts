const DAY = 24 * 60;
const HALF_DAY = DAY / 2;
/** A clock that steps back by less than this has slipped; by more, the next day has come. */
const LONGEST_SLIP = 4 * 60;
const EVENING = 20 * 60;

function readMinutes(written: string): number | null {
  const [, hours, minutes] = /(?<!\d)([01]?\d|2[0-4]):([0-5]\d)/.exec(written) ?? [];
  if (hours === undefined) return null;
  const time = Number(hours) * 60 + Number(minutes);
  if (/pm|오후/i.test(written)) return (time % HALF_DAY) + HALF_DAY;
  return time % (/am|오전/i.test(written) ? HALF_DAY : DAY);
}

function format(time: number): string {
  const parts = [Math.floor(time / 60), time % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** The model's times as `HH:mm`. One that is unreadable or slips back follows the last by a minute. */
export function runForward(written: string[]): string[] {
  const times = written.map(readMinutes);
  let now = times.find((time) => time !== null) ?? EVENING;
  return times.map((time, place) => {
    const isAhead = time !== null && (time - now + DAY) % DAY <= DAY - LONGEST_SLIP;
    // Standing still keeps a later message's own time from looking like a slip.
    const isStillNeeded = times.includes(now, place);
    if (isAhead) now = time;
    else if (!isStillNeeded) now = (now + 1) % DAY;
    return format(now);
  });
}
