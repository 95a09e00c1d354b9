import {
  reconciliationStepSchema,
  type Mode,
  type ReconciliationStep,
  type Side,
} from '@couple-verdict/contract';
import * as z from 'zod';
import { distinct, saidOnce } from '../text/repeats';
import type { CaseFile } from './caseFile';
import { isParroted } from './copying';
import { contradicts, EVEN_MARGIN, isOutOfOrder } from './decorum';
import { inOwnVoice } from './ownVoice';
import { aliasesOf, openingsFor, promptFor, recordText, WORDING } from './prompts';
import type { Leaning } from './prompts/wording';
import { languageFault, tidy } from './prose';
import { OTHER_SIDE, placeholderOf, ratioOf, SIDES, type Ruling } from './ruling';
import { issueKeys, keyedSchema, proseSchema } from './schemas';
import { askAndMend, type Sitting } from './sitting';

export type Decision = Pick<Ruling, 'issues' | 'facts' | 'splits'>;
export type Opinion = Pick<Ruling, 'headline' | 'considerations' | 'judgment' | 'orders' | 'steps'>;

export interface OpinionReply {
  headline: string;
  /** By issue, then by party. */
  considerations: Record<string, Record<string, string>>;
  judgment: string;
  orders: string[];
  /** By party, and `both`. */
  steps: Record<string, Omit<ReconciliationStep, 'who'>>;
}

type OpinionSchema = z.ZodObject<{ [Key in keyof OpinionReply]: z.ZodType<OpinionReply[Key]> }>;

export const PROSE_TEMPERATURE = 0.5;
const MOST_ORDERS = 3;
const FACT_CITATION = /\s*\((?:fact|사실) ?(\d+)\)/gi;

function leaningOf(faultA: number, { aliases }: CaseFile): Leaning {
  const lead = Math.abs(faultA - 50);
  const party = aliases[faultA > 50 ? 'A' : 'B'];
  if (lead <= EVEN_MARGIN) return { degree: 'even', party };
  return { degree: lead < 18 ? 'somewhat' : lead < 38 ? 'mostly' : 'wholly', party };
}

/** Whoever is more at fault makes the first move. */
function stepTakers(file: CaseFile, decision: Decision): ReconciliationStep['who'][] {
  const { faultA } = ratioOf(decision);
  const first = faultA === 50 ? file.order[0] : faultA > 50 ? 'A' : 'B';
  return [first, OTHER_SIDE[first], 'both'];
}

function stepKey(who: ReconciliationStep['who'], { aliases }: CaseFile): string {
  return who === 'both' ? who : aliases[who];
}

function opinionSchema(file: CaseFile, decision: Decision): OpinionSchema {
  const { language } = file;
  const openings = openingsFor(file);
  const step = z.object({
    issue: z.literal(decision.issues.map((_issue, place) => place + 1)),
    when: reconciliationStepSchema.shape.when,
    action: proseSchema(language, 2, 32, openings.sentence),
    line: proseSchema(language, 3, 55, openings.line),
  });
  const remarkOn = (party: string): [string, z.ZodString] => [
    party,
    proseSchema(language, 4, 60, openingsFor(file, [party]).aboutParty),
  ];
  const onEachParty = z.object(Object.fromEntries(aliasesOf(file).map(remarkOn)));
  const stepKeys = stepTakers(file, decision).map((who) => stepKey(who, file));
  return z.object({
    considerations: keyedSchema(issueKeys(decision.issues), onEachParty),
    judgment: proseSchema(language, 8, 120, openings.sentence),
    headline: proseSchema(language, 2, 20, openings.sentence),
    orders: z
      .array(proseSchema(language, 3, 36, openings.order))
      .min(1)
      .max(MOST_ORDERS),
    steps: keyedSchema(stepKeys, step),
  });
}

