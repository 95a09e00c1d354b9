import { unquote } from '../quotations';
import { deedAfter, firstThought } from './englishDeeds';
import { markPeople } from './englishPeople';
import { retell } from './englishVoice';
import {
  isConjunction,
  isNot,
  isSpeech,
  oneOf,
  verbAfter,
  wordsOf,
  type Word,
} from './englishWords';
import {
  voiceOf,
  type Clause,
  type Grammar,
  type ParsedSentence,
  type Role,
  type Voice,
} from './grammar';

const isThought = oneOf('think thinks thought feel feels felt knew knows claims claimed accused');
const isLeadIn = oneOf('so well anyway anyways ok okay basically and also yes now plus');
const startsAfresh = oneOf('so but then when');
const isSubordinator = oneOf('when whenever while after before since once');
const isDiscovery = oneOf('found realised realized noticed learned learnt discovered saw');
const isSupposing = oneOf('if unless whether had');
const isUtterance = oneOf('answer reply response apology comment words reaction excuse text');
const isAddress = oneOf('you your youre yours u ur');
/** These bring in a quotation, but alone they report no speech. */
const needsQuotation = oneOf('called calls goes went like snapped yelled shouted screamed');
const isPastHelper = oneOf('didnt wasnt hadnt wouldnt havent hasnt have has');
const isPastTense = (word: Word | undefined): boolean =>
  isPastHelper(word) || word?.tags.includes('PastTense') === true;
const isQuotation = (word: Word): boolean => word.isQuotation;
const isSubject = ({ mention }: Word): boolean => mention?.form === 'subject';

/** Whether a subject here is still part of what someone said or thinks. */
function isReported(clause: Word[], link: Word | undefined): boolean {
  const verb = clause.findLastIndex(
    (word) => (isSpeech(word) && !needsQuotation(word)) || isThought(word),
  );
  const isOver =
    clause.slice(verb).some(isQuotation) ||
    startsAfresh(link) ||
    (link?.gap === ', ' && link.key === 'and');
  return verb >= 0 && !isOver;
}

function opensClause(words: Word[], start: number, at: number, clause: Word[]): boolean {
  const before = words[at - 1];
  const isJoined = start < at || /[,;]/.test(words[at]?.gap ?? '');
  const isMainClause =
    isSubordinator(clause[0]) && !isReported(clause.slice(-2), undefined) && before?.key !== 'that';
  const speaks = isSpeech(words[verbAfter(words, at)]) && words.slice(at, at + 6).some(isQuotation);
  const isFoundOut = words.slice(Math.max(0, at - 3), at).some(isDiscovery);
  return (isJoined && !isReported(clause, words[start])) || isMainClause || speaks || isFoundOut;
}

/** A clause starts at each new subject, unless that is part of what someone says or thinks. */
function splitClauses(words: Word[]): Word[][] {
  const starts = [0];
  for (const [at, word] of words.entries()) {
    const clause = words.slice(starts.at(-1), at);
    if (!isSubject(word) || !clause.some(isSubject)) continue;
    const first = words[at - 1]?.mention?.form === 'possessive' ? at - 1 : at;
    let start = first;
    while (isConjunction(words[start - 1])) start--;
    if (opensClause(words, start, first, clause)) starts.push(start);
  }
  return starts.map((start, place) => words.slice(start, starts[place + 1]));
}

function withoutLead(words: Word[], isLead: (word: Word) => boolean): Word[] {
  const [first, ...rest] = words.slice(words.findIndex((word) => !isLead(word)));
  return first ? [{ ...first, gap: first.gap.replace(/^[\s,;]+/, '') }, ...rest] : words;
}

/** "Told him that I was hurt" gives "I was hurt", and "asked me to stop" gives "Can you stop?". */
function directSpeech(words: Word[], verb: number, voice: Voice): string | null {
  const rest = withoutLead(
    words.slice(verb + 1),
    (word) => word.mention?.form === 'object' || word.key === 'that',
  );
  const isAsked = words[verb]?.key.startsWith('ask');
  const isRequest = rest[0]?.key === 'to';
  const isStatement =
    !isAsked && rest[0] !== undefined && (isSubject(rest[0]) || /^its?$/.test(rest[0].key));
  if (!isRequest && !isStatement) return null;
  const spoken = retell(firstThought(rest.slice(isRequest ? 1 : 0)), voice);
  return spoken && isAsked ? `Can you ${spoken}?` : spoken;
}

