import type { ReplayMessage } from '@couple-verdict/contract';
import { AiFailed, type LanguageModel } from '../../model/languageModel';
import { lettersOf } from '../../text/repeats';
import { sentencesOf } from '../record/facts';
import { weighActs } from '../record/gravity';
import { weighMessages } from '../record/messages';
import { ratioOf, SIDES, type Ruling } from '../ruling';
import type { Sitting } from '../sitting';
import { readAccount, textOf, type Account, type Sentence, type Statements } from '../testimony';
import { beatsOf, isMessage, type Beat } from './beats';
import { formatTime, minutesOf, startOf } from './clock';
import { askKinder, askReaction } from './messages';
import { askSpeakers } from './speakers';

export interface ReplayRequest {
  /** The statements that the ruling heard. */
  statements: Statements;
  ruling: Ruling;
  /** With two statements: the numbers of the owner's messages that the partner may read. */
  sharedMessages?: number[];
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

async function tell(
  sitting: Sitting,
  ruling: Ruling,
  account: Account,
  { played, recorded }: Record<'played' | 'recorded', Sentence[]>,
): Promise<Telling> {
  const story = textOf(recorded);
  const inPlay = recorded.filter((sentence) => played.includes(sentence));
  const prose = inPlay.filter(({ sent }) => !sent);
  const acts = [
    ...(await weighMessages(sitting, 'replay', inPlay)),
    ...(await weighActs(sitting, 'replay', story, prose)),
  ];
  const speakers = await askSpeakers(sitting, account, story, prose);
  const beats = beatsOf(account, played, acts, { faultA: ratioOf(ruling).faultA, speakers });
  return { beats, isChat: played.some(({ sent }) => sent), story };
}

/** An exhibit plays alone. When both filed one, the replays take them in turn. */
async function tellingsOf(sitting: Sitting, request: ReplayRequest): Promise<Telling[]> {
  const { statements, ruling, attempt, sharedMessages = [] } = request;
  const sides = SIDES.flatMap((side) => {
    const testimony = statements[side];
    if (!testimony) return [];
    const account = readAccount(side, testimony, [], ruling.withheldMessages?.[side]);
    // The partner may read only what the owner shared, and nobody what was withheld.
    const isOpen = side === 'B' || !statements.B;
    const exhibited = account.sentences.filter(
      ({ message }) => message && (isOpen || sharedMessages.includes(message)),
    );
    const mayPlayWhole = isOpen && ruling.withheld[side].length === 0;
    return { account, exhibited, mayPlayWhole, recorded: sentencesOf(ruling.facts, account) };
  });

  const exhibitors = sides.filter(({ exhibited }) => exhibited.length > 0);
  const exhibitor = exhibitors[attempt % exhibitors.length];
  if (exhibitor) {
    const { account, exhibited: played, recorded } = exhibitor;
    return [await tell(sitting, ruling, account, { played, recorded })];
  }

  const tellings: Telling[] = [];
  for (const { account, mayPlayWhole, ...side } of sides) {
    const stated = account.sentences.filter(({ message }) => !message);
    const recorded = side.recorded.filter(({ message }) => !message);
    const played = mayPlayWhole && stated.some(({ sent }) => sent) ? stated : recorded;
    tellings.push(await tell(sitting, ruling, account, { played, recorded }));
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

/** Plays a judged case as that day's chat. What was filed, pasted or quoted plays word for word. */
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
    const { sender, words, time, origin, gravity } = beat;
    const quoted = 'isQuoted' in words && words.isQuoted;
    if (!quoted && spine.isChat) continue;
    const text =
      'words' in words ? words.words : await askReaction(sitting, scene, words, reactions++);
    if (!text || (!quoted && played.some(({ message }) => message.text === text))) continue;
    const pause = MINUTES_BETWEEN[captions.length > 0 ? 'scenes' : 'messages'];
    now = time ? minutesOf(time) : now + (firstTime || played.length === 0 ? 0 : pause);
    const caption = captions.join(' ') || null;
    const timing = { time: formatTime(now), timeGiven: time !== null, ...origin };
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
