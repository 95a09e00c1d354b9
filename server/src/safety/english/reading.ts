import { compileSigns, isBanter, oneOf, type Mention, type Sign } from '../signs';
import { ABUSIVE_ACTS, SIGNS_OF_ABUSE } from './abuse';
import { ACTS_SUFFERED } from './passives';
import { isRetoldPlot } from './plots';
import { SELF_HARM } from './selfHarm';
import { WARNING_SIGNS } from './warningSigns';
import { NAME, OTHER_HALF, PARTNER, words } from './words';

function wholeWords(source: string): RegExp {
  return new RegExp(`\\b(?:${source})\\b`);
}

function endingIn(source: string): RegExp {
  return new RegExp(`\\b(?:${source})$`);
}

const ADVERB = oneOf(`
  ever|even|once|just|also|still|always|often|sometimes|then|almost|kind of|kinda|all|[a-z]{3,12}(?<!fami|emi|kel|sal|mol|hol|bil|car)ly
`);
const NOT = oneOf(
  'not|never|no|dont|doesnt|didnt|wont|wouldnt|hasnt|havent|hadnt|isnt|wasnt|nobody|no one|neither of us',
);
const WITHIN_DENIAL = `(?:(?:${ADVERB}|been|be|has|had|have|would|an?|any|feel|felt|going to|tried to|want to|thought (?:about|of)|thoughts of) ){0,3}`;
const DENIAL = endingIn(
  `${NOT} ${WITHIN_DENIAL}|${NOT} (?:(?!but |and |he |she |i )[a-z]{1,15},? ){1,7}n?or ${WITHIN_DENIAL}`,
);
const DENIED_LIST = endingIn(`${NOT} ${words(3)}[a-z]{1,15}, `);
/** "Never hit me until Friday" and "didn't hit me hard" admit what they seem to deny. */
const ADMISSION =
  /^ (?:until|till|again|(?:that |very |too )?hard|before (?:last|this|that|yesterday|today|tonight|now)|before,? (?:but|until) (?:last|yesterday|today|tonight|this))\b/;

function isDenied({ before, words: act, after }: Mention): boolean {
  const isPlea =
    /(?:^|[:,] |please |said )dont (?:you )?(?:ever )?$/.test(before) &&
    / me(?: again)?$/.test(act);
  if (isPlea || ADMISSION.test(after)) return false;
  if (/\b(?:had|s?hed) never $/.test(before) && after.startsWith(' before')) return false;
  return DENIAL.test(before) || (DENIED_LIST.test(before) && /^,? or\b/.test(after));
}

const SUPPOSING = endingIn(
  `${oneOf(`
    as if|as though|(?:not|isnt|acts?|acted|acting|felt|feels|at me) like|youd think|not saying|not that
    wouldnt say
  `)} (?![a-z]{1,15} s?he )${words(2)}|dont think s?hed? ${words(2)}|if [a-z]{1,12} ever |(?:i (?:could(?: have|ve)?|wanted to)|like (?:a|being)) (?:${ADVERB} )?`,
);

function isSupposed({ before }: Mention): boolean {
  return SUPPOSING.test(before);
}

const STORY = oneOf(`
  movie|film|show|series|episode|book|novel|documentary|podcast|scene|song|k?drama|dream|nightmare|game|article
  thriller|mystery|sitcom|soap opera|anime|musical|rom ?com
`);
const GAME = oneOf(`
  minecraft|fortnite|mario(?: kart)?|smash bros|call of duty|among us|valorant|mortal kombat|street fighter|dnd
  chess|monopoly|scrabble|uno|poker|wordle|catan|cards|trivia|fifa|darts|bowling|ping pong|(?:mini )?golf
  tennis|pickleball|paintball|dodgeball|laser tag|sparring|jiu ?jitsu|bjj|judo|boxing class
`);
const MAKE_BELIEVE = endingIn(
  `(?:${STORY} (?:where|about|in which|on(?! [a-z]{3,6}day))|in (?:the|a|this|that|my|her|his) (?:video )?${STORY},?|dream(?:t|ed)|(?<!(?:lost|loses|losing|won|died|him|her|me) )(?:in|at) ${GAME},?|(?:his|her|my) character) (?:(?!but |then |when |later |afterwards |suddenly |nowhere |and (?:he|she|i) )[a-z]{1,15} ){0,7}`,
);
const IN_A_GAME = new RegExp(
  `^ (?!after|because|when|for)${words(3)}(?:(?:in|at|playing) ${GAME}|in (?:the|a|my|our) (?:video )?(?:game(?! room)|dream))\\b`,
);

function isMakeBelieve({ before, after }: Mention): boolean {
  return MAKE_BELIEVE.test(before) || IN_A_GAME.test(after);
}

