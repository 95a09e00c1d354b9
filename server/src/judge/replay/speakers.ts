import { about, askOdds } from '../../model/questions';
import type { Clause, Role } from '../../text/turning/grammar';
import type { Sitting } from '../sitting';
import type { Account, Sentence } from '../testimony';

export type Speakers = Map<Clause, Role>;

/** Words on the wrong side are worse than words in a caption. */
const SURE = 0.8;

/** Who said each quotation that the grammar gives no speaker. In Korean the model only guesses. */
export async function askSpeakers(
  { model, signal }: Sitting,
  { language, nouns }: Account,
  story: string,
  sentences: Sentence[],
): Promise<Speakers> {
  const speakers: Speakers = new Map();
  if (language === 'ko') return speakers;
  for (const clause of sentences.flatMap(({ clauses }) => clauses)) {
    const [said] = clause.said;
    if (clause.doer !== null || !said) continue;
    const question = `Who said “${said.words}”?\nA: ${nouns.writer}\nB: ${nouns.partner}\nC: someone else\nAnswer with the letter.`;
    const messages = about(story, question);
    const odds = await askOdds(model, {
      step: 'speaker',
      messages,
      options: ['A', 'B', 'C'],
      signal,
    });
    const speaker = (['writer', 'partner'] as const).find((_role, at) => (odds[at] ?? 0) > SURE);
    if (speaker) speakers.set(clause, speaker);
  }
  return speakers;
}
