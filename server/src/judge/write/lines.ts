import type { Mode, Side } from '@couple-verdict/contract';
import { AiFailed } from '../../model/languageModel';
import type { Issue } from '../record/issues';
import type { Sitting } from '../sitting';
import { askGuess, askOpinion, askPromise } from './onTheAct';
import { askOfQuarrel } from './onTheQuarrel';

/** What the model wrote. A line is null where the review objected twice, or none was asked. */
export interface IssueLines extends Issue {
  promise: string | null;
  opinion: string | null;
  guess: string | null;
}

export interface Lines {
  topic: string | null;
  heart: string | null;
  rule: string | null;
  issues: IssueLines[];
}

export interface Brief {
  issues: Issue[];
  /** The recorded sentences of one statement, as their writer put them. */
  story: string;
  heard: Side[];
  tone: Mode;
}

/** The topic comes first, since the issues can be worded once it is known. */
export async function askLines(
  sitting: Sitting,
  { issues: framed, story, heard, tone }: Brief,
  onTopic: (lines: Lines) => void,
): Promise<Lines> {
  const issues: IssueLines[] = framed.map((issue) => ({
    ...issue,
    promise: null,
    opinion: null,
    guess: null,
  }));
  const topic = await askOfQuarrel(sitting, story, 'topic');
  onTopic({ topic, heart: null, rule: null, issues });
  const heart = await askOfQuarrel(sitting, story, 'heart');
  const rule = await askOfQuarrel(sitting, story, 'rule');

  for (const issue of issues) {
    const { act } = issue;
    if (!act) continue;
    issue.opinion = await askOpinion(sitting, act, tone);
    issue.promise = await askPromise(sitting, act, issue !== issues[0]);
    if (act.doer && !heard.includes(act.doer)) issue.guess = await askGuess(sitting, act);
  }
  if (!heart && !rule && issues.every(({ opinion }) => !opinion))
    throw new AiFailed('modelFailed', 'No opinion passed the review.');
  return { topic, heart, rule, issues };
}
