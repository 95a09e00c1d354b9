const PAIRS = `he/she himself/herself boyfriend/girlfriend boyfriends/girlfriends bf/gf husband/wife
  fiance/fiancee fiancé/fiancée man/woman men/women guy/girl guys/girls male/female dad/mom
  father/mother brother/sister son/daughter uncle/aunt`
  .split(/\s+/)
  .map((pair) => pair.split('/') as [string, string]);

const OPPOSITES = new Map([
  ...PAIRS,
  ...PAIRS.map(([one, other]) => [other, one] as const),
  ['him', 'her'],
  ['hers', 'his'],
]);
/** "Her" and "his" own nothing when one of these follows. */
const NO_NOUN_NEXT =
  /^(?:\s*(?:[^\w\s]|$)|\s+(?:to|a|an|the|that|this|and|but|or|if|i|he|she|it|we|in|on|at|of|for|with|about|up|out|off|back|so|as|because|how|what|why|when|not|my|again|from)\b)/i;

function opposite(word: string, rest: string): string | undefined {
  if (word === 'her') return NO_NOUN_NEXT.test(rest) ? 'him' : 'his';
  if (word === 'his') return NO_NOUN_NEXT.test(rest) ? 'hers' : 'her';
  return OPPOSITES.get(word);
}

/** Swaps English pronouns and words for relatives. Names stay as they are. */
export function swapGenders(story: string): string {
  return story.replace(/\p{L}+/gu, (word, at: number) => {
    const swapped = opposite(word.toLowerCase(), story.slice(at + word.length));
    if (!swapped) return word;
    return /^\p{Lu}/u.test(word) ? swapped.charAt(0).toUpperCase() + swapped.slice(1) : swapped;
  });
}
