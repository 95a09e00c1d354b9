import { single } from '../../../platform/database/database';
import { DAY_MS } from '../../../platform/time';
import { QUESTIONS } from './questions';
import type { GameRow } from './tables';

type Wording = Pick<GameRow, `${'question' | 'optionA' | 'optionB'}${'' | 'Ko'}`>;

/** The date alone picks the question, so all servers agree and none repeats until all were asked. */
export function questionFor(day: string): Wording {
  const place = (Date.parse(day) / DAY_MS) % QUESTIONS.length;
  const { en, ko } = single(QUESTIONS.slice(place));
  const [question, optionA, optionB] = en;
  const [questionKo, optionAKo, optionBKo] = ko;
  return { question, optionA, optionB, questionKo, optionAKo, optionBKo };
}
