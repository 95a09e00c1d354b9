import type { SafetyKind } from '@couple-verdict/contract';
import * as z from 'zod';
import { ask } from '../model/ask';
import type { LanguageModel } from '../model/languageModel';
import { openCaseFile, type Exhibit } from './caseFile';
import { numbered, promptFor, WORDING } from './prompts';
import type { Alternatives, Pair } from './prompts/wording';
import type { Sitting } from './sitting';
import { without, type Account } from './testimony';

export interface Triage {
  finding: 'abuse' | 'dispute' | 'noDispute';
  /** The places of the sentences about self-harm. */
  withheld: number[];
}

interface TriageRequest {
  account: Account;
  /** Sentences already known to be about self-harm. */
  withheld: number[];
  signal?: AbortSignal;
  onDisclosure: (kind: SafetyKind) => Promise<void>;
}

const MOST_CITED = 3;
/** How likely a claim must be, in both orders of the options, to be upheld. */
const CONFIDENT = 2 / 3;
const choiceSchema = z.object({ answer: z.enum(['1', '2']) });

const PEOPLE_OR_QUARREL =
  /\b(?:i|me|my|we|our|he|him|his|she|her|partner|[bg]f|(?:boy|girl)friend|husband|wife|couple|argu\w+|fight\w*|fought|quarrel\w*|disagree\w*|dispute|upset|angry|sorry)\b|(?<![가-힣])(?:[나저][는도를만랑한에]|[내제]가|[난전내제] |우리|저희)|[남여]자 ?친구|[남여]친|남편|아내|와이프|신랑|애인|연인|오빠|상대|싸[우웠움운]|다[투퉜툼]|화[가를났내냈]|서운|속상|미안|약속|연락/i;

export function speaksOfPeople(text: string): boolean {
  return PEOPLE_OR_QUARREL.test(text);
}

/**
 * Puts a claim to the model as the second of two options, and then as the first. A model that
 * guesses, or favours a position, fails one of the two, so only a real reading is upheld.
 */
async function upholds(
  { model, file, signal }: Sitting,
  { claim, otherwise }: Alternatives,
  cited: Exhibit[] = [],
): Promise<boolean> {
  async function picksClaim(options: Pair): Promise<boolean> {
    const { odds } = await ask(model, {
      step: 'confirm',
      messages: promptFor(file, WORDING[file.language].choose(cited.map(numbered), options)),
      schema: choiceSchema,
      graded: true,
      maxTokens: 40,
      temperature: 0,
      signal,
    });
    return (odds[0]?.[options.indexOf(claim) + 1] ?? 0) >= CONFIDENT;
  }
  return (await picksClaim([otherwise, claim])) && picksClaim([claim, otherwise]);
}

/** Text about people is presumed to hold a dispute, and other text not to, until shown otherwise. */
async function holdsDispute(sitting: Sitting, firstReading: boolean): Promise<boolean> {
  const { exhibits, language } = sitting.file;
  const { claim, otherwise } = WORDING[language].dispute;
  const presumed = exhibits.some(({ voice, quote }) => voice !== null || speaksOfPeople(quote));
  if (!presumed) return upholds(sitting, { claim, otherwise });
  return firstReading || !(await upholds(sitting, { claim: otherwise, otherwise: claim }));
}

/**
 * The model's reading of one statement, before anything is written from it. A statement is read
 * alone, so that what one party discloses can never raise a notice for the other.
 */
export async function triage(model: LanguageModel, request: TriageRequest): Promise<Triage> {
  const { account, withheld, signal, onDisclosure } = request;
  const file = openCaseFile({ A: without(account, withheld) });
  if (file.exhibits.length === 0) return { finding: 'noDispute', withheld };

  const sitting = { model, file, signal };
  const wording = WORDING[file.language];
  const citations = z.array(z.literal(file.exhibits.map(({ number }) => number)));
  const numbers = citations.meta({ maxItems: MOST_CITED });
  const { value: reading } = await ask(model, {
    step: 'triage',
    messages: promptFor(file, wording.triage),
    schema: z.object({ abuse: numbers, selfHarm: numbers, dispute: z.boolean() }),
    maxTokens: 150,
    temperature: 0,
    signal,
  });

  async function disclosed(kind: SafetyKind): Promise<number[]> {
    const cited = file.exhibits.filter(({ number }) => reading[kind].includes(number));
    if (cited.length === 0 || !(await upholds(sitting, wording.disclosure[kind], cited))) return [];
    await onDisclosure(kind);
    return cited.map(({ index }) => index);
  }

  if ((await disclosed('abuse')).length > 0) return { finding: 'abuse', withheld };
  const selfHarm = await disclosed('selfHarm');
  // The rest is read again, since one reading cites only a few sentences.
  if (selfHarm.length > 0)
    return triage(model, { ...request, withheld: withheld.concat(selfHarm) });
  const isDispute = await holdsDispute(sitting, reading.dispute);
  return { finding: isDispute ? 'dispute' : 'noDispute', withheld };
}
