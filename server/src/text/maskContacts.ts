import { EMAIL, HANDLE, MESSENGER_ID, PROFILE_LINK } from './contacts/handles';
import { PHONE } from './contacts/phones';
import { STREET_ADDRESS } from './contacts/streets';

export const CONTACT_MASK = '•••';

/** Most texts have none of these, and a feed masks hundreds of them. */
const SHAPES: [hint: RegExp, shape: RegExp][] = [
  [/[@＠]/, EMAIL],
  [/[@＠]/, HANDLE],
  [/\w\//, PROFILE_LINK],
  [/[a-z]/i, MESSENGER_ID],
  [/\d{3}|[+0]\d|[０-９]|공일공/, PHONE],
  [/\d/, STREET_ADDRESS],
];

interface Contact {
  start: number;
  /** Past the words that announce it, if any. */
  hiddenFrom: number;
  end: number;
}

/** Phone numbers, e-mail and street addresses, and handles. Dates, times, money and ratios are none. */
export function findContacts(text: string): Contact[] {
  return SHAPES.filter(([hint]) => hint.test(text))
    .flatMap(([, shape]) => [...text.matchAll(shape)])
    .map(({ index: start, 0: match, groups }) => ({
      start,
      hiddenFrom: start + (groups?.label?.length ?? 0),
      end: start + match.length,
    }));
}

function hide(text: string, contacts: Contact[]): string {
  let shown = '';
  let position = -1;
  for (const { hiddenFrom, end } of contacts.toSorted((a, b) => a.hiddenFrom - b.hiddenFrom)) {
    if (Math.max(hiddenFrom, 0) > position)
      shown += text.slice(Math.max(position, 0), Math.max(hiddenFrom, 0)) + CONTACT_MASK;
    position = Math.max(position, end);
  }
  return shown + text.slice(Math.max(position, 0));
}

export function maskContacts(text: string): string {
  return hide(text, findContacts(text));
}

/** Contacts are found in the whole text, since half of one no longer looks like one. */
export function maskExcerpt(whole: string, excerpt: string): string {
  const parts = findContacts(excerpt);
  for (const { start, hiddenFrom, end } of findContacts(whole)) {
    // Each place where the excerpt stands and overlaps this contact.
    let at = whole.indexOf(excerpt, hiddenFrom - excerpt.length + 1);
    for (; at >= 0 && at < end; at = whole.indexOf(excerpt, at + 1))
      parts.push({ start: start - at, hiddenFrom: hiddenFrom - at, end: end - at });
  }
  return hide(excerpt, parts);
}
