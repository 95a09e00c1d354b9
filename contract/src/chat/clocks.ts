// The halves of a day, as phones in each language write them before or after the digits.
const MORNING = String.raw`a\.? ?m\.?|오전|午前|上午|早上|清晨|凌晨|öö|vorm\.|morgens|vormittags|π\.μ\.|ص|sa|pg|in the morning|de la (?:mañana|madrugada)|da (?:manhã|madrugada)`;
const AFTERNOON = String.raw`p\.? ?m\.?|오후|午後|下午|傍晚|晚上|ös|nachm\.|nachmittags|abends|μ\.μ\.|م|ch|ptg|in the (?:afternoon|evening)|de la (?:tarde|noche)|da (?:tarde|noite)`;
/** Words that only announce a time, and those that stand on both sides of noon or midnight. */
const NEITHER = String.raw`klo?\.?|uhr|h|中午|mittags|nachts|at night`;
const HALF = `(?:${MORNING}|${AFTERNOON}|${NEITHER})`;

/** For a pattern that ignores case. It has no groups. */
export const CLOCK = String.raw`(?:${HALF} ?)?\d{1,2}(?:[:.]| h )\d\d(?:[:.]\d\d)?(?: ?${HALF})?`;

const PARTS = new RegExp(
  String.raw`^(?:(${HALF}) ?)?(\d{1,2})(?:[:.]| h )([0-5]\d)(?:[:.]\d\d)?(?: ?(${HALF}))?$`,
  'i',
);
const IS_MORNING = new RegExp(`^(?:${MORNING})$`, 'i');
const IS_AFTERNOON = new RegExp(`^(?:${AFTERNOON}|中午|mittags)$`, 'i');

/** `HH:mm` for a text that is all a `CLOCK`. */
export function readClock(clock: string): string | null {
  const [, before, hours, minutes, after] = PARTS.exec(clock) ?? [];
  let hour = Number(hours);
  if (!(hour < 24)) return null;
  const half = after ?? before ?? '';
  const isNight = /night|nachts/i.test(half);
  if (hour <= 12 && (isNight ? hour % 12 > 5 : IS_AFTERNOON.test(half))) hour = (hour % 12) + 12;
  else if (hour === 12 && (isNight || IS_MORNING.test(half))) hour = 0;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}
