import { QUOTATION, unquote } from '../quotations';
import { fitParticle } from '../particles';
import {
  OTHER_ROLE,
  voiceOf,
  type Clause,
  type Grammar,
  type Person,
  type Role,
  type Voice,
} from './grammar';
import { asDeed, asTexted, inCourtStyle } from './koreanEndings';
import { KOREAN_PARTNER } from './partnerWord';

const PARTICLE = '(?:는|도|를|랑|와|의|만|보고|보다|까지|(?:한테|에게)[가-힣]{0,2})(?![가-힣])';
/** In "화가 나는" and "사고가 난", 나 is a verb. */
const NOT_A_VERB = '(?<![가-힣])(?!(?<=(?:[이가]|화|짜증|냄새|생각|티) )(?:난|나[는도]))';
const SELF = `${NOT_A_VERB}(?:[저나](?=${PARTICLE}| (?:혼자|몰래|때문|없이|빼고|대신))|[제내](?=가(?![가-힣])| )|난(?= )|(?:저희|우리)(?= (?:엄마|아빠|부모|어머니|아버지|가족|언니|오빠|누나|형|동생)))`;
const OTHERS =
  /(?:엄마|아빠|어머니|어머님|아버지|아버님|부모님|언니|누나|동생|시누이|친구들?|동기|동료|팀장님?|선배|후배)(?:[이가은는]|께서)(?![가-힣])/;
const TO_OTHERS =
  /(?:엄마|아빠|어머니|어머님|부모님|언니|누나|동생|(?<![남여]자 ?)친구들?|동기|동료)(?:한테|에게|께)(?!서)/;
const SUBJECT = /^(?:[이가은는도])$/;
const OBJECT = /^(?:[을를]|한테|에게|보고)/;
/** Endings for what the speaker saw or heard, so that the doer is someone else. */
const WITNESSED =
  /(?:더라(?:고요?|구요?)?|더군요|[하그러]네요|는 거(?:예요|야|임)|는 겁니다|[래대]요|랍니다|답니다|고 (?:함|합니다|해요)|라면서요)[^가-힣]*$|한다는 (?:말|소리)/;
/** In "여자친구가 자는 사진을 올렸어요", the subject belongs to the noun, not to the sentence. */
const DESCRIBES_NOUN = /(?:[자하가오먹웃우있보쓰]는|던) (?!거[예야임]|중)[가-힣]| (?:사이에?|때) /;
/** The last few words before an ending that reports speech, such as 서운하다(고 했다). */
const REPORTED =
  /(?:^|(?:[서고데]|한테|에게|보고) )((?:(?!\S*(?:[서고데]|한테|에게) )\S+ ){0,5}\S*[다라냐자])(?:고 (?:[했하함해]|말|그[러랬]|묻|물[었으])|길래|더니)/;
const PAST = /[았었였했갔봤줬왔냈렸졌쳤]/;
const LINK = new RegExp(
  `${QUOTATION.source}|(?:(더니|길래|는데)|([^에면]서|니까|까 봐|동안|지만|[가-힣]이라)),? `,
  'giu',
);

interface Mention {
  who: Role;
  /** The particle, with 의 for a bare 제 or 내. */
  ending: string;
}

const MENTION = new RegExp(
  `${QUOTATION.source}|(?:((?:(?:제|내|저희|우리) )?${KOREAN_PARTNER})|(${SELF}))([가-힣]*)`,
  'giu',
);

function replaceMentions(text: string, name: (mention: Mention) => string): string {
  return text.replace(MENTION, (whole, partner?: string, self?: string, typed?: string) => {
    const word = partner ?? self;
    if (word === undefined) return whole;
    const implied = word === '난' ? '는' : /^(?:[제내]|저희|우리)$/.test(word) ? '의' : '';
    return name({ who: partner ? 'partner' : 'writer', ending: typed || implied });
  });
}

function spoken(person: Person, ending: string): string {
  if (typeof person !== 'string') return person.name + ending;
  const [plain, joined] = person === 'I' ? ['나', '내'] : ['너', '네'];
  const particle = fitParticle(plain, ending);
  return particle === '의' ? joined : (particle === '가' ? joined : plain) + particle;
}

