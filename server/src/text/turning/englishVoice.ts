import { inForm } from './englishPeople';
import { conjugate, oneOf, verbAfter, type Word } from './englishWords';
import type { Role, Voice } from './grammar';

/** After "I", after "you" or "they", and after "he" or a name. */
type Agreement = 0 | 1 | 2;

const IRREGULAR = [
  ['am', 'are', 'is'],
  ['was', 'were', 'was'],
  ['have', 'have', 'has'],
  ['do', 'do', 'does'],
  ['am not', "aren't", "isn't"],
  ["wasn't", "weren't", "wasn't"],
  ["haven't", "haven't", "hasn't"],
  ["don't", "don't", "doesn't"],
];
const mayBePast = oneOf('put hit quit cut let set read hurt cost shut bet split upset spread');
const isThirdPerson = oneOf('he him his himself she her hers herself');
const isPlural = oneOf('they them their we us our');
const joinsVerbs = oneOf('and but or then');

function agree(verb: Word, from: Agreement, to: Agreement): string | undefined {
  const irregular = IRREGULAR.find((forms) => forms[from]?.replace("'", '') === verb.key);
  if (irregular) return irregular[to];
  if (mayBePast(verb) || verb.tags.includes('Modal') || verb.tags.includes('PastTense')) return;
  const spelling = (agreement: Agreement): string | undefined =>
    conjugate(verb.key, agreement === 2 ? 'PresentTense' : 'Infinitive');
  return spelling(from) === verb.key && /^[a-z]+$/.test(verb.text) ? spelling(to) : undefined;
}

/** Makes the subject's verb agree, and each verb joined to it by "and". */
function agreeVerbs(words: Word[], told: string[], subject: number, to: Agreement): void {
  const { key } = words[subject] as Word;
  const from = key === 'i' ? 0 : 2;
  const sharesVerb =
    words[subject - 1]?.key === 'and' && words[subject - 2]?.mention && subject < 4;
  if (from === to || sharesVerb) return;
  const first = verbAfter(words, subject);
  const isPast = words[first]?.tags.includes('PastTense');
  for (let at = first; at >= 0 && at < words.length; at++) {
    const word = words[at] as Word;
    if (at > first && word.mention?.form === 'subject') return;
    const isJoined = joinsVerbs(words[at - 1]) && word.tags.includes('Verb');
    const mayChange = !isPast || /^w(?:as|ere)/.test(word.key);
    if (at === first || (isJoined && mayChange)) told[at] = agree(word, from, to) ?? word.text;
  }
}

/** Tells the words in another voice. Someone already `introduced` need not be named again. */
export function retell(words: Word[], voice: Voice, introduced: Role | null = null): string {
  const told = words.map(({ text }) => text);
  const named = new Set([introduced]);
  const isTheyFree = !words.some(isPlural) && introduced !== 'partner';

  for (const [at, word] of words.entries()) {
    const { who = 'other', form = 'object' } = word.mention ?? {};
    if (who === 'other' || who === 'unsure') continue;
    if (who === 'both') {
      if (typeof voice.writer === 'string') continue;
      told[at] = {
        subject: 'the two',
        object: words[at - 1]?.key === 'of' ? 'them' : 'the two',
        possessive: 'their',
        own: 'theirs',
        reflexive: 'themselves',
      }[form];
      continue;
    }
    const person = voice[who];
    let agreement: Agreement = 2;
    if (typeof person === 'string') {
      told[at] = inForm(person, form);
      agreement = person === 'I' ? 0 : 1;
    } else if (named.has(who) && isThirdPerson(word)) {
      continue;
    } else if (form === 'reflexive' || (named.has(who) && isTheyFree && who === 'writer')) {
      told[at] = inForm('they', form);
      agreement = 1;
    } else {
      told[at] = person.name + (form === 'possessive' || form === 'own' ? '’s' : '');
    }
    named.add(who);
    if (form === 'subject') agreeVerbs(words, told, at, agreement);
  }
  return words
    .map(({ gap }, at) => gap + told[at])
    .join('')
    .trim();
}
