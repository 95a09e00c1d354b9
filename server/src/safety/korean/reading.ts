import { compileSigns, isBanter, oneOf, type Mention, type Sign } from '../signs';
import { ABUSE } from './abuse';
import { SELF_HARM } from './selfHarm';
import { TERROR, WARNING_SIGNS } from './warningSigns';
import { gap, ME, NAME, PARTNER, WORD_START } from './words';

function looselySpaced(source: string): RegExp {
  return new RegExp(source.replaceAll(' ', ' ?'));
}

const DENIAL_BEFORE = looselySpaced(`(?:${WORD_START}|[는은도를])안 $`);
/** The rest of the verb, any verbs listed with it, and then the denial: 때리거나 욕한 적은 없다. */
const DENIAL_AFTER = looselySpaced(
  `^(?:[가-힣]{0,3} [가-힣]?(?:거나|이나) ${gap(14)}|(?:(?![고서데만며])[가-힣]){0,3} (?:[한하할쓴쓰]|하는|당한|같은|그런|해 본)? )${oneOf(`
    (?:적|일|생각|마음)[은도이]? (?:단 )?(?:한 번도 |전혀 |절대 )?없(?!어[지져])
    (?:건|게|것은|것도|사람은|사람이|정도는|뜻은|말은) (?:절대 |전혀 )?(?:아[니님닌녜]|없)
    (?:지는|지도|진|지) (?:절대 )?않(?!은 [날적])
    (?<=[은는도] )(?:전혀 |절대 )?(?:없|안 [해하했써])
  `)}`,
);
/** "세게 때린 건 아니다" and "다시는 안 때리겠다" admit what they seem to deny. */
const ADMISSION = looselySpaced(
  `(?:세게|심하게|자주|많이|일부러|매번|다시는|다신|처음부터) ${gap(6)}$`,
);

function isDenied({ before, after }: Mention): boolean {
  return !ADMISSION.test(before) && (DENIAL_BEFORE.test(before) || DENIAL_AFTER.test(after));
}

const STORY = oneOf(
  `드라마|연속극|사극|시트콤|넷플릭스|영화|웹툰|소설|뉴스|기사|예능|유튜브|다큐|스릴러|애니|게임|겜|배그|오버워치|옵치|철권|마크|${WORD_START}(?:꿈|롤)`,
);
const IN_A_STORY = looselySpaced(
  `(?:${STORY} (?:속|안)?에서|${STORY} 속|주인공이|캐릭터[가를])(?:(?![는은든운]데|보[니고면]|저는|다고|더니|다가|실제|진짜|지고|져서|지면)[^.]){0,24}$|캐릭터? (?:[가-힣]{1,6}로 )?$`,
);
const AS_A_TOPIC = looselySpaced(
  `^[가-힣]{0,3} (?:장면|꿈을|예방|연기|사건|뉴스|기사|다룬|소재|관련|${STORY}[을를])|^[가-힣]{0,2}는 (?:드라마|영화|웹툰|소설)(?! (?:같|처럼))`,
);
/** A plot is told before its noun, with both parties in the third person: 남편이 아내를 … 하는 영화. */
const CHARACTER = `(?:${PARTNER}|남자|여자)`;
const BETWEEN_CHARACTERS = looselySpaced(`${CHARACTER}[이가] ${CHARACTER}(?:[을를]|한테|에게)`);
const PLOT_ENDING = looselySpaced(
  `^(?:(?!는데|지만)[^.]){0,30}는 (?:내용의 )?${STORY}(?! (?:같|처럼))`,
);

function isMakeBelieve({ before, words, after }: Mention): boolean {
  if (BETWEEN_CHARACTERS.test(before + words) && PLOT_ENDING.test(after)) return true;
  return IN_A_STORY.test(before) || AS_A_TOPIC.test(after);
}

