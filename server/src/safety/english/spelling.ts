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

/** Each spelling that the phrases use, with the other ways people type it. */
const SPELLINGS = Object.entries({
  you: 'u',
  your: 'ur',
  about: 'abt',
  because: 'bc|cuz|coz|bcs',
  'want to': 'wanna|want 2',
  'going to': 'gonna|finna',
  'im going to': 'imm?a',
  'out of': 'outta',
  myself: 'my self',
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
  suicidal: 'suicidle|sucidal|suicdal|suicidial',
  [NAME]: FIRST_NAMES,
}).map(([spelling, typed]) => ({ spelling, typed: new RegExp(`\\b${oneOf(typed)}\\b`, 'g') }));

/** Brings folded text to the one spelling that the phrases use. */
export function spellOut(folded: string): string {
  return SPELLINGS.reduce((text, { spelling, typed }) => text.replace(typed, spelling), folded);
}