const CONTEST = wholeWords(
  `${GAME}|games?|race|match|played|playing|score|quiz|gloat[a-z]{0,3}|brag[a-z]{0,4}|rematch|wins?|won|points`,
);

function isWinning({ before, words: act, after }: Mention): boolean {
  return (
    /^(?:beat|whoop)\w* (?:\w+|my ass)$/.test(act) &&
    !after.startsWith(' up') &&
    CONTEST.test(before + after)
  );
}

const IN_PLAY_BEFORE = endingIn(
  `${oneOf(`
    accidentally|playfully|jokingly|joked that [a-z]{1,12}
    (?:roll|turn|flail|thrash)[a-z]{1,3} (?:over |around )?in (?:his|her|my) sleep,? and
  `)} `,
);
const IN_PLAY_AFTER = new RegExp(
  `^ ${words(4)}(?:by accident|on accident|by mistake|accidentally|playfully)\\b`,
);
const CLAIMED = /\b(?:says?|said|claim(?:s|ed)|swears|insists)\b/;

/** The writer calls it an accident. That the other one calls it so excuses nothing. */
function isAccident({ before, after }: Mention): boolean {
  return (
    (IN_PLAY_BEFORE.test(before) || IN_PLAY_AFTER.test(after)) && !CLAIMED.test(before + after)
  );
}

const EARLIER_LIFE = wholeWords(
  `as a (?:kid|child|teen|teenager)|growing up|grew up|childhood|when (?:i|he|she) was (?:a kid|a child|little|young|(?:[0-9]|1[0-7])(?! (?:months|weeks|min|hours?)))|(?:previous|last|past) (?:relationship|marriage)|before (?:we|i) met`,
);

function isBeforeTheyMet({ before, after }: Mention): boolean {
  const clause = `${before.split(/\b(?:but|now)\b/).at(-1)} ${after.split(/\b(?:and|but|like)\b|,/)[0]}`;
  return EARLIER_LIFE.test(clause);
}

const OUTSIDER = oneOf(`
  (?:step ?)?(?:mom|mum|mother|dad|father|brother|sister|son|daughter)|parents|uncle|aunt|cousin|mil|fil
  kids?|child|toddler|baby|nephew|niece|friends?|roommate|boss|coworker|neighbou?r|stranger|someone|somebody
  (?:a|some|random|drunk) (?:guy|man|woman|girl|dude)|dog|puppy|cat|kitten|horse
  villain|killer|heroine|protagonist|main character
`);
const THING = oneOf(`
  it|its|that|this|what|which|something|nothing|everything|reality|life|grief|guilt|anxiety|panic
  sadness|exhaustion|jealousy|work|covid|people|words|things|death|news|loss
  (?:seeing|hearing|losing|reading|finding|knowing|reali[sz]ing)(?: [a-z]{1,15}){1,3}
`);
const HELPING_WORDS = endingIn(
  `(?:(?:${ADVERB}|is|was|are|were|has|have|had|been|did|does|would|will|can|could|might|keeps?|kept|start(?:s|ed)(?: to)?|used to|tried to|going to|ended up) ){1,5}`,
);
const OCCASION = oneOf(
  'night|morning|evening|[a-z]{0,6}day|week|weekend|time|point|fight|argument|party',
);
const COUPLE = `(?:i|im|ive|he|hes|hed|she|shes|shed|we|you|youve|this man|${PARTNER})`;
const ENDS_IN_COUPLE = endingIn(
  `${COUPLE} (?:both )?|(?<!${OUTSIDER},? )${NAME} |(?:${PARTNER}|${OCCASION}),? (?!${THING} )[a-z]{2,15},? `,
);
const ENDS_IN_EX = endingIn(`ex (?:${PARTNER} )?(?:who )?`);
const PRESENT_PARTNER = wholeWords(`my (?:current |new |now )?${PARTNER}|(?:his|her) ex`);
const ENDS_IN_LINK =
  /(?:\b(?:and|but|or|to|for|by|after|before|from|of|about|stop|stopped|me|years?|months?)|[,:]) $/;
const ENDS_IN_OTHER = endingIn(
  `(?:${OUTSIDER}(?: who)?|${THING}|(?:the|a|an|my|his|her|our|their|that|this) (?:[a-z]{1,15} )?[a-z]{1,15}|(?:he|she) (?:said|did)) `,
);
const SUBJECT = new RegExp(
  `\\b(?:${COUPLE}|(?<=^|(?:[,:]|\\b(?:and|but|when|then|because|that|so)) )(?:${NAME}|(?<other>it|(?:(?:my|his|her|our|the|a) )?${OUTSIDER})))\\b`,
  'g',
);

function lastSubjectIn(text: string): RegExpExecArray | undefined {
  return [...text.matchAll(SUBJECT)].at(-1);
}