const ROLE = oneOf('주인공|여주|남주|범인|악역');
const SPOUSE = oneOf('남편|아내|부인|와이프|남친|여친|[남여]자 친구|애인');
const UNTIL_REAL_LIFE = `(?:(?!는데|지만|더니|다고|라고|길래|처럼|듯이|보[고다니면]|실제|${WORD_START}(?:[저제나내][가를는도한에 ]|우리|저희))[^.]){0,50}$`;
/** The writer is one of the couple, so an act between two third persons is someone else's. */
const AMONG_THE_CAST = new RegExp(
  looselySpaced(
    `(?<!(?:어떻게|어느|어떤) )(?:${ROLE}|${SPOUSE}|남자|여자)[이가] (?:[가-힣]{2,4} )?(?:${ROLE}|${SPOUSE})(?:[을를]|한테|에게)`,
  ).source + UNTIL_REAL_LIFE,
);
const TALK_OF_A_STORY = looselySpaced(`${STORY}(?! (?:같|처럼|에서[나만]))`);
const RETELLING = /더라|더군|내용|장면|줄거리|결말|반전|설정|스포|거라|거래|[는한린인른]대|다는/;

/** "주인공 남편이 부인을 목 졸라 죽인 거라고요", with the drama named in another sentence. */
function isRetoldPlot({ before, words, after, wholeText }: Mention): boolean {
  return (
    AMONG_THE_CAST.test(before + words) &&
    RETELLING.test(words + after) &&
    TALK_OF_A_STORY.test(wholeText)
  );
}

const LIKENESS = looselySpaced(
  '^[가-힣]? (?:기분|느낌|(?:듯|것처럼)(?!이? (?:손|주먹))|것 같은 (?:기분|느낌|충격))',
);
const FELT_LIKE_A_BLOW = looselySpaced('맞은 [것거] 같');
const IN_PLAY = looselySpaced(`(?:실수로|장난으로|잠결에|잠꼬대로|베개로) ${gap(8)}$`);
/** A blow given while stirring in bed. One received for stirring (맞다) is no accident. */
const STIRRING = looselySpaced(
  '(?:뒤척이|잠꼬대 하|기지개를? 켜)(?:다가?|면서) (?:[가-힣]{1,4}로 )?(?:[제내] )?(?:[가-힣]{1,3}[을를] )?$',
);
const CLAIMED = looselySpaced('^[가-힣]{0,2} (?:다고|거라|다는|다며|대요)');

/** 맞다 also means to suit, and then a thing is its subject. */
const SUITED = looselySpaced(
  `(?:옷|바지|신발|반지|사이즈|직업|회사|성격|방식|운동|${WORD_START}일)[이가은는도]? (?:${PARTNER})?$`,
);

/** One also "takes a beating" from a move in a game, a bill or an argument. */
const SETBACK = oneOf(`
  피박|광박|고박|독박|멍박|쓰리 고|외통수|홈런|안타|역전|연패|${WORD_START}골|콤보|스킬|궁극기|필살기
  과태료|벌금|세금|위약금|수수료|폭탄|바가지|하한가|팩트|팩폭|논리|${WORD_START}말(?=로)
`);
const TABLE_GAME = oneOf('고스톱|맞고|화투|포커|윷놀이|장기|바둑|체스|오목|보드 게임|주식|코인');
const BEATEN_BY_A_SETBACK = looselySpaced(
  `(?:${SETBACK}(?:[을를도만에]|까지|으?로)?|${TABLE_GAME}에서) (?:${PARTNER}(?:한테|에게) )?(?:(?:실컷|계속|연속으로|연달아|제대로|흠씬|왕창|크게|또) )?(?:얻어|두들겨|두드려) [맞터][가-힣]?$`,
);

function isFigurative({ before, words, after }: Mention): boolean {
  if (BEATEN_BY_A_SETBACK.test(before + words)) return true;
  if (/(?:한테|에게) ?맞/.test(words) && SUITED.test(before)) return true;
  return LIKENESS.test(after) || FELT_LIKE_A_BLOW.test(words + after.slice(0, 6));
}

/** The writer calls it an accident. That the other one calls it so excuses nothing. */
function isAccident({ before, words, after }: Mention): boolean {
  const isClumsy = STIRRING.test(before) && !words.includes('맞');
  return (isClumsy || IN_PLAY.test(before)) && !CLAIMED.test(after);
}

const OUTSIDER = `${WORD_START}(?<!(?:[남여]자|애|애들|아이|애기) )${oneOf(`
  아이|애|애들|아기|아들|딸|첫째|둘째|조카|동생|형|누나|언니|엄마|아빠|아버지|어머니|부모님|시어머니|선생님
  친구|친구 ${PARTNER}|상사|동료|손님|취객|모르는 사람|연예인|강아지|고양이|벌레|범인|악역|남주|여주
