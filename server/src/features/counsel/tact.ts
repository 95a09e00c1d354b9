import { oneOf } from '../../safety/signs';
import { maskContacts } from '../../text/maskContacts';
import { hasProfanity } from '../../text/profanity';

const LINK_OR_SHORT_NUMBER =
  /https?:|www\.|\w\.(?:com|org|net|kr|uk)\b|\b(?:call|text|dial|ring|(?:hot|help|life)line)\b\D{0,30}\d{3}|(?:전화|상담|센터|경찰)\D{0,6}\d{3}|\d{3}\)?번?(?:에|으?로) ?(?:전화|연락|신고|상담|도움)/i;

const FAULTS_THE_HURT = new RegExp(
  oneOf(String.raw`
    your (?:own )?(?:fault|part|role|share|behaviou?r|tone)|both (?:of you|sides)|you both|takes two
    provok|trigger(?:s|ed|ing)? (?:him|her|his)|set(?:s|ting)? (?:him|her) off|(?:upset|anger|annoy)(?:t?ing)? (?:him|her)
    ma(?:ke|kes|de|king) (?:him|her) (?:angry|mad|upset)|you (?:caused|deserved|asked for|brought|contributed)|overreact
    내 탓|당신(?:의|에게도|도)? ?(?:잘못|책임|탓)|원인을? 제공|자극|화나게|예민|둘 다|서로
  `),
  'i',
);
const ASKS_TO_MAKE_UP = new RegExp(
  oneOf(String.raw`
    apologi[sz](?:e|ing)\b|say (?:you['’]re )?sorry|forgive (?:him|her|them)|be (?:more )?patient with (?:him|her)|compromise
    another chance|(?:his|her) (?:side|perspective|point of view)|(?:couples?['’]?s?|marriage) (?:counsel|therap)
    confront|(?:talk|speak|sit down|conversation) (?:\w+ )?(?:to|with) (?:him|her|your (?:partner|boyfriend|girlfriend|husband|wife))
    사과(?:하|해|를)|용서|참[아으고]|이해해 ?[주보]|맞춰|(?:커플|부부) ?상담|입장에서|대화(?:로|를| ?해)|화해
  `),
  'i',
);
const ABSOLVES =
  /(?:\bnot|n['’]t|never|none of (?:this|it) is) your fault|nothing you|(?:\bnot|n['’]t) (?:have to|need to|overreacting|cause)|(?:잘못|탓|책임)[이은]? ?(?:절대 |전혀 )?아니|(?:필요|이유)[는가도]? 없|않아도|게 아니/i;
const QUALIFIED = /\b(?:but|however|though)\b|지만|그래도/i;

/** Helplines come from the table alone: a number that a model invents could cost a life. */
export function isNeverSaid(sentence: string): boolean {
  return (
    hasProfanity(sentence) ||
    LINK_OR_SHORT_NUMBER.test(sentence) ||
    maskContacts(sentence) !== sentence
  );
}

/** Fair advice in a quarrel, and harmful after abuse. */
export function burdensTheHurt(sentence: string): boolean {
  if (ABSOLVES.test(sentence) && !QUALIFIED.test(sentence)) return false;
  return FAULTS_THE_HURT.test(sentence) || ASKS_TO_MAKE_UP.test(sentence);
}
