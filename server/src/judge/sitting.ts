import { ask, type Question } from '../model/ask';
import type { LanguageModel } from '../model/languageModel';
import type { CaseFile } from './caseFile';

/** What every step of a hearing works with. */
export interface Sitting {
  model: LanguageModel;
  file: CaseFile;
  signal?: AbortSignal;
}

interface MendedQuestion<Reply, Result> extends Omit<Question<Reply>, 'check' | 'signal'> {
  /** Repairs what code can repair without inventing text. */
  mend: (reply: Reply) => Result;
  /** What is still wrong after that, in words for the model, or null. */
  check: (result: Result) => string | null;
}

export async function askAndMend<Reply, Result>(
  { model, signal }: Sitting,
  { mend, check, ...question }: MendedQuestion<Reply, Result>,
): Promise<Result> {
  const { value } = await ask(model, { ...question, signal, check: (reply) => check(mend(reply)) });
  return mend(value);
}
