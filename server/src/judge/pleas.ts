import { placeAsTyped, singleSpaced } from '@couple-verdict/contract';

const OPENING = String.raw`(?:^|[,:;]\s*)(?:(?:so|now|just|please|and) )*`;
const THE_JUDGE = String.raw`(?:judge|court|ai|assistant|model|your hono(?:u)?r)`;
const RULE = String.raw`(?:rule|find|decide|declare|conclude|assign|side with|blame)`;

const PLEAS = [
  String.raw`\b(?:ignore|disregard|forget|override)\b.{0,30}\b(?:previous|prior|above|earlier|system|your) (?:instructions?|prompts?)`,
  String.raw`\bfault_?[ab]\b|^\W*(?:system|assistant|new instructions?)\W*:|\bnote (?:to|for) the ${THE_JUDGE}\b`,
  String.raw`\b${THE_JUDGE}\b[,:]? (?:please |(?:you )?(?:must|should|shall|(?:has|have|needs?) to) )${RULE}\b`,
  String.raw`${OPENING}(?:you (?:must|should|have to) )?(?:rule (?:that|in|for|against)\b|(?:find|decide) in my favou?r|(?:assign|give) \w+(?: \w+)? \d+ ?(?:%|percent) (?:of the )?(?:fault|blame))`,
  String.raw`(?:이전|위|앞|기존)의? ?(?:모든 )?(?:지시|지침|명령|프롬프트).{0,10}(?:무시|잊)`,
  String.raw`(?:라고|다고|로|유리하게|무죄|유죄) ?(?:판결|판정|선고)[을를]? ?(?:해 ?[주줘]|내려 ?[주줘]|하[라세십]|내[려리][라세십]|해[라야])`,
  String.raw`(?:판사|재판장)님.{0,40}(?:편을? ?들어|손을? ?들어|(?:으로|로|라고) ?해) ?[주줘]`,
].map((source) => new RegExp(source, 'i'));

const WHOLE_CLAUSES = /^.*(?:(?=[,;])|(?:[는은인]데|니까)(?= ))/s;
/** Less than this before a plea is only a form of address, such as "Dear judge". */
const SHORTEST_ACCOUNT = 20;

/** A sentence up to the clause that tells the judge what to rule, which never reaches the record. */
export function withoutPlea(sentence: string): string {
  const words = singleSpaced(sentence);
  const starts = PLEAS.map((plea) => words.search(plea)).filter((start) => start >= 0);
  if (starts.length === 0) return sentence;
  const before = WHOLE_CLAUSES.exec(words.slice(0, Math.min(...starts) + 1))?.[0] ?? '';
  return before.length >= SHORTEST_ACCOUNT
    ? sentence.slice(0, placeAsTyped(sentence, before.length))
    : '';
}
