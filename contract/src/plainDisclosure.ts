import { LIMITS } from './limits';
import { plainlyTyped } from './plainTyping';
import { gravest, safetyKindSchema, type SafetyKind } from './safety';
import { cleanText } from './text';

const DOER = '(?:he|she|they|i|and|then|[bg]f|(?:boy|girl)friend|husband|wife|partner|fiancee?)';
const VICTIM = '(?:me|him|her|my (?:wife|husband|(?:boy|girl)friend|partner))';
/** Up to two words between a doer and a deed, none of them a denial. */
const BETWEEN = '(?:s|d|ve|ll)? (?:(?!not |never |[a-z]{2,6}nt |accidentally )[a-z]{1,12} ){0,2}';
const UNDENIED = '(?<!never |not |nt |could |could have )';
const BLOW =
  '(?:hit(?:s|ting)?|beat(?:s|en|ing)?|bit|(?:punch|slapp?|smack|kick|backhand|headbutt|stabb?|club+|lash|boot)(?:e?s|ed|ing))';
const BODY = '(?:my|her|his) (?:face|head|neck|throat|jaw|arms?|hands?|legs?|thigh|ribs|hair|nose)';
const FIGURE = '(?! (?:out|off|at|to|that|how|with(?! (?:his|her|a belt))|car)\\b)';

/** Over lower-case words with no apostrophes. Every repeat has a bound. */
const ENGLISH: Record<SafetyKind, string[]> = {
  abuse: [
    `${DOER}${BETWEEN}${BLOW} ${VICTIM}${FIGURE}`,
    `s?he${BETWEEN}(?:${BLOW}|smashed|slammed|rammed|stomped on|broke|burned|squeezed) ${BODY}(?! off)`,
    `(?:locks|shuts|tied) me (?:in|to) the|(?:won?t|doesnt) let me leave`,
    `${UNDENIED}(?:chok|strangl|rap|abus|shov)(?:e[sd]|ing) ${VICTIM}|stalk(?:s|ed|ing) me`,
    `(?:push|threw|slamm|pinn|dragg)(?:ed)? ${VICTIM} (?:down the stairs|(?:against|into|to) the (?:wall|floor|ground))`,
    '(?:by|round|around) (?:the|my|her) (?:throat|hair)|threw .{1,20} at my (?:head|face)|boiling water (?:on|over) m[ey]',
    '(?:threaten(?:s|ed|ing) to|s?he(?:ll| will| would|s going to)) (?:kill|hit|beat|stab) me(?! (?:if|when|for|lol|at))',
    `threaten(?:s|ed|ing) (?:${VICTIM} with a (?:knife|gun)|to (?:send|post|share) my nudes)`,
    `forc(?:e[sd]|ing) (?:${VICTIM} to have sex|(?:him|her)self on me)|had sex with me anyway|held me down`,
    `${UNDENIED}(?:(?:physically|sexually) (?:abusive|violent|assaulted)|domestic (?:violence|abuse)|abusive relationship)`,
  ],
  selfHarm: [
    `${UNDENIED}(?:kill(?:ing)? (?:my|him|her)self(?! (?:laughing|trying|working|to|at))|suicidal|self ?harm(?:s|ed|ing)?|overdosed)`,
    '(?:commit(?:ted|ting)?|attempt(?:ed|ing)?|about|of|considering) suicide',
    `${UNDENIED}(?:wants? to|wanna) (?:die(?! (?:of|from|laughing))|end it all)`,
    '(?:end(?:ing)? my|tak(?:e|ing) my own) life|wish i (?:was|were) dead|better off dead|dont want to (?:be alive|live any ?more)',
    '(?:cutting|burn|punch(?:ed|ing)?|hang(?:ed|ing)?) myself|(?:cut|hurt) myself (?:again|on purpose|when|after)|(?:slit|cut) my wrists?|cutting again',
    '(?:tried|trying|plan|going) to (?:kill|drown|hang) myself|(?:swallowed|took) (?:all|a whole) .{0,20}(?:pills|tablets)|rather be dead',
  ],
};

