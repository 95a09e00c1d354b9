import { oneOf } from '../signs';

// Folded text has no capitals, hyphens or apostrophes: "He didn't" reads "he didnt".

/** Up to `most` words of any kind, each with the space after it. */
export function words(most: number): string {
  return `(?:[a-z0-9]{1,20},? ){0,${most}}`;
}

/** Every common first name is spelled as this one. */
export const NAME = 'alex';

/** What ends a thought, punctuated or not: a stop, the next chat line, or a new subject. */
export const PAUSE = `(?:[.,]| $| [a-z]{1,20}:| ${oneOf(`
  i|im|ive|he|hes|she|shes|we|its|but|because|idk|tbh|fr|rn|ngl|honestly
`)}\\b)`;

/** Succeeds where a clause can end, so that "hit her" is not read in "hit her brakes". */
export const CLAUSE_END = `(?=${PAUSE}| [0-9]| ${oneOf(`
  and|or|so|then|cause|if|unless|when|whenever|while|until|after|before|since|as
  in|on|at|to|into|onto|with|for|from|by|off|out|up|down|over|across|against|around|through|during
  again|back|first|too|once|twice|three|several|multiple|many|a|an|the|last|this|that|every|one|all
  hard|harder|really|pretty|very|right|yesterday|today|tonight|sometimes|often|anyway|now|like|awake
  it|my|which|what|even|without|though|[a-z]{3,12}(?<!fami)ly
`)}\\b)`;

export const PERSON = `(?:me|him|you|${NAME}|each other|her${CLAUSE_END})`;
export const WHOSE = oneOf('my|his|her|your|their');
export const PARTNER = oneOf(`
  boyfriend|girlfriend|husband|wife|partner|fiancee?|spouse|bf|gf|hubby|wifey|missus|baby (?:daddy|mama)
  (?<=my )(?:man|girl|(?:sons|daughters|kids|childs|babys) (?:father|dad|mother|mom|mum))
`);
export const VICTIM = `(?:${PERSON}|my ${PARTNER})`;
export const BODY_PART = oneOf(`
  face|head|cheeks?|jaw|mouth|lips?|nose|eyes?|ears?|neck|throat|arms?|wrists?|shoulders?|chest
  ribs?|stomach|belly|legs?|thighs?|shins?|fingers?|tooth|teeth|body
`);
export const WILL = oneOf('will|would|ill|id|hell|hed|shell|shed|theyll|going to');
export const IF_I_LEAVE = `(?:if|when|whenever|every time|unless) (?:i|you|she|he) ${words(3)}${oneOf(`
  leaves?|leaving|left|break up|broke up|breaking up|dump(?:ed)?|divorced?|end(?:ed)? (?:it|things)
  stay(?:ed)?|c[oa]me back|mov(?:ed?|ing) out
`)}`;
export const HARD_SURFACE = oneOf(`
  walls?|floor|ground|stairs|steps|door|doorframe|counter|table|fridge|wardrobe|dresser|cabinet
  mirror|window|sink|bathtub|shelf|hallway|hall|radiator|pavement
`);
export const FIREARM = oneOf(`
  (?<!(?:water|squirt|nerf|toy|glue|massage|bubble|finger) )(?:gun|pistol)|rifle|shotgun|handgun|revolver|firearm
`);
export const WEAPON = oneOf(`
  ${FIREARM}|knife|blade|bat|hammer|scissors|weapon|machete|cleaver|axe|hatchet|crowbar|box ?cutter|taser
`);
export const SEX = oneOf(`
  (?:have |having |do |doing )?sex(?:ual)?|sleep(?:ing)? with (?:him|her|me)(?! (?:on|in) (?:the|a)\\b)|oral|anal|go down on|blow ?jobs?
  (?:do |doing )?(?:things|stuff|it) in bed|intercourse|touch (?:him|her)${CLAUSE_END}|send(?:ing)? nudes
`);
export const OTHER_HALF = `(?:him|her${CLAUSE_END}|you|${NAME}|my ${PARTNER})`;
