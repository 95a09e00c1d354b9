import { isConjunction, isSpeech, oneOf, verbAfter, type Form, type Word } from './englishWords';
import { ENGLISH_PARTNER, partnerWordIn, type Gender } from './partnerWord';

type Who = NonNullable<Word['mention']>['who'];

const FORMS: Form[] = ['subject', 'object', 'possessive', 'own', 'reflexive'];
const PRONOUNS = {
  I: ['I', 'me', 'my', 'mine', 'myself'],
  you: ['you', 'you', 'your', 'yours', 'yourself'],
  we: ['we', 'us', 'our', 'ours', 'ourselves'],
  they: ['they', 'them', 'their', 'theirs', 'themself'],
  male: ['he', 'him', 'his', 'his', 'himself'],
  female: ['she', 'her', 'her', 'hers', 'herself'],
};
type Pronoun = keyof typeof PRONOUNS;

const PARTNER = new RegExp(`^(?:${ENGLISH_PARTNER})(['’]?s)?$`, 'i');
const isOthers: Record<Gender, (word: Word) => boolean> = {
  male: oneOf('brother dad father son uncle grandpa grandfather nephew fil bil guy man buddy ex'),
  female: oneOf(
    'sister mom mum mother daughter aunt grandma grandmother niece mil sil girl woman ex',
  ),
};
const isAcquaintance = oneOf(`friend boss manager coworker co-worker colleague roommate flatmate
  cousin kid child baby client doctor neighbour neighbor waiter landlord dog cat`);
const isOwner = oneOf('my his her their our a an the your');
const isArticle = oneOf('a an');
const isFond = oneOf('current new now amazing lovely wonderful beautiful dear long-term longtime');
const isGiving = oneOf('give gives gave giving given');
const isElsewhere = oneOf('to away back');
const isResult = oneOf('awake alone upset mad angry sad happy cry feel uncomfortable');
const isPreposition = oneOf('to with at for from of on about by without towards between');

export function inForm(pronoun: Pronoun, form: Form): string {
  return PRONOUNS[pronoun][FORMS.indexOf(form)] as string;
}

function isSubject(words: Word[], at: number, first = at): boolean {
  const before = words[first - 1];
  const opensClause = !before || isConjunction(before) || /[,.;]/.test(words[first]?.gap ?? '');
  const verb = words[verbAfter(words, at)];
  const isFinite = verb?.tags.includes('Verb') === true && !verb.tags.includes('Gerund');
  return opensClause ? words[at + 1]?.key !== 'and' : isFinite && !isPreposition(before);
}

/** In "gave her flowers" she gets them, and in "gave her keys to me" she owns them. */
function takesTwoObjects(verb: Word | undefined, rest: Word[]): boolean {
  return isGiving(verb) && !rest.some(isElsewhere);
}

/** "Her" owns the next word only when that can begin a noun phrase. */
function formOf(pronoun: Pronoun, words: Word[], at: number): Form | undefined {
  const [word, next] = words.slice(at) as [Word, Word?];
  const ownsNext =
    next?.gap === ' ' &&
    !next.isQuotation &&
    !isOwner(next) &&
    !isConjunction(next) &&
    !next.tags.includes('Pronoun') &&
    next.tags.some((tag) => ['Noun', 'Adjective', 'Value'].includes(tag)) &&
    !isResult(next) &&
    !/^(?:yesterday|today|tonight|last|this|that|back|twice|all|every\w*|\w+thing)$/.test(next.key);
  if (pronoun === 'female' && word.key === 'her')
    return ownsNext && !takesTwoObjects(words[at - 1], words.slice(at, at + 6))
      ? 'possessive'
      : 'object';
  return FORMS[PRONOUNS[pronoun].findIndex((spelling) => spelling.toLowerCase() === word.key)];
}

function markPronouns(words: Word[], meanings: Partial<Record<Pronoun, Who>>): void {
  for (const [at, word] of words.entries()) {
    for (const [pronoun, who] of Object.entries(meanings)) {
      const form = word.text === 'US' ? undefined : formOf(pronoun as Pronoun, words, at);
      if (form) word.mention = { who, form };
    }
  }
}