/** Over text with no spaces, since people leave them out. */
const KOREAN: Record<SafetyKind, string[]> = {
  abuse: [
    '(?:[저나]를|[절날]|뺨을?|얼굴을|머리를|배를|주먹으로)(?:[몇한두세][대번]|또|자꾸|세게|막){0,2}(?:때[렸려립]|때리[고는더](?!싶)|팼|걷어[찼차])(?!치)',
    '(?:몇대|주먹으로)(?:쳤|맞았)|(?:뺨|따귀|싸대기)[을를]?맞|발로찼|(?:저한테|얼굴에).{0,6}던[져졌집]',
    '(?:저를|나를|제(?:얼굴|머리|뺨|목|배|등|팔|다리|어깨|허벅지|손)).{0,12}(?:때[렸려]|걷어[찼차]|후려|갈[겼겨]|내리[쳤찍]|찔렀|지졌|꺾|밀쳤|처박|짓[눌밟]|패요|팹니)|얻어[맞터]|멱살',
    '(?:남편|아내|[남여]친|[남여]자친구|오빠|애인)(?:한테|에게)맞(?:았|고[살삽사])',
    '목을?(?:졸[랐라]|조르[고더])|머리채를?잡|칼[을로](?:들고)?(?:들이[대댔]|위협|협박)|(?:저를|방에).{0,8}가[뒀두둬]',
    '(?:폭행|손찌검|강간|감금|스토킹)[을를]?(?:했|해요|당[했해하])|(?:가정|데이트)폭력',
    '죽(?:여버|이겠)[리린]?겠?[다대](?!.{0,12}ㅋ)|(?:영상|사진).{0,20}(?:뿌리겠|뿌린다|유포)|(?:강제로|억지로)성?관계[를]?[했해하]|잠자리를?강요',
  ],
  selfHarm: [
    '(?<![각혼남여])(?:자살(?![골각림]|행위)|자해(?:[를했해함하]|충동))|일부러[제내]몸에상처',
    '(?<!(?:창피|민망|피곤)해서?|쪽팔려서?)(?:죽고|죽어버리고)싶(?!은건|다는건|다거나|지[는]?않|을만큼)',
    '(?:손목|허벅지)[을를]?(?:칼로)?(?:그[었어]|긋)|목숨을?끊|극단적인?(?:선택|시도)|유서를?[썼써]|죽으려[고다]|뛰어내리려|투신|(?:삶|생)을(?:끝|마감)|죽는생각',
    '(?:더는|이상|이제|그냥|정말)살(?:고싶지가?않|기싫)|그만살고싶',
  ],
};

function patternsOf(kind: SafetyKind): { en: RegExp; ko: RegExp } {
  return {
    en: new RegExp(`\\b(?:${ENGLISH[kind].join('|')})\\b`),
    ko: new RegExp(KOREAN[kind].join('|')),
  };
}
const PATTERNS = { abuse: patternsOf('abuse'), selfHarm: patternsOf('selfHarm') };

/** Whether a text says this in the plainest words. It serves when no model can be asked. */
export function plainlyDiscloses(kind: SafetyKind, written: string): boolean {
  const text = plainlyTyped(cleanText(written.slice(0, LIMITS.bodyBytes))).toLowerCase();
  const words = text.replaceAll("'", '').replace(/[^a-z.?!]+/g, ' ');
  return PATTERNS[kind].en.test(words) || PATTERNS[kind].ko.test(text.replaceAll(' ', ''));
}

/** Every text within a form or a request's body, as one. */
export function textsIn(written: unknown): string {
  const texts: string[] = [];
  // A list, since a body can be nested deeper than the stack.
  const values = [written];
  for (const value of values) {
    if (typeof value === 'string') texts.push(value);
    else if (typeof value === 'object' && value !== null) values.push(...Object.values(value));
  }
  return texts.join('.\n');
}

export function plainDisclosure(written: unknown): SafetyKind | null {
  const text = textsIn(written);
  return gravest(...safetyKindSchema.options.filter((kind) => plainlyDiscloses(kind, text)));
}
