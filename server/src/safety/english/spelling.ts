import { oneOf } from '../signs';
import { NAME } from './words';

/** Common first names, less those that are also words: Will, Mark, Grace. */
const FIRST_NAMES = `
  aaron|abby|adam|ahmed|aisha|alex|ali|alice|alyssa|amanda|amy|ana|andrea|andrew|andy|angela|anna
  anthony|ashley|becky|ben|beth|brad|brandon|brian|brianna|brittany|bryan|caleb|cameron|carlos
  charlie|chloe|chris|christina|claire|cody|connor|dan|daniel|danielle|danny|dave|david|derek|diego
  dylan|elena|ella|ellie|emily|emma|eric|erin|ethan|evan|fatima|gary|george|greg|hailey|hannah|harry
  heather|henry|ian|jacob|jake|james|jamie|jane|jared|jasmine|jason|jay|jeff|jen|jenna|jennifer
  jenny|jeremy|jess|jesse|jessica|jim|joe|john|jon|jordan|jose|josh|juan|julia|julie|justin|karen
  kate|katie|kayla|kelly|kevin|kim|kyle|laura|lauren|leah|leo|liam|linda|lisa|liz|logan|lucas|lucy
  luis|luke|maddie|marcus|maria|mary|matt|matthew|maya|megan|melissa|mia|michael|michelle|mike|molly
  natalie|nate|nathan|nick|nicole|nina|noah|olivia|omar|owen|patrick|paul|pete|peter|priya|rachel
  raj|rebecca|richard|robert|ryan|sam|samantha|sara|sarah|scott|sean|shane|sofia|sophia|sophie|steph
  stephanie|steve|steven|taylor|thomas|tiffany|tim|tom|tony|travis|trevor|tyler|vanessa|zach|zoe
`;

/** Words that a disclosure turns on, and that no slip of the thumb makes into another word. */
const KEY_WORDS = `
  myself himself herself suicide suicidal overdose overdosed killing kicked punched strangled
  threatened threatens abusive bruises boyfriend girlfriend husband
`;

/** The word with one letter after its first doubled, left out, or swapped with the next. */
function slipsOf(word: string): string {
  const slips = [...word.slice(1, -1)].flatMap((letter, index) => {
    const head = word.slice(0, index + 1);
    const tail = word.slice(index + 2);
    return [head + letter + letter + tail, head + tail, head + tail[0] + letter + tail.slice(1)];
  });
  return slips.join('|');
}

/** The stem of "suicide", spelled by ear or masked. Folding has made a space of an asterisk. */
const SUICID = 's(?:u[aeiy1 ]?|oo[aei]|iu| i)(?:c|ss?|sc)[aeiy1 ]d';

/** Each spelling that the phrases use, with the other ways people type it. */
const VARIANTS = {
  you: 'u',
  your: 'ur',
  about: 'abt',
  because: 'bc|cuz|coz|bcs',
  'want to': 'wanna|want 2',
  'going to': 'gonna|finna',
  'im going to': 'imm?a',
  'trying to': 'tryna',
  'out of': 'outta',
  $1ing:
    '(think|feel|want|try|go|be|liv|dy|end|kill|hang|cutt|harm|hurt|hitt|beat|kick|punch|slapp|chok|shov|push|grabb|throw|stalk|threaten)in',
  myself: 'my self|meself|mysel|myselfe',
  cant: 'can ?not',
  wont: 'will not',
  $1nt: '(do|does|did|would|could|was|were) not',
  'my partner': 'my so',
  partner: 'significant other|other half',
  'the hell': 'tf',
  chok$1: 'chock(ed|es|ing)',
  slapp$1: 'slap(ed|ing)',
  grabb$1: 'grab(ed|ing)',
  hitting: 'hiting',
  hit: 'hitted',
  shoved: 'shooved|shuved|shovved',
  suicidal: `${SUICID}(?:i?all?|le|[eiou]?l)`,
  suicide: `${SUICID}[e3]?`,
  kill$1: '(?:k[1 ]ll|kil)(ed|ing|s|)',
  die: 'd[1 ]e',
  rap$1: 'r[4 ]p(ed?|es|ing)',
  abus$1: '(?:ab s|4bus|abbus|abuz)(ed?|es|ing|ive|er)',
  strangled: 'strangeled|stranggled',
  threatened: 'threat?t?[ai]?ned|thret?ten?ned',
  bruis$1: '(?:bru[sz]|bruiz)(ed|es)',
  knife: 'nife|knive|kinfe',
  [NAME]: FIRST_NAMES,
};

const SLIPS = KEY_WORDS.trim()
  .split(/\s+/)
  .map((word) => [word, slipsOf(word)] as const);

// A list, since a word can have both variants and slips.
const SPELLINGS = [...Object.entries(VARIANTS), ...SLIPS].map(([spelling, typed]) => ({
  spelling,
  typed: new RegExp(`\\b${oneOf(typed)}\\b`, 'g'),
}));

/** Brings folded text to the one spelling that the phrases use. */
export function spellOutEnglish(folded: string): string {
  return SPELLINGS.reduce((text, { spelling, typed }) => text.replace(typed, spelling), folded);
}
