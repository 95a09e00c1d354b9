import { LIMITS } from '@couple-verdict/contract';
import { i18n } from '.';
import * as en from './en';
import * as ko from './ko';
import { attachParticle, PARTICLES } from './particles';

function flatten(tree: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'object' ? flatten(value, `${prefix}${key}.`) : [[prefix + key, value]],
  );
}

const placeholders = (text: string) => [...new Set(text.match(/(?<=\{\{)[\w.]+/g))].sort();
const english = flatten(en).filter(([key]) => !key.endsWith('_one'));
const korean = flatten(ko);

test('each language has each key, with the same placeholders', () => {
  const outline = (strings: typeof english) =>
    Object.fromEntries(strings.map(([key, text]) => [key, placeholders(text)]));
  expect(outline(korean)).toEqual(outline(english));
});

test('no string is empty, and each limit that one quotes exists', () => {
  const strings = [...flatten(en), ...korean];
  const limits = flatten(LIMITS, 'limits.').map(([key]) => key);
  const quoted = strings
    .flatMap(([, text]) => placeholders(text))
    .filter((name) => name.startsWith('limits.'));
  expect(strings.filter(([, text]) => !text.trim())).toEqual([]);
  expect(quoted.filter((name) => !limits.includes(name))).toEqual([]);
});

test.each(['$t(common.back)', '{{limits.inviteDays}}', '<b>&amp;', '$& $1'])(
  'a user’s %p stays text inside a string',
  (field) => {
    expect(i18n.t('form.required', { field })).toBe(`${field} can’t be empty.`);
  },
);

test.each([
  ['사연', '사연은'],
  ['여자친구', '여자친구는'],
  ['Sam', 'Sam은(는)'],
])('%s takes the particle that its last sound calls for', (word, expected) => {
  expect(attachParticle(word, PARTICLES.topic)).toBe(expected);
});

test('Korean stays Korean for a count of one without Intl.PluralRules, as on Hermes', () => {
  expect(Intl.PluralRules).toBeUndefined();
  expect(i18n.t('common.hours', { count: 1, lng: 'ko' })).toBe('1시간');
  expect(i18n.t('common.hours', { count: 1, lng: 'en' })).toBe('1 hour');
});