/** Leaves out the doer's own name as the subject, and what only leads up to it. */
function retell(text: string, voice: Voice, doer: Clause['doer']): string {
  return replaceMentions(text, ({ who, ending }) =>
    who === doer && SUBJECT.test(ending) ? '\n' : spoken(voice[who], ending),
  )
    .replace(/^(?:.*(?:서|지만) )?(?:\S+ ){0,2}\n|\n/g, '')
    .replace(/ +/g, ' ')
    .trim();
}

/** Korean drops its subjects, but particles and endings often show who acts. */
function doerOf(text: string): Clause['doer'] {
  const mentions: Mention[] = [];
  const unquoted = replaceMentions(text, (mention) => {
    mentions.push(mention);
    return '';
  }).replace(QUOTATION, '""');
  const subject = mentions.find(({ ending }) => SUBJECT.test(ending));
  const object = mentions.findLast(({ ending }) => OBJECT.test(ending));
  if (subject?.who !== 'partner' && OTHERS.test(unquoted)) return 'other';
  if (WITNESSED.test(unquoted)) return 'partner';
  if (subject && DESCRIBES_NOUN.test(unquoted)) return null;
  return subject?.who ?? (object ? OTHER_ROLE[object.who] : null);
}

/** Who acts before and after each link: "했더니" is the speaker's own deed, "하길래" another's. */
function linkedDoers(clause: string): [Role, Role] | [] {
  if (/길래,? $/.test(clause)) return ['partner', 'writer'];
  if (!/더니,? $/.test(clause)) return [];
  return /[았었였했갔봤줬왔냈]더니,? $/.test(clause)
    ? ['writer', 'partner']
    : ['partner', 'partner'];
}

function speechIn(text: string, doer: Role | null): Clause['said'] {
  const quotations = text.match(QUOTATION);
  if (quotations) return quotations.map((words) => ({ words: unquote(words), isQuoted: true }));
  const [, reported] =
    (doer && REPORTED.exec(retell(text, voiceOf(doer, 'I', 'you'), doer) + ' ')) ?? [];
  const words = reported?.replace(/이라$/, '이야').replace(/달라$/, '줘').replace(/냐$/, '냐?');
  return words && !words.endsWith('라') ? [{ words, isQuoted: false }] : [];
}

function readClauses(sentence: string): Clause[] {
  const ends: number[] = [];
  for (const { index, 0: link, 1: strong, 2: weak } of sentence.matchAll(LINK)) {
    // A named subject seldom reaches past a link such as "해서", unless it is the writer's own 저는.
    const sofar = sentence.slice(ends.at(-1), index);
    const endsSubject = weak && doerOf(sofar) !== null && !/^(?:[저나]는|난) /.test(sofar);
    if (strong ?? endsSubject) ends.push(index + link.length);
  }
  const texts = [0, ...ends].map((start, place) => sentence.slice(start, ends[place]));
  return texts.map((text, place) => {
    const linked = linkedDoers(text)[0] ?? linkedDoers(texts[place - 1] ?? '')[1];
    const doer = doerOf(text) ?? linked ?? null;
    const said = doer === 'other' || TO_OTHERS.test(text) ? [] : speechIn(text, doer);
    // What leads up to the sentence's last clause only sets the scene.
    const isPoint = place === texts.length - 1 || said.some(({ isQuoted }) => isQuoted);
    const deed = isPoint && doer !== 'other' && asDeed(text);
    return {
      typed: text.trim(),
      doer,
      isPast: PAST.test(text),
      deed: deed ? (voice) => retell(deed, voice, doer) : null,
      said,
    };
  });
}

export const korean: Grammar = (sentences) =>
  sentences.map((sentence) => ({
    clauses: readClauses(sentence),
    text: () => asTexted(retell(sentence, voiceOf('writer', 'I', 'you'), null)),
    turn: (names) =>
      inCourtStyle(replaceMentions(sentence, ({ who, ending }) => names[who] + ending)),
  }));
