import type { ReplayMessage } from '@couple-verdict/contract';
import { AiFailed, type LanguageModel } from '../../model/languageModel';
import { lettersOf } from '../../text/repeats';
import { sentencesOf } from '../record/facts';
import { weighActs } from '../record/gravity';
import { ratioOf, SIDES, type Ruling } from '../ruling';
import type { Sitting } from '../sitting';
import { readAccount, textOf, type Statements } from '../testimony';
import { beatsOf, isMessage, type Beat } from './beats';
import { formatTime, minutesOf, startOf } from './clock';
import { askKinder, askReaction } from './messages';

export interface ReplayRequest {
  /** The statements that the ruling heard. */
  statements: Statements;
  ruling: Ruling;
  /** Each number rewrites what the model wrote, and nothing else. */
  attempt: number;
  signal?: AbortSignal;
}

interface Telling {
  beats: Beat[];
  isChat: boolean;
  story: string;
}

const MINUTES_BETWEEN = { messages: 1, scenes: 12 };

const givenWords = (beat: Beat): string =>
  isMessage(beat) && 'isQuoted' in beat.words && beat.words.isQuoted
    ? lettersOf(beat.words.words)
    : '';

async function tellingsOf(
  sitting: Sitting,
  { statements, ruling }: ReplayRequest,
): Promise<Telling[]> {
  const tellings: Telling[] = [];
  for (const side of SIDES) {
    const testimony = statements[side];
    if (!testimony) continue;
    const account = readAccount(side, testimony, []);
    const recorded = sentencesOf(ruling.facts, account);
    // The partner may read only the facts of the owner's story, and nobody a withheld sentence.
    const mayPlayWhole = (side === 'B' || !statements.B) && ruling.withheld[side].length === 0;
    const isChat = account.sentences.some(({ sent }) => sent);
    const played = isChat && mayPlayWhole ? account.sentences : recorded;
    const story = textOf(recorded);
    const acts = await weighActs(sitting, 'replay', story, recorded);
    const beats = beatsOf(account, played, acts, ratioOf(ruling).faultA);
    tellings.push({ beats, isChat, story });
  }
  return tellings;
}

/** The day is told once. The other statement adds only what it quotes, about where it quotes it. */
function merge(spine: Beat[], other: Beat[]): Beat[] {
  const known = spine.map(givenWords);
  const placed = (beats: Beat[]): { beat: Beat; at: number }[] =>
    beats.map((beat, place) => ({ beat, at: (place + 1) / beats.length }));
  const added = placed(other).filter(
    ({ beat }) => givenWords(beat) && !known.includes(givenWords(beat)),
  );
  return [...placed(spine), ...added].sort((one, next) => one.at - next.at).map(({ beat }) => beat);
}

/** Plays a judged case as that day's chat. What was pasted or quoted plays word for word. */
export async function writeReplay(
  model: LanguageModel,
  request: ReplayRequest,
): Promise<ReplayMessage[]> {
  const { ruling, attempt, signal } = request;
  const sitting = { model, language: ruling.language, signal };
  const tellings = await tellingsOf(sitting, request);
  const [spine, other] = tellings.sort(
    (one, next) => Number(next.isChat) - Number(one.isChat) || next.beats.length - one.beats.length,
  ) as [Telling, Telling?];
  const beats = spine.isChat ? spine.beats : merge(spine.beats, other?.beats ?? []);

  const scene = { story: spine.story, attempt };
  const firstTime = beats.filter(isMessage).find(({ time }) => time)?.time;
  let now = firstTime ? minutesOf(firstTime) : startOf(spine.story);
  let reactions = 0;
  let captions: string[] = [];
  const played: { message: ReplayMessage; gravity: number | null }[] = [];
  for (const beat of beats) {
    if (!isMessage(beat)) {
      captions.push(beat.caption);
      continue;
    }
    const { sender, words, time, gravity } = beat;
    const quoted = 'isQuoted' in words && words.isQuoted;
    if (!quoted && spine.isChat) continue;
    const text =
      'words' in words ? words.words : await askReaction(sitting, scene, words, reactions++);
    if (!text || (!quoted && played.some(({ message }) => message.text === text))) continue;
    const pause = MINUTES_BETWEEN[captions.length > 0 ? 'scenes' : 'messages'];
    now = time ? minutesOf(time) : now + (firstTime || played.length === 0 ? 0 : pause);
    const caption = captions.join(' ') || null;
    const timing = { time: formatTime(now), timeGiven: time !== null };
    played.push({
      message: { sender, text, ...timing, quoted, instead: null, caption, epilogue: null },
      gravity,
    });
    captions = [];
  }

  // With nothing hurtful said, the quarrel turns on the last message.
  const [turningPoint] = played
    .toReversed()
    .sort((one, next) => (next.gravity ?? 0) - (one.gravity ?? 0));
  const last = played.at(-1);
  if (!turningPoint || !last) throw new AiFailed('modelFailed', 'The replay has no message.');
  turningPoint.message.instead = await askKinder(sitting, scene, (turningPoint.gravity ?? 0) > 0);
  last.message.epilogue = captions.join(' ') || null;
  return played.map(({ message }) => message);
}