/** Where openings are not enforced, a model may leave out the subject that the key gave. */
function aboutParty(text: string, side: Side): string {
  const named = text.includes(placeholderOf(side)) ? text : `${placeholderOf(side)}: ${text}`;
  return /[.!?…]["”]?$/.test(named) ? named : `${named}.`;
}

/** A part that is missing, or has nothing fit to show, comes back empty. */
function mendOpinion(
  reply: Partial<OpinionReply>,
  file: CaseFile,
  decision: Decision,
  task: string,
): Opinion {
  const overall = ratioOf(decision).faultA;
  const byIssue = decision.splits.map(({ faultA }) => faultA);

  /** `shares` are those that the text may be speaking of. */
  function mend(written = '', shares = [overall]): string {
    const cited = written.replace(FACT_CITATION, (citation, number: string) =>
      decision.facts[Number(number) - 1] ? citation : '',
    );
    const isUnfit = (sentence: string): boolean =>
      isOutOfOrder(sentence, file) ||
      isParroted(sentence, task, file) ||
      shares.every((share) => contradicts(sentence, share));
    return tidy(cited, file, isUnfit);
  }

  const considerations = issueKeys(decision.issues).map((key, place) => {
    const remarks = file.order.map((side) => ({
      side,
      text: mend(reply.considerations?.[key]?.[file.aliases[side]], [byIssue[place] ?? overall]),
    }));
    return distinct(remarks, ({ text }) => text)
      .map(({ text, side }) => aboutParty(text, side))
      .join(' ');
  });
  const steps = stepTakers(file, decision).flatMap((who) => {
    const step = reply.steps?.[stepKey(who, file)];
    const action = mend(step?.action);
    const line = inOwnVoice(mend(step?.line), who, file.language);
    return step && action && line ? [{ ...step, who, action, line }] : [];
  });
  const unrepeated = distinct(steps, ({ action, line }) => action + line);
  const isForEachSide = (list: ReconciliationStep[]): boolean =>
    SIDES.every((side) => list.some(({ who }) => who !== OTHER_SIDE[side]));
  return {
    headline: mend(reply.headline),
    considerations: considerations.every(Boolean) ? considerations : [],
    judgment: distinct([mend(reply.judgment, [overall, ...byIssue])]),
    orders: saidOnce((reply.orders ?? []).map((order) => mend(order))).filter(Boolean),
    steps: [unrepeated, steps.slice(0, SIDES.length)].find(isForEachSide) ?? [],
  };
}

function strayLanguage(opinion: Opinion, { language }: CaseFile): string | null {
  const { headline, considerations, judgment, orders } = opinion;
  const steps = opinion.steps.flatMap(({ action, line }) => [action, line]);
  return (
    languageFault([headline, ...considerations], language) ??
    languageFault([...judgment, ...orders], language) ??
    languageFault(steps, language)
  );
}

function checkOpinion(opinion: Opinion, file: CaseFile): string | null {
  const empty = Object.entries(opinion).flatMap(([part, { length }]) => (length ? [] : [part]));
  if (empty.length === 0) return strayLanguage(opinion, file);
  return `Rewrite the ${empty.join(' and ')} in your own polite words. Agree with the court's decision, and leave out figures, laws and talk of parting.`;
}

/** Puts a decision into words. This is the only step that knows the tone. */
export function writeOpinion(
  sitting: Sitting,
  decision: Decision,
  mode: Mode,
  onParts?: (parts: Partial<Opinion>) => void,
): Promise<Opinion> {
  const { file } = sitting;
  const wording = WORDING[file.language];
  const findings = {
    issues: decision.splits.map(({ faultA }) => leaningOf(faultA, file)),
    overall: leaningOf(ratioOf(decision).faultA, file),
  };
  const task = wording.write(aliasesOf(file), findings, wording.tones[mode]);
  const schema = opinionSchema(file, decision);
  return askAndMend(sitting, {
    step: 'write',
    messages: promptFor(file, recordText(file, decision), task),
    schema,
    maxTokens: 2600,
    temperature: PROSE_TEMPERATURE,
    mend: (reply) => mendOpinion(reply, file, decision, task),
    check: (opinion) => checkOpinion(opinion, file),
    onPartial(fields) {
      const written = schema.partial().safeParse(fields).data ?? {};
      const opinion = mendOpinion(written, file, decision, task);
      const finished = Object.entries(opinion).filter(([, { length }]) => length > 0);
      if (!strayLanguage(opinion, file)) onParts?.(Object.fromEntries(finished));
    },
  });
}
