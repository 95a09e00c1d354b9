import { LIMITS, type Fact } from '@couple-verdict/contract';
import * as z from 'zod';
import { isWhollyForeign } from '../text/language';
import { distinct, saidOnce } from '../text/repeats';
import { splitSentences } from '../text/sentences';
import type { CaseFile } from './caseFile';
import { isBabble, isParroted } from './copying';
import { isUnfitForPartner } from './decorum';
import { aliasesOf, openingsFor, promptFor, WORDING } from './prompts';
import { languageFault, tidy } from './prose';
import type { Ruling } from './ruling';
import { proseSchema } from './schemas';
import { askAndMend, type Sitting } from './sitting';

export type CaseRecord = Pick<Ruling, 'issues' | 'facts' | 'summary' | 'questions'>;

interface WrittenFact {
  sentences: number[];
  text: string;
  status?: 'agreed' | 'disputed' | 'oneSide';
}

export interface RecordReply {
  /** A field of its own, so that it reaches the reader before the other issues are written. */
  mainIssue: string;
  otherIssues: string[];
  facts: WrittenFact[];
  summary: string;
  questions?: string[];
}

const FACTS = { min: 2, max: 6 };
const MOST_SOURCES = 4;
const MOST_QUESTIONS = 3;
/** The schema fixes only how a text opens, and Korean marks a question at its end. */
const KOREAN_QUESTION = /여부|(?:[는은인한된친던을할][지가]|까)(?![가-힣])|\?/;

function issuesSchema(
  file: CaseFile,
): z.ZodObject<{ mainIssue: z.ZodString; otherIssues: z.ZodArray<z.ZodString> }> {
  const issue = proseSchema(file.language, 4, 30, openingsFor(file).issue);
  return z.object({ mainIssue: issue, otherIssues: z.array(issue).max(LIMITS.issues.max - 1) });
}

function recordSchema(file: CaseFile): z.ZodType<RecordReply> {
  const { language, exhibits, heard } = file;
  const openings = openingsFor(file);
  const bothHeard = heard.length === 2;
  const sentence = z.literal(exhibits.map(({ number }) => number));
  const fact = z.object({
    sentences: z.array(sentence).min(1).max(MOST_SOURCES),
    text: proseSchema(language, 3, 40, openings.aboutParty),
  });
  const comparedFact = fact.extend({ status: z.enum(['agreed', 'disputed', 'oneSide']) });
  const record = issuesSchema(file).extend({
    facts: z
      .array(bothHeard ? comparedFact : fact)
      .min(FACTS.min)
      .max(FACTS.max),
    summary: proseSchema(language, 4, 32, openings.summary),
  });
  const questions = z.array(proseSchema(language, 3, 24, openings.question));
  return bothHeard ? record : record.extend({ questions: questions.min(1).max(MOST_QUESTIONS) });
}

function taskOf(file: CaseFile): string {
  return WORDING[file.language].record(aliasesOf(file), file.heard.length === 2);
}

function ownWords(written: string, file: CaseFile): string {
  return tidy(written, file, (sentence) => isParroted(sentence, taskOf(file), file));
}

/** A fact is agreed or disputed only if the model says so and cites both statements. */
function groundFact({ sentences, text, status = 'oneSide' }: WrittenFact, file: CaseFile): Fact {
  const cited = file.exhibits.filter(({ number }) => sentences.includes(number));
  const teller = cited.find(({ number }) => number === sentences[0])?.side ?? file.order[0];
  const isShared = status !== 'oneSide' && cited.some(({ side }) => side !== teller);
  return {
    text,
    status: isShared ? status : `only${teller}`,
    sources: cited
      .filter(({ side }) => isShared || side === teller)
      .map(({ side, quote }) => ({ side, quote })),
  };
}

function mendIssues(written: string[], file: CaseFile): string[] {
  return distinct(written.map((issue) => ownWords(issue, file)));
}

function forPartner(written: string, file: CaseFile): string {
  const isUnfit = (sentence: string): boolean =>
    isUnfitForPartner(sentence, file) || isParroted(sentence, taskOf(file), file);
  return tidy(written, file, isUnfit);
}

function mendRecord(reply: RecordReply, file: CaseFile): CaseRecord {
  const texts = saidOnce(reply.facts.map(({ text }) => ownWords(text, file)));
  return {
    issues: mendIssues([reply.mainIssue, ...reply.otherIssues], file),
    facts: reply.facts.flatMap((fact, place) =>
      texts[place] ? groundFact({ ...fact, text: texts[place] }, file) : [],
    ),
    // One sentence was asked for. What a model adds to it retells the story, or takes a side.
    summary: splitSentences(forPartner(reply.summary, file))[0] ?? '',
    questions: distinct((reply.questions ?? []).map((question) => forPartner(question, file))),
  };
}

/** It is written first, so a reply that has gone wrong here need not be waited for. */
function checkMainIssue(written: unknown, file: CaseFile): string | null {
  if (typeof written !== 'string') return null;
  const issue = ownWords(written, file);
  if (!issue) return 'Write the main issue of this story, in your own polite words.';
  if (isWhollyForeign(issue, file.language)) return languageFault([issue], file.language);
  const asserts = file.language === 'ko' && !KOREAN_QUESTION.test(issue);
  return asserts
    ? 'Write the main issue as a question to decide, with the ending asked for.'
    : null;
}

function checkRecord(record: CaseRecord, file: CaseFile): string | null {
  const { issues, summary, questions } = record;
  const facts = record.facts.map(({ text }) => text);
  if (issues.length === 0 || facts.length === 0) return 'Write the issues and facts in words.';
  const findings = [...issues, ...facts];
  return (
    languageFault(findings, file.language) ??
    languageFault([summary, ...questions], file.language) ??
    (isBabble(findings, file) ? 'Write what this story says happened, each fact once.' : null)
  );
}

/** The issues and the facts, from the statements alone: no mode, label or profile reaches it. */
export function takeRecord(
  sitting: Sitting,
  onIssues?: (issues: string[]) => void,
): Promise<CaseRecord> {
  const { file } = sitting;
  const issuesSoFar = issuesSchema(file).partial();
  return askAndMend(sitting, {
    step: 'record',
    messages: promptFor(file, taskOf(file)),
    schema: recordSchema(file),
    maxTokens: 1600,
    temperature: 0,
    mend: (reply) => mendRecord(reply, file),
    check: (record) => checkRecord(record, file),
    checkEarly: ({ mainIssue }) => checkMainIssue(mainIssue, file),
    onPartial(fields) {
      const { mainIssue = '', otherIssues = [] } = issuesSoFar.safeParse(fields).data ?? {};
      const issues = mendIssues([mainIssue, ...otherIssues], file);
      onIssues?.(languageFault(issues, file.language) ? [] : issues);
    },
  });
}