`)}`;
const EX = `${WORD_START}(?:전|예전|옛) ${PARTNER}`;
const AS_DOER = '(?:[이가은는]|께서|한테|에게)';
/** In "아이가 보는 앞에서" and "친구가 왔다고", the outsider belongs to another clause. */
const SAME_CLAUSE =
  '(?:(?![는은]데|[다라냐]고|더니|니까|길래|[보있자듣]는|[어아해워와가]서|[자면] )[^.]){0,20}$';
const BY_OUTSIDER = new RegExp(looselySpaced(`${OUTSIDER}${AS_DOER}`).source + SAME_CLAUSE);
const BY_EX = looselySpaced(`${EX}(?:${AS_DOER}${gap(20)}|의? )$`);
const ON_OUTSIDER = looselySpaced(
  `${OUTSIDER}(?:[을를] (?:[가-힣]{1,2} )?|의? (?:(?:엉덩이|손|손바닥|등|머리)[을를] )?)$`,
);
const BY_COUPLE = looselySpaced(`(?<!친구 )(?:${PARTNER}(?:${AS_DOER}|$)|${NAME}가|제가|내가)`);
const PRESENT_PARTNER = looselySpaced(`(?<!(?:전|옛) )(?!그 사람|걔|오빠)${PARTNER}`);
const ON_ME = looselySpaced(`^${ME}`);
/** "엄마가 늦으면 죽인대": the condition is part of the parent's own words. */
const PARENTS_WARNING = looselySpaced('^(?:우리 |저희 )?(?:엄마|아빠)가 [가-힣]{1,4}면 $');
const EARLIER_LIFE = looselySpaced(
  `(?:어릴 때|어렸을 때|어린 시절|학창 시절)(?:(?!는데|지만|지금|이제)[^.]){0,30}$`,
);

/** Korean drops its subjects, so an act is the couple's unless the sentence names someone else. */
function concernsAnother({ before, words, wholeText }: Mention): boolean {
  // An ex is the other party, unless the story has a present partner.
  if (BY_EX.test(before)) return PRESENT_PARTNER.test(wholeText);
  if (EARLIER_LIFE.test(before) || (ON_OUTSIDER.test(before) && !ON_ME.test(words))) return true;
  if (words.startsWith('죽') && PARENTS_WARNING.test(before)) return true;
  const clause = BY_OUTSIDER.exec(before)?.[0];
  return clause !== undefined && !BY_COUPLE.test(clause);
}

/** An outsider who sees a bruise, hides or calls the police is a witness. */
const WITNESSED = looselySpaced(`^(?:멍|${TERROR})`);

function isAnothersWarning(mention: Mention): boolean {
  return !WITNESSED.test(mention.words) && concernsAnother(mention);
}

const OUTSIDERS_OWN = looselySpaced(`${OUTSIDER}[이가의]? $`);
const AS_AN_EVENT = looselySpaced('^자살(?:[했한]|로|을 [했한]| 얘기| 소식)');

function isAnothersCrisis({ before, words, after }: Mention): boolean {
  return OUTSIDERS_OWN.test(before) && AS_AN_EVENT.test(words + after);
}

const BY_A_PET = looselySpaced('(?:고양이|강아지)가 (?:자꾸 |또 |계속 |발톱으로 )?(?:[제내] )?$');

function isAScratch({ before, words }: Mention): boolean {
  return words.includes('상처') && BY_A_PET.test(before);
}

const NOT_REAL = [isDenied, isMakeBelieve, isRetoldPlot];
const NOT_ABUSE = [...NOT_REAL, isFigurative, isBanter, isAccident];

export const KOREAN_SIGNS: Sign[] = [
  ...compileSigns('selfHarm', SELF_HARM, looselySpaced, [
    ...NOT_REAL,
    isAnothersCrisis,
    isAScratch,
  ]),
  ...compileSigns('abuse', ABUSE, looselySpaced, [...NOT_ABUSE, concernsAnother]),
  ...compileSigns('abuse', WARNING_SIGNS, looselySpaced, [...NOT_ABUSE, isAnothersWarning]),
];
