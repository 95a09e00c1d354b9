import { singleSpaced } from '@couple-verdict/contract';
import { askOdds } from '../../model/questions';
import { hasProfanity } from '../../text/profanity';
import { lettersOf } from '../../text/repeats';
import { OTHER_ROLE, type Role } from '../../text/turning/grammar';
import type { Sitting } from '../sitting';
import type { Sentence } from '../testimony';
import { gravestFirst, type Act } from './gravity';

/** Beside the story, or as a yes-or-no question, a complaint reads as hurtful as the insult it answers. */
const QUESTION = `Label this text message from a couple's quarrel.
Rude: it insults, belittles or brushes off the other.
Hurt: it voices a hurt or a complaint.
Neutral: anything else.
Reply with the label only.

Message: `;
/** A small model seldom says Rude. This puts its log odds on the scale of a deed's gravity. */
const TO_GRAVITY = 9;
/** Each has as many, so that whoever writes more does not get more chances to look bad. */
const MOST_ASKED_OF_EACH = 12;
const MOST_FACTS = 5;
const GRAVEST_KEPT = 3;
const ROLES = Object.values(OTHER_ROLE);

/** They only decide which messages of a long chat are asked about. */
const SIGNS_OF_HEAT = [
  /\b(?:you|u|ur|your|youre)\b|(?<![가-힣])(?:너|넌|널|니|네가|당신)/i,
  /\b(?:always|never|again|every time|nothing)\b|맨날|항상|매번|또|언제나|절대/i,
  /\b(?:whatever|stop|shut|calm down|grow up|get over|big deal|care|done|sick of|tired of|leave me|hate|stupid|crazy|dramatic|pathetic|overreact\w*|nag\w*)\b|됐[어고]|그만|몰라|짜증|어쩌라고|귀찮|질[려린]|예민|유난|별것|별거|알아서|피곤하게|꺼져/i,
];
const FULL_MESSAGE = 80;

function heatOf({ quote }: Sentence): number {
  const signs = SIGNS_OF_HEAT.filter((sign) => sign.test(quote)).length;
  return signs + Number(hasProfanity(quote)) + Math.min(quote.length / FULL_MESSAGE, 1);
}

const sentBy =
  (role: Role) =>
  ({ sent }: Sentence): boolean =>
    sent?.by === role;

async function askGravity(
  { model, signal }: Sitting,
  step: string,
  words: string,
): Promise<number> {
  const [rude = 0] = await askOdds(model, {
    step,
    messages: [{ role: 'user', content: QUESTION + singleSpaced(words) }],
    options: ['Rude', 'Hurt', 'Neutral'],
    signal,
  });
  return Math.log(rude / (1 - rude)) + TO_GRAVITY;
}

/** Asks about the chat's messages among these sentences. */
export async function weighMessages(
  sitting: Sitting,
  step: string,
  sentences: Sentence[],
): Promise<Act[]> {
  const asked = ROLES.flatMap((role) =>
    sentences
      .filter((sentence) => sentBy(role)(sentence) && lettersOf(sentence.quote) !== '')
      .sort((one, other) => heatOf(other) - heatOf(one))
      .slice(0, MOST_ASKED_OF_EACH),
  );
  const acts: Act[] = [];
  for (const sentence of sentences.filter((candidate) => asked.includes(candidate))) {
    for (const clause of sentence.clauses) {
      const gravity = await askGravity(sitting, step, clause.typed);
      acts.push({ sentence, clause, gravity });
    }
  }
  return acts;
}

/** The gravest messages, the gravest of each sender, and then what they answered. */
export function chooseMessages(sentences: Sentence[], acts: Act[]): Sentence[] {
  const messages = sentences.filter(({ sent }) => sent);
  const gravest = gravestFirst(acts).map(({ sentence }) => sentence);
  const ofEach = ROLES.flatMap((role) => gravest.find(sentBy(role)) ?? []);
  const core = [...gravest.slice(0, GRAVEST_KEPT), ...ofEach];
  const leadUp = core.flatMap((message) => messages[messages.indexOf(message) - 1] ?? []);
  return [...new Set([...core, ...leadUp, ...gravest, ...messages])].slice(0, MOST_FACTS);
}