/** Joins "my boyfriend Jake" into one word that mentions the partner. */
function markPartner(words: Word[], name: string | undefined): void {
  for (let at = 0; at < words.length; at++) {
    const word = words[at] as Word;
    const isName = word.text.replace(/['’]s$/, '') === name;
    if (!isName && !PARTNER.test(word.text)) continue;
    const owner = isFond(words[at - 1]) ? at - 2 : at - 1;
    const before = words[owner];
    const isOwned =
      before &&
      (words.slice(Math.max(0, at - 3), at).some(isArticle) ||
        isOwner(before) ||
        before.tags.includes('Adjective') ||
        /['’]s$|^ex$/.test(before.text));
    const isMine = !isName && before?.key === 'my';
    // "My boyfriends car" lacks an apostrophe, and "my girlfriends came" is several people.
    const isBare = !isName && /[^'’]s$/.test(word.text);
    if (isBare && !(isMine && words[at + 1]?.tags.includes('Noun'))) continue;
    if (!isName && isOwned && !isMine) continue;
    const first = isMine ? owner : at;
    const last = !isName && words[at + 1]?.text === name ? at + 1 : at;
    const subjectOrObject = isSubject(words, last, first) ? 'subject' : 'object';
    const form = isBare || /['’]s$/.test(word.text) ? 'possessive' : subjectOrObject;
    const { gap } = words[first] as Word;
    const text = words
      .slice(first, last + 1)
      .map((each) => each.text)
      .join(' ');
    words.splice(first, last - first + 1, {
      ...word,
      text,
      gap,
      mention: { who: 'partner', form },
    });
    at = first;
  }
}

function isNamed({ tags, text }: Word): boolean {
  return tags.includes('FirstName') && /^\p{Lu}/u.test(text);
}

/** A name right after "my boyfriend", or the first name in a statement that has no such word. */
function partnerName(all: Word[]): string | undefined {
  const at = all.findIndex(({ text }) => PARTNER.test(text));
  const named =
    at < 0 ? all.find((word, place) => !isOwner(all[place - 2]) && isNamed(word)) : all[at + 1];
  return at < 0 || named?.gap === ' ' ? /^\p{Lu}\p{Ll}+/u.exec(named?.text ?? '')?.[0] : undefined;
}

/** Someone else whom "he" or "she" could mean. */
interface Rival {
  /** The place of the sentence that brought them in. */
  sentence: number;
  acts: boolean;
  /** "The landlord" holds the pronoun for one sentence, and "my friend" for longer. */
  isPassingBy: boolean;
  /** A pronoun has taken them up, so the story may now be about them. */
  isTakenUp: boolean;
}

function stillHolds({ sentence, isPassingBy, isTakenUp }: Rival, place: number): boolean {
  return !isPassingBy && (isTakenUp || place <= sentence + 1);
}

/**
 * Marks each word that stands for one of the two. "He" is the partner except while someone else
 * could be meant, and is then unsure.
 */
export function markPeople(sentences: Word[][], statement: string): void {
  const all = sentences.flat();
  const uses = (gender: Gender): number =>
    all.filter(({ key }) => PRONOUNS[gender].includes(key)).length;
  const gender =
    partnerWordIn(statement).gender ?? (uses('male') >= uses('female') ? 'male' : 'female');
  const name = partnerName(all);
  let rival = null as Rival | null;

  for (const [place, words] of sentences.entries()) {
    markPronouns(words, {
      I: 'writer',
      we: 'both',
      [gender === 'male' ? 'female' : 'male']: 'other',
    });
    markPartner(words, name);
    if (rival && !stillHolds(rival, place)) rival = null;
    let isPartnerActing = false;
    for (const [at, word] of words.entries()) {
      const form = formOf(gender, words, at);
      if (form) word.mention = { who: rival ? 'unsure' : 'partner', form };
      if (rival && form === 'subject') rival.isTakenUp ||= rival.acts || at <= 1;
      if (word.mention?.who === 'partner') {
        rival = null;
        isPartnerActing ||= word.mention.form === 'subject';
      }
      // "I went to my mom's" brings her in too.
      const noun = { ...word, key: word.text.toLowerCase().replace(/['’]s$/, '') };
      const isKin = isOthers.male(noun) || isOthers.female(noun);
      if (word.mention || !(isKin || isAcquaintance(word) || isNamed(word))) continue;
      const first = isOwner(words[at - 1]) ? at - 1 : at;
      const acts = isSubject(words, at, first);
      word.mention = { who: 'other', form: acts ? 'subject' : 'object' };
      const fits = isKin
        ? isOthers[gender](noun)
        : !word.tags.includes(gender === 'male' ? 'FemaleName' : 'MaleName');
      const draws = isKin || isNamed(word) || isSpeech(words[first - 1]);
      if (!fits || !(acts || (draws && !isPartnerActing))) continue;
      const isPassingBy = !rival && words[first]?.key === 'the';
      rival = { sentence: place, acts, isPassingBy, isTakenUp: rival?.isTakenUp ?? false };
    }
  }
}