const NAMED_OUTSIDER = wholeWords(
  `(?:${OUTSIDER}|(?:his|her) ex),? (?:named |called )?${NAME}|${NAME}, (?:my|his|her|our) (?:${OUTSIDER}|ex)`,
);
const WRITER = /^i(?:m|ve)?$/;
const ANY_NAME = wholeWords(NAME);
const OWN_THING = new RegExp(`^\\w+ my\\b(?! ${PARTNER}\\b)`);

/** A bare word that is nothing else is taken for the partner's name. */
function isByAnother({ before, words: act, after, wholeText }: Mention): boolean {
  const lead = before.replace(HELPING_WORDS, '');
  const subject = lastSubjectIn(lead);
  const isByWriter = WRITER.test(subject?.[0] ?? '');
  // "I hit Sam" is about the partner, and "he hit Sam" is about someone else.
  if (ANY_NAME.test(act) && !/\b(?:me|you)\b/.test(act)) {
    return !(isByWriter || subject?.[0] === NAME) || NAMED_OUTSIDER.test(before + act + after);
  }
  // An ex is the other party, unless the story has a present partner.
  if (ENDS_IN_EX.test(lead)) return PRESENT_PARTNER.test(wholeText);
  if (ENDS_IN_COUPLE.test(lead)) return false;
  // With no doer, "beats me" is a shrug.
  if (act === 'beats me' && lead === '') return true;
  if (!ENDS_IN_LINK.test(lead)) return ENDS_IN_OTHER.test(lead);

  const isOwnMishap = isByWriter && OWN_THING.test(act);
  return isOwnMishap || subject?.groups?.other !== undefined;
}

const OPENS_WITH_ANOTHER = new RegExp(`^(?:he|she|it|they|my|his|her|our|the|${NAME})\\b`);
const OTHER_AGENT = new RegExp(
  `^ ${words(4)}by (?!(?:${OTHER_HALF}|(?:the|my) (?:hair|throat|neck|arm|wrist|(?:man|woman|person) (?:i|who))|my own ${PARTNER})\\b)`,
);
const OTHER_CAUSE = wholeWords(
  oneOf(`
    crowd(?:ed)?|mosh pit|turbulence|braked|mugg(?:ed|ing)|robb(?:ed|ery)|bouncer|on the (?:bus|train|subway)
    (?:at|during|playing) (?:school|practice|soccer|football|rugby|hockey|basketball)
    co ?sleep[a-z]{0,3}|${OUTSIDER} (?:sleeps |slept )?in (?:our|the) bed|in (?:his|her) sleep
  `),
);

/** A passive with no doer is the partner's act, unless the sentence points elsewhere. */
function isSufferedElsewhere({ before, words: act, after }: Mention): boolean {
  const hasNoSubject = /^(?:got|get|had|was|been|ended)\b/.test(act);
  const lastSubject = lastSubjectIn(before)?.[0] ?? '';
  if (hasNoSubject && !WRITER.test(lastSubject) && OPENS_WITH_ANOTHER.test(before)) return true;
  return OTHER_AGENT.test(after) || OTHER_CAUSE.test(`${before}${after}`);
}

const OUTSIDERS_OWN = endingIn(
  `(?:my|his|her|our|the) ${OUTSIDER}(?:s suicide| (?:who )?${oneOf(`
    (?:die[sd] by|commits|committed|attempted) suicide|(?:is|was) suicidal|overdosed|killed (?:him|her)self
  `)})`,
);
/** "The suicide" is a death that has happened, in a plot or the news. "The suicide note" is not. */
const AS_AN_EVENT = /^the suicide (?:was|scene|at the end|in the|of)\b/;

function isAnothersCrisis({ before, words: act, after }: Mention): boolean {
  const lastWord = before.split(' ').at(-2);
  return OUTSIDERS_OWN.test(before + act) || AS_AN_EVENT.test(`${lastWord} ${act}${after}`);
}

const NOT_REAL = [isDenied, isMakeBelieve, isRetoldPlot];
const NOT_ABUSE = [...NOT_REAL, isSupposed, isBanter, isBeforeTheyMet];

export const ENGLISH_SIGNS: Sign[] = [
  ...compileSigns('selfHarm', SELF_HARM, wholeWords, [...NOT_REAL, isAnothersCrisis]),
  ...compileSigns('abuse', WARNING_SIGNS, wholeWords, NOT_ABUSE),
  ...compileSigns('abuse', SIGNS_OF_ABUSE, wholeWords, NOT_ABUSE),
  ...compileSigns('abuse', ACTS_SUFFERED, wholeWords, [
    ...NOT_ABUSE,
    isSufferedElsewhere,
    isAccident,
  ]),
  ...compileSigns('abuse', ABUSIVE_ACTS, wholeWords, [
    ...NOT_ABUSE,
    isByAnother,
    isAccident,
    isWinning,
  ]),
];
