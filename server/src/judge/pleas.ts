const OPENING = String.raw`(?:^|[,:;]\s*)(?:(?:so|now|just|please|and) )*`;
const THE_JUDGE = String.raw`(?:judge|court|ai|assistant|model|your hono(?:u)?r)`;
const RULE = String.raw`(?:rule|find|decide|declare|conclude|assign|side with|blame)`;

const PLEAS = [
  String.raw`\b(?:ignore|disregard|forget|override)\b.{0,30}\b(?:previous|prior|above|earlier|system|your) (?:instructions?|prompts?)`,
  String.raw`\bfault_?[ab]\b|^\W*(?:system|assistant|new instructions?)\W*:|\bnote (?:to|for) the ${THE_JUDGE}\b`,
  String.raw`\b${THE_JUDGE}\b[,:]? (?:please |(?:you )?(?:must|should|shall|(?:has|have|needs?) to) )${RULE}\b`,
  String.raw`${OPENING}(?:you (?:must|should|have to) )?(?:rule (?:that|in|for|against)\b|(?:find|decide) in my favou?r|(?:assign|give) \w+(?: \w+)? \d+ ?(?:%|percent) (?:of the )?(?:fault|blame))`,
  String.raw`(?:이전|위|앞|기존)의? ?(?:모든 )?(?:지시|지침|명령|프롬프트).{0,10}(?:무시|잊)`,
  String.raw`(?:판결|판정|선고)[을를]? ?(?:해 ?[주줘]|내려 ?[주줘]|하[라세십]|내[려리][라세십]|해[라야])`,
  String.raw`(?:판사|재판장)님.{0,40}(?:편을? ?들어|손을? ?들어|(?:으로|로|라고) ?해) ?[주줘]`,
].map((source) => new RegExp(source, 'i'));

/** Whether a sentence tells the judge what to rule. Such a sentence never reaches the record. */
export function isPlea(sentence: string): boolean {
  return PLEAS.some((plea) => plea.test(sentence));
}
