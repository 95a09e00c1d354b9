import type { ReplayMessage, Side } from '@couple-verdict/contract';
import { QUOTATION, quotationsIn, unquote } from '../../text/quotations';
import { courtWords } from '../record/facts';
import { deedOf, GRAVE, gravestFirst, isWrongOfTheWronged, type Act } from '../record/gravity';
import type { Account, Sentence } from '../testimony';
import { OTHER_ROLE, type Clause, type Role } from '../../text/turning/grammar';
import type { Speakers } from './speakers';

export interface Message {
  sender: Side;
  /** The words, or the deed of the other's to which the model is to write a reaction. */
  words: Clause['said'][number] | { reactsTo: string; by: string };
  time: string | null;
  /** What a chat adds to a message of its own. */
  origin?: Pick<ReplayMessage, 'day' | 'suppliedBy'>;
  /** Of what the sender said. A reaction to the other's deed has none. */
  gravity: number | null;
}

interface Cast {
  wronged: Role;
  speakers: Speakers;
}

export type Beat = Message | { caption: string };

export const isMessage = (beat: Beat): beat is Message => 'sender' in beat;

/** A sentence that is little more than "he said" and its quotation needs no caption. */
const LONGEST_SPEECH_TAG = { en: 32, ko: 14 };
const LONGEST_TEXT = 140;

/** Where Korean does not mark who spoke, the words that a story quotes are its culprit's. */
function speakerOf(
  clause: Clause,
  { language }: Account,
  { wronged, speakers }: Cast,
): Role | null {
  const { doer } = clause;
  if (doer === null)
    return language === 'ko' ? OTHER_ROLE[wronged] : (speakers.get(clause) ?? null);
  return doer === 'other' ? null : doer;
}

function reactionOf({ sides, nouns }: Account, hurt: Role, reactsTo: string): Message {
  return { sender: sides[hurt], words: { reactsTo, by: nouns[hurt] }, time: null, gravity: null };
}

/** A wronged writer can text their own grievance. What a culprit admits to the court stays a caption. */
function grievanceIn(sentence: Sentence, grave: Act | undefined, wronged: Role): string | null {
  const { clauses, quote } = sentence;
  const isOfTheTwo = clauses.every(({ doer }) => doer === 'writer' || doer === 'partner');
  const isGrievance =
    wronged === 'writer' && grave?.clause.doer !== 'writer' && clauses.some(({ deed }) => deed);
  const text = isOfTheTwo && isGrievance && quote.length <= LONGEST_TEXT ? sentence.text() : null;
  const isToPartner = clauses.some(({ doer }) => doer === 'partner') || /\byou/.test(text ?? '');
  return isToPartner ? text : null;
}

/** A quotation that plays as the next message is not given away in its caption. */
function captionOf(account: Account, sentence: Sentence, speech: Message[]): string {
  const played = speech.flatMap(({ words }) => ('words' in words ? words.words : []));
  return courtWords(account, sentence).replace(QUOTATION, (quotation) =>
    played.includes(unquote(quotation)) ? '“…”' : quotation,
  );
}

function asSent({ sides }: Account, sentence: Sentence, acts: Act[]): Message | null {
  const { quote: words, sent, message } = sentence;
  return (
    sent && {
      sender: sides[sent.by],
      words: { words, isQuoted: true },
      time: sent.time,
      origin: { day: sent.day ?? undefined, suppliedBy: message ? sides.writer : undefined },
      gravity: acts.find((act) => act.sentence === sentence)?.gravity ?? 0,
    }
  );
}

function beatsIn(account: Account, sentence: Sentence, acts: Act[], cast: Cast): Beat[] {
  const { sides } = account;
  const { wronged } = cast;
  const gravityOf = (clause: Clause): number =>
    acts.find((act) => act.clause === clause)?.gravity ?? 0;
  const speech = sentence.clauses.flatMap((clause): Message[] => {
    const speaker = speakerOf(clause, account, cast);
    const gravity = gravityOf(clause);
    return speaker
      ? clause.said.map((words) => ({ sender: sides[speaker], words, time: null, gravity }))
      : [];
  });
  const spoken = sentence.clauses.flatMap(({ said }) => said.map(({ words }) => words)).join('');
  const isAllSpeech =
    speech.length > 0 &&
    sentence.quote.length - spoken.length <= LONGEST_SPEECH_TAG[account.language];
  const caption = isAllSpeech ? [] : [{ caption: captionOf(account, sentence, speech) }];

  const [deed] = gravestFirst(
    acts.filter((act) => act.sentence === sentence && act.gravity > GRAVE),
  );
  const grievance = spoken === '' && grievanceIn(sentence, deed, wronged);
  if (grievance)
    return [
      {
        sender: sides.writer,
        words: { words: grievance, isQuoted: false },
        time: null,
        gravity: null,
      },
    ];
  const isUnheard = speech.length === 0 && quotationsIn(deed?.clause.typed ?? '').length > 0;
  if (!deed || isUnheard) return [...caption, ...speech];
  const { doer } = deed.clause;
  const hurt = doer === 'writer' || doer === 'partner' ? OTHER_ROLE[doer] : wronged;
  const isAnswered = speech.at(-1)?.sender === sides[hurt];
  const wasSuffered = doer === 'writer' && wronged === 'writer' && !isWrongOfTheWronged(deed);
  const reactions =
    isAnswered || wasSuffered ? [] : [reactionOf(account, hurt, deedOf(deed, 'you', 'I'))];
  return [...caption, ...speech, ...reactions];
}

/** Code sets who sends what: speech goes to its speaker, and a hurtful deed draws a reaction. */
export function beatsOf(
  account: Account,
  sentences: Sentence[],
  acts: Act[],
  { faultA, speakers }: { faultA: number; speakers: Speakers },
): Beat[] {
  const isWriterWronged = account.sides.writer === 'A' ? faultA <= 50 : faultA >= 50;
  const wronged = isWriterWronged ? 'writer' : 'partner';
  const beats = sentences.flatMap(
    (sentence) =>
      asSent(account, sentence, acts) ?? beatsIn(account, sentence, acts, { wronged, speakers }),
  );
  const isSilent = beats.length > 0 && !beats.some(isMessage);
  return isSilent ? [...beats, reactionOf(account, wronged, '…')] : beats;
}