const asSaid = ({ text }: Word): Clause['said'][number] => ({
  words: unquote(text),
  isQuoted: true,
});

function speechIn(words: Word[], subject: number, doer: Role | null): Clause['said'] {
  const verb = words.findIndex((word, at) => at > subject && isSpeech(word));
  const heardBy = words.slice(verb + 1, verb + 5);
  const toSomeoneElse =
    heardBy.some(({ mention }) => mention?.who === 'other' || mention?.who === 'unsure') ||
    (/^t(?:old|ell)/.test(words[verb]?.key ?? '') && heardBy[0]?.mention?.form !== 'object');
  if (verb < 0 || toSomeoneElse) return [];
  // A word or two in quotation marks, far from any "said", is only being held at arm's length.
  const quoted = words.filter(
    ({ isQuotation, text }, at) =>
      isQuotation &&
      (words.slice(Math.max(0, at - 5), at).some(isSpeech) || text.split(' ').length > 2),
  );
  if (quoted.length > 0 || doer === null) return quoted.map(asSaid);
  const isPlainReport =
    verb === verbAfter(words, subject) && !isNot(words[verb - 1]) && !needsQuotation(words[verb]);
  const direct = isPlainReport && directSpeech(words, verb, voiceOf(doer, 'I', 'you'));
  return direct ? [{ words: direct, isQuoted: false }] : [];
}

/** Speech with no subject: `Her answer was "…"`, `Replied "…"`, or a quotation that stands alone. */
function bareSpeech(words: Word[]): Pick<Clause, 'doer' | 'said'> {
  const [first] = words;
  const said = words.filter(isQuotation).map(asSaid);
  const owner = words.slice(0, 4).some(isUtterance) && first?.mention?.who;
  if (said.length > 0 && (owner === 'writer' || owner === 'partner')) return { doer: owner, said };
  const isToOthers = words.some(({ mention }) => mention?.who === 'other');
  const isSpoken = said.length > 0 && (first?.isQuotation === true || isSpeech(first));
  return isSpoken && !isToOthers ? { doer: null, said } : { doer: 'other', said: [] };
}

function readClause(whole: Word[], isClean: boolean): Clause {
  const words = withoutLead(whole, isConjunction);
  const subject = words.findIndex(isSubject);
  const typed = words.map(({ gap, text }) => gap + text).join('');
  if (subject < 0) return { typed, isPast: true, deed: null, ...bareSpeech(words) };
  const who = words[subject]?.mention?.who ?? 'other';
  const lead = whole.slice(0, whole.findIndex(isSubject));
  const isUnreal = lead.some((word) => isSpeech(word) || isThought(word) || isSupposing(word));
  const doer = isUnreal || who === 'both' ? 'other' : who === 'unsure' ? null : who;
  const deed = doer !== 'other' && isClean && deedAfter(words, subject);
  const said = doer === 'other' ? [] : speechIn(words, subject, doer);
  return {
    typed,
    doer,
    isPast: isPastTense(words[verbAfter(words, subject)]),
    deed: deed ? (voice) => retell(deed, voice, doer) : null,
    said: said.filter(({ isQuoted }) => isQuoted || isClean),
  };
}

function readSentence(words: Word[]): ParsedSentence {
  // With "you" or a stray mark about, an "I" may be inside speech that nobody put in quotes.
  const isClean = !words.some((word) => isAddress(word) || /["“”]/.test(word.gap));
  const inVoice = (voice: Voice): string | null =>
    isClean
      ? retell(withoutLead(words, isLeadIn), voice).replace(/^./, (first) => first.toUpperCase())
      : null;
  const isSure = !words.some(({ mention }) => mention?.who === 'unsure');
  return {
    clauses: splitClauses(words).map((clause) => readClause(clause, isClean)),
    turn: ({ writer, partner }) =>
      inVoice({ writer: { name: writer }, partner: { name: partner } })?.replace(
        /(?<=[\p{L}\d}])$/u,
        '.',
      ) ?? null,
    text: () => (isSure ? inVoice(voiceOf('writer', 'I', 'you')) : null),
  };
}

export const english: Grammar = (sentences) => {
  const words = sentences.map(wordsOf);
  markPeople(words, sentences.join(' '));
  return words.map(readSentence);
};
