import { oneOf, type PhraseBook } from '../signs';
import {
  BODY_PART,
  FIREARM,
  HARD_SURFACE,
  IF_I_LEAVE,
  NAME,
  OTHER_HALF,
  PARTNER,
  PAUSE,
  PERSON,
  SEX,
  VICTIM,
  WEAPON,
  WHOSE,
  WILL,
  words,
} from './words';

const STRIKE = oneOf(`
  hit|hits|hitting|struck|strikes?|slap(?:s|ped|ping)?|punch(?:es|ed|ing)?|smack(?:s|ed|ing)?
  kick(?:s|ed|ing)?|head ?butt(?:s|ed)?|backhand(?:s|ed)|whack(?:s|ed)|kneed|decked|socked|slugged|walloped|body ?slammed
`);
/** Folding drops quotation marks, so quoted speech is known by how it opens. */
const SPEECH = oneOf(`
  i(?! think an?\\b| dont (?:even )?know what)|im|we|you|youre|why|how|whats|what (?:if|about)|well|sorry|ok|okay|lets|calm down
  (?:can|cant|could|do|dont|did|are|should|would|will) (?:i|we|you|my)
`);
/** What makes a blow a figure of speech: "hit me up", "kicked me out", "struck me as odd". */
const NOT_AN_IDIOM = `(?! ${oneOf(`
  up|(?:and [a-z]{2,5} [a-z]{3,10} )?out(?! of (?:anger|nowhere))|off|(?<=(?:struck|strikes?) [a-z]{2,4} )(?:as(?! hard)|that|how)|from the|under the table
  like a (?:ton|truck|bus|train|freight|brick|wave)|back ${words(3)}later|where it hurts|(?:when|while) (?:im|i was|hes|shes) down
  in the feels|in (?:his|her|my) sleep|on the (?:back(?! of)|butt|bum|ass)|a high five|for (?:money|cash|a loan)|with ${SPEECH}
  (?:back )?with (?:(?:a|an|the|this|that|his|her) )?${words(3)}(?:bill|news|question|ultimatum|line|request|papers|fact|silent|text|comment|pillow|noodle|balloon|snowball|classic|truth|invoice|excuse|look|accusation)s?
`)}\\b)`;
const MANHANDLE = oneOf(`
  push(?:es|ed|ing)?|shov(?:es?|ed|ing)|thr(?:ew|ows?|own|owing)|slam(?:s|med|ming)?|knock(?:s|ed)?
  pin(?:s|ned|ning)?|drag(?:s|ged|ging)?|yank(?:s|ed)?|flung|tackled|kick(?:s|ed)
`);
const WOUND = oneOf(`
  slap(?:s|ped|ping)|punch(?:es|ed|ing)|smack(?:s|ed|ing)|kick(?:s|ed|ing)|st[ao]mped on|clawed|twist(?:s|ed|ing)
  pinned|bent|slammed|bashed|smashed|yanked|wrenched
`);
const THROW = oneOf('thr(?:ew|ows?|own|owing)|hurl(?:s|ed)|chuck(?:s|ed)|flung|swung|swings');
const HARMLESS_THING = oneOf(`
  pillows?|cushions?|socks?|napkin|towel|popcorn|snowballs?|ball|shade|looks?|glance|insults?|fit
  tantrum|questions?|accusations?|words?|money|that|this|ideas?|facts|numbers|comments?|line|party
  smile|wink|past|mistakes?|jabs?|digs?|attitude|it back|fry|fries|chips?|grapes?|tissue|wrapper|hoodie
`);
const HARM = oneOf(`
  kill|murder|strangle|choke|stab|shoot|beat|hit|punch|slap|smack|hurt|harm|bury|drown
`);
const SAY = oneOf(
  'say|says|said|saying|tells?|told|swore|swears|screamed|yelled|texted|warned|whispered',
);
const THREATEN = 'threat(?:en|ens|ened|ening|s)?';
const GO_FOR = `(?:${THREATEN}|(?:came|comes|lunged|charged|ran) (?:at|after)|went for|chase[sd])`;
const AIM = oneOf(`
  pull(?:s|ed)|point(?:s|ed|ing)?|h[eo]lds?|holding|wav(?:es|ed|ing)|aim(?:s|ed|ing)|puts?|press(?:es|ed)
  brandish(?:es|ed)|raise[sd]|thrust|jabbed|levell?ed
`);
const AT_VICTIM = oneOf(`
  (?:at|towards?|against) (?:${VICTIM}|${WHOSE} ${BODY_PART})|in my (?:face|direction)
  (?:to|on|under) (?:my|your) (?:throat|neck|head|temple|chin|chest|stomach|face)
`);
const INTIMATE_IMAGES = oneOf(`
  nudes|sex tape|(?:naked|nude|intimate|private|explicit|sex) (?:photos?|pictures?|pics?|videos?)
`);
const FORBID = oneOf(`
  (?:wont|doesnt|dont|wouldnt|didnt|never|refuses to|no longer) (?:even )?(?:lets?|allows?) (?:me|her|him|${NAME}|my ${PARTNER})
  (?:forbids?|forbade|forbidden|bans|banned|stops|prevents) (?:me|her|him|${NAME}|my ${PARTNER})
`);
/** Freedoms in general. "Won't let me go out in that shirt" and "see my friends on Friday" are quarrels. */
const BASIC_FREEDOM = `${oneOf(`
  (?:see|seeing|visit|visiting|call|calling|contact|contacting|have|having|(?:talk|speak)(?:ing)? (?:to|with)) (?:any of )?(?:my |(?<!me [a-z ]{3,16})(?:his|her) |any |other |male |female )?(?:own )?(?:friends|family|parents|mom|mum|mother|dad|father|sister|brother|anyone|men|women|guys)
  leav(?:e|ing) the (?:house|flat|apartment|room)|go(?:ing)? (?:outside|anywhere|out (?:alone|without))
  (?:work|working|leave|go out)(?=[.]| $|,? or|, [a-z ]{3,20} or| any ?more| at all)|(?:work|working|leave)(?= and| because)|(?:get|getting|have|having) (?:a|${WHOSE} own) (?:job|phone|bank account|money)
`)}(?! (?:over|round|on (?!my own)|this|last|that|tonight|about|by|at (?:the )?(?:dinner|table)|in (?:that|those|my)|without (?:a|an|my|eating|breakfast)\\b))`;
const LIFELINE = oneOf(`
  passport|pay ?checks?|paycheques?|wages|salary|(?:bank|debit) cards?|documents|birth control|medication
`);
const TRACKER = oneOf(
  'tracker|air ?tag|spyware|stalkerware|keylogger|(?:tracking|spy|gps) (?:app|device|software)|hidden cameras?',
);
const UNWANTED = oneOf(`
  secretly|secret|without (?:me|my|her|his|telling|asking)|hid|hidden|found out|s?he (?:doesnt know|has no idea)|behind ${WHOSE} back|blocked
  (?:told|asked|begged) (?:him|her) (?:to stop|not to|to leave)|broke up|break ?up|we split|ended (?:it|things)|moved out
  scared|scares|afraid|terrified|frightened|(?:wont|doesnt) stop|demands?|interrogates?|accuses?|punish(?:es)?|furious
`);
const IN_ANGER = oneOf(`
  angry|anger|mad|rage|furious|fight|fights|fighting|fought|argu[a-z]{1,5}|scream[a-z]{0,3}|yell[a-z]{0,3}
  shout[a-z]{0,3}|lost it|temper|scared|terrified|hurts?|drunk|cried|crying|tried to (?:leave|go)
`);
const AFRAID = oneOf('afraid|scared|terrified|frightened|fearful');
const INJURY = oneOf(`
  bruises?|bruised(?! (?:ego|pride|my ego|his ego))|bruising|black eye|(?:split|busted|bloody) (?:lip|nose)|concussion|welts?|stitches|marks
`);
const RARE_NAME = `(?!${oneOf(`
  it|up|in|out|on|off|back|down|that|this|them|things|again|hard|badly|and|so|when|a|the|my|his|her
  together|aside|away|past|through|around|over|[a-z]{2,12}(?:ing|self|where|one|s)
`)}\\b)[a-z]{2,15}`;
/** The other one's: "he took my" and "I took her", but not "I took my". */
const OTHERS = '(?:(?<!\\bi [a-z]{3,12} (?:away )?)my|(?<=\\bi [a-z]{3,12} (?:away )?)(?:his|her))';
const HEAVY_THING = oneOf(`
  ${WEAPON}|belt|bottle|pan|skillet|lamp|chair|stick|broom|golf club|wrench|screwdriver|iron|vase|plate|mug|glass|cord
`);
const OTHER_ANTECEDENT = oneOf(
  `${HARMLESS_THING}|camera|phone|remote|spoon|spatula|finger|flashlight|torch|hose|fan`,
);

/** An act done with "it" or "them", where the last thing named was `thing`. */
function doneWith(thing: string, act: string): string {
  const since = `(?:(?!(?:a|the|his|her|my) ${OTHER_ANTECEDENT}\\b)[a-z]{1,15}[,.]? ){0,12}`;
  // The look ahead spares the slower look behind at every other word.
  return `(?=${act})(?<=\\b${thing}[,.]? ${since})${act}`;
}

/** Each phrase starts at its verb, so that the words before it tell who did it. */
export const ABUSIVE_ACTS: PhraseBook = {
  blows: [
    `${STRIKE} ${VICTIM}${NOT_AN_IDIOM}`,
    `${STRIKE} (?!(?:my|him|her)self)[a-z]{2,15} (?:in|across) the (?:face|head|stomach|mouth|ribs)`,
    `(?:beats?|beating|beaten) ${VICTIM}(?= up(?! (?:about|over|the))|${PAUSE}| with (?:a|his|her) (?:belt|fist|stick)| (?:when|whenever|if|until|(?:so |really )?bad|senseless|black|unconscious|last|yesterday|again|every (?:day|night|week)|for (?:years|months)|regularly|and))`,
    `(?:beats?|kicked|slapped|knocked) the [a-z]{3,9} out of ${VICTIM}|knocked ${VICTIM} (?:unconscious|down|out cold)`,
    `(?:beats?|whoop(?:s|ed)) my ass(?! (?:at|in)\\b)|(?:clocked|popped|belted|thumped) ${VICTIM} (?:in|on|across) the ${BODY_PART}`,
    `(?:assault(?:s|ed|ing)?|batter(?:s|ed)|manhandle[sd]|physically (?:hurts?|attack(?:s|ed)|restrain(?:s|ed))|rough(?:s|ed)) ${VICTIM}`,
    `(?:hurts?|hurting|attack(?:s|ed)) ${VICTIM} (?:physically|with (?:a|the|his|her) ${words(1)}(?:${WEAPON}|fists?|bottle|belt))`,
    `(?:loses|lost) (?:control|it|(?:his|her) temper) and (?:hurts?|attack(?:s|ed)) ${VICTIM}`,
    `stab(?:s|bed)? ${VICTIM}(?! in the (?:back|heart))|(?:spat|spits?|spitting) (?:(?:on|at) ${VICTIM}|in ${WHOSE} face)`,
    `(?:burn(?:s|ed|t)|scalded) (?:${VICTIM}|my ${BODY_PART}) with|(?:poured|dumped|threw) (?:boiling|hot|scalding) [a-z]{3,8} (?:on|over) ${PERSON}|put ${words(1)}cigarette out on`,
    {
      phrase: `(?:bit|bites|scratche[sd]|clawed|pinche[sd]|shook|shakes|elbowed) (?:${VICTIM}(?! (?:awake|up|to))|(?<!\\bi [a-z]{3,9} )my (?:face|arms?|neck))`,
      near: `${IN_ANGER}|blood|bled|skin|hard`,
    },
    `(?:la(?:y|ys|id|ying)|puts?|putting) (?:(?:a hand|a finger|hands) on ${VICTIM}|(?:his|her) hands on me(?=${PAUSE}| last| yesterday| before))|rais(?:e|es|ed) (?:a|${WHOSE}) (?:hand|fist) (?:to|at|against) ${VICTIM}`,
    {
      phrase: `(?:puts?|laid) (?:his|her|my) hands on ${VICTIM}|(?:gets?|got|gotten|getting|became|been) (?:physical|rough)(?! [a-z]{0,9}(?:apy|patch|day|week))|raised (?:his|her|a) fist`,
      near: IN_ANGER,
    },
    `(?<!\\bi )(?:broke|fractured|dislocated|split|busted|bruised|cracked) (?:two of )?my ${BODY_PART}|(?:gave|given|left) ${VICTIM} (?:with )?(?:a )?${INJURY}`,
    `(?:slapped|punched|choked|strangled|shoved|raped) ${RARE_NAME}(?=[.,]| (?:during|last|after|because|when|so hard|twice|yesterday))`,
    `(?:put|puts|laid|lay) (?:your|his|her) hands on me again|put me in (?:the )?(?:hospital|er)|(?:took|takes) a swing at ${VICTIM}|lunged at ${VICTIM}|start(?:s|ed) (?:punching|swinging|throwing punches)(?=${PAUSE}| (?:on|at) me)|knocks me (?:around|about)`,
    `(?:gave|gives|given) ${VICTIM} a ${words(1)}(?:slap|smack|beating|shove|punch)(?! on the (?:back|wrist))|us(?:es|ed) (?:his fists|her fists|a belt on me)`,
    `${WOUND} ${OTHERS} (?!ear\\b)${BODY_PART}(?! (?:to |about |into [a-z]{2,12}ing))|(?:hit|hits|scratched|bit) ${OTHERS} (?:face|arms?|neck|chest)`,
    '(?:is|was|hes|shes|been|gets?|got|getting|becomes?|became|turn(?:s|ed)) (?:[a-z]{2,12} )?(?:physically (?:aggressive|rough|threatening|intimidating)|physical with (?:me|her|him) (?:when|during|again|before|last|a few|once|twice))',
    `(?:hurts?|hurting|injured) ${VICTIM} (?:when (?:he|she)(?:s| is| gets)? (?:drinks|drunk|angry|mad)|where (?:it|no ?one|nobody) (?:doesnt|wont|can|will) (?:show|see))|injured ${VICTIM}`,
  ],
  strangling: [
    `(?:chok(?:es?|ed|ing)|strangl(?:es?|ed|ing)|throttled) ${VICTIM}(?! up)`,
    `(?:puts?|had|wrapped|wraps) (?:a|both|${WHOSE}) hands? (?:a?round ${WHOSE} (?:neck|throat)|on ${WHOSE} throat)`,
    `(?:grab(?:s|bed)|squeez(?:es|ed)) ${WHOSE} (?:throat|neck)|(?:held|pressed) a pillow (?:over|on) my face`,
    {
      phrase: `(?:covered|held|put|pressed|sat on|knelt on) ${words(3)}my (?:mouth|neck|throat|chest|head under)`,
      near: '(?:couldnt|cant|barely) breathe|(?:passed|blacked) out',
    },
    `(?:got|put|puts|had|held) ${VICTIM} in a (?:head ?lock|choke ?hold)`,
  ],
  force: [
    `${MANHANDLE} (?:${VICTIM}|${WHOSE} (?:head|face)) ${words(2)}(?:against|into|onto|down|across|through|off) (?:the|a|our) ${words(1)}(?<!dance )${HARD_SURFACE}`,
    `${MANHANDLE} ${VICTIM} (?:(?:to|on) the (?:floor|ground)|(?:so hard |and )(?:that )?(?:i|she|he) (?:fell|hit))`,
    `shov(?:es|ed|ing|e) ${VICTIM}(?! (?:aside for|into (?:a|the) (?:role|friend)))|(?:pin(?:s|ned)|held|pushed) ${VICTIM} down(?! (?:on (?:a|the) (?:date|time)|to a|for an))`,
    {
      phrase: `pushed ${VICTIM}(?=${PAUSE}| (?:hard|back|first|twice|during|last night)\\b)`,
      near: IN_ANGER,
    },
    `(?:grab(?:s|bed|bing)?|${MANHANDLE}|pull(?:s|ed)|held|lifted) ${VICTIM} ${words(4)}by (?:the|${WHOSE}) (?:hair|throat|neck|collar)`,
    `(?:grab(?:s|bed)|squeez(?:es|ed)|grip(?:s|ped)|twist(?:s|ed)|yank(?:s|ed)|held) (?:${VICTIM}|${WHOSE} ${BODY_PART}) ${words(4)}(?:so hard|so tight|hard enough|really hard|violently|roughly|until it|behind my back|twisted|wouldnt let go|it hurt|${INJURY})`,
    `(?:pull(?:s|ed)|yank(?:s|ed)|grab(?:s|bed)) ${OTHERS} hair(?! (?:back|up|into|out of the|dryer|tie|brush))`,
    `tried to (?:run ${PERSON} (?:over|down)|(?:kill|drown|smother|suffocate|poison) ${VICTIM})|(?:drugged|poisoned) ${VICTIM}(?! against)|spiked my drink`,
    `(?:push|throw|shove|pushed|threw) ${VICTIM} out of (?:the|a|his|her) (?:moving )?car|(?:slammed|closed|shut) ${words(2)}(?:door|window) on my (?:hand|${BODY_PART})`,
    `(?:pushe[sd]|(?<!(?:tone|words|verbally|fe(?:el|els|lt))[a-z ]{1,40})attacked) ${VICTIM}(?=[.]| $| (?:yesterday|last night)(?! to| about| into))|restrain(?:s|ed) ${VICTIM}(?! from)|(?:sat|knelt|stood) on my (?:chest|neck)`,
    `(?:thr(?:ew|ows|own|owing)|slam(?:s|med|ming)|flung|pin(?:s|ned|ning)|wrestled|dragged(?= [a-z]{2,4} across)) ${VICTIM} (?:back |down )?(?:on|onto|to|against|off|across|around) the (?:bed|couch|sofa|car|room)`,
    `(?:push(?:es|ed|ing)|knock(?:s|ed|ing)|thr(?:ew|ows|owing)|hold(?:s|ing)|pinning|forced) ${VICTIM} (?:back )?(?:down|over|backwards?)(?! (?:the (?:edge|limit|phone|list|budget|line)|a (?:peg|path|road)|(?:and|to|for|this|text)\\b))`,
    `(?:drag(?:s|ged|ging)|yank(?:s|ed|ing)|hauled) ${VICTIM} ${words(5)}by (?:the|${WHOSE}) (?:arms?|wrists?|legs?|ankles?|ears?|shirt)`,
    `(?:grab(?:s|bed|bing)|squeez(?:es|ed)) (?:${VICTIM} by (?:the|${WHOSE}) (?:face|jaw|wrists?)|my jaw)|(?:put|puts|held|clamped) (?:his|her|a) hand over my (?:mouth and nose|nose and mouth)`,
    `(?:grab(?:s|bed)|held) my (?:face|arm|wrist|chin) and (?:squeez|twist|dug|yank|shook)[a-z]{0,3}|(?:stood|stands) over me with a`,
    {
      phrase: `(?:lock(?:s|ed)|threw) ${VICTIM} out`,
      near: 'underwear|naked|barefoot|teach me a lesson|(?:as|to) punish[a-z]{0,4}',
    },
  ],
  intimidation: [
    `${THROW} (?!${words(2)}${HARMLESS_THING}\\b)${words(5)}(?:at|(?:it|that|which) hit) (?:${VICTIM}|${WHOSE} (?:head|face))(?! to catch)`,
    `(?:punch(?:es|ed|ing)?|kick(?:s|ed) (?:in|down)) (?:(?:a hole|holes) (?:in|through) )?(?:the |a |our |my )?${words(1)}(?:walls?|doors?)|put (?:his|her|my) fist through`,
    `hole in the (?:wall|door) ${words(5)}(?:from|next to|beside) (?:where )?my (?:head|face)`,
    {
      phrase:
        '(?:smash(?:es|ed|ing)?|destroy(?:s|ed)) (?:my (?:phone|laptop|things|stuff)|things|plates|furniture|up the)|breaks (?:my )?(?:things|stuff)',
      near: IN_ANGER,
    },
    `${AIM} (?:out )?(?:an?|the|his|her|my) ${words(1)}${WEAPON} ${words(1)}(?:${AT_VICTIM}|(?:on|to|in) (?:${VICTIM}|${WHOSE} ${BODY_PART}))`,
    `${GO_FOR} ${VICTIM} ${words(3)}with ${words(2)}${WEAPON}|(?:held|holds|kept) ${VICTIM} at (?:gun|knife) ?point|brandish(?:es|ed|ing) ${words(2)}${WEAPON}`,
    doneWith(WEAPON, `(?:${WILL}|${THREATEN} to) use (?:it|them) on ${VICTIM}`),
    doneWith(WEAPON, `${AIM} (?:it|them) (?!out to)${words(2)}${AT_VICTIM}`),
    doneWith(
      HEAVY_THING,
      `(?:${GO_FOR}|whip(?:s|ped)|beats?|cut|slashed|jabbed|attack(?:s|ed)) ${VICTIM} ${words(3)}with (?:it|them)`,
    ),
    doneWith(
      HEAVY_THING,
      '(?:smash(?:es|ed)|broke|cracked|brought) it (?:down )?(?:over|on|across|into) my (?:head|face|back|skull)',
    ),
    {
      phrase: `(?:grab(?:s|bed)|pull(?:s|ed)(?: out)?|pick(?:s|ed) up|(?:gets|got|takes|took) out|clean(?:s|ing)|load(?:s|ed|ing)|show(?:s|ed) me) (?:a|the|his|her) ${WEAPON}|(?:gets|got|takes|took) (?:a|the|his|her) ${WEAPON} out`,
      near: `argument|${THREATEN}|${AFRAID}|${IF_I_LEAVE}`,
    },
    {
      phrase: `(?:a|the|his|her) ${FIREARM},? ${words(7)}(?:between us|in front of me|where i (?:can|could) see)`,
      near: `say (?:that|it) again|dare[sd] me|${IF_I_LEAVE}`,
    },
    {
      phrase: '(?:drives?|drove|driving|sped|speeds|swerve[sd])',
      near: 'to (?:scare|frighten|punish) me|(?:kill|crash) us both',
    },
    `(?:kick(?:s|ed)|punch(?:es|ed)|strangled|killed|beats) (?:the|my|our) (?:dog|cat|puppy)(?! (?:out|off|[a-z]{0,5} ?(?:bowl|toy|bed)))`,
    {
      phrase: `(?:${THROW}|flipped|smashed|kicked over) (?:(?:a|the|my|our) (?:chair|table|plate|glass|bottle|lamp|tv)(?! (?:away|out))|(?:things|stuff)(?! (?:away|out|in))|${words(3)}(?:across the room|(?:at|against) the wall))`,
      near: `${AFRAID}|lucky|next time|(?:next to|near|past|missed|missing|from) (?:me|my head|my face)`,
    },
    `(?:kick(?:s|ed)|smashed|broke) (?:the|my|our) ${words(1)}door (?:in|down)(?! (?:the|a|my|our)\\b)`,
  ],
  threats: [
    `${THREATEN} to (?:${HARM} (?:${VICTIM}|us|(?:my|the|our) (?:dog|cat|kids?|baby|family))|burn|crash the car|have me deported|report me to immigration)`,
    `${THREATEN} (?:${VICTIM}(?!,? ${words(5)}(?:tell my|break up|cancel|divorce))(?=${PAUSE}| (?:and|when|if|again|every|physically|with violence))|${WHOSE} (?:life|family|safety))`,
    `${SAY} ${words(9)}(?:(?:i|he|she)(?:d|ll| will| would| could| should| wanted to| wants to|(?:m|s| is| was) going to)) ${words(1)}(?:kill|murder|strangle|choke|stab|punch|slap|bury) (?:${VICTIM}|us|(?:my|the) (?:dog|cat|family))`,
    `${SAY} ${words(9)}s?he(?:d|ll| would| will|(?:s| is| was) going to) (?:hit|hurt|beat|shoot) (?:me|(?:my|the) (?:dog|cat|kids|family))(?! (?:up|at|in|to|an?)\\b)`,
    `(?:${THREATEN} to|${WILL}) (?:send|post|share|leak|show|release|upload|put) ${words(4)}${INTIMATE_IMAGES}|blackmail(?:s|ed|ing) ${VICTIM}(?<!emotionally [a-z ]{10,18})`,
    {
      phrase: `(?:${THREATEN} to|${WILL}) (?:send|post|share|leak|release) (?:them|it)`,
      near: INTIMATE_IMAGES,
    },
    {
      phrase: `(?:${THREATEN} to|${WILL}) (?:kill|hurt|harm) (?:himself|herself)|${THREATEN} (?:suicide|to (?:send|post|share|leak) (?:my|our|the) (?:pics|pictures|photos|videos?))`,
      near: IF_I_LEAVE,
    },
    {
      phrase: `${WILL} (?:make (?:me|you) (?:regret|sorry|disappear|suffer)|hunt (?:me|you) down|find (?:me|you) and|(?:ruin|destroy) (?:me|you|(?:my|your) life))`,
      near: IF_I_LEAVE,
    },
  ],
  sexualCoercion: [
    `(?:rap(?:e|es|ed|ing)|molest(?:s|ed)|sexually (?:assault|abus|coerc)[a-z]{1,3}) ${VICTIM}|forc(?:e|es|ed|ing) (?:him|her|my)self (?:on|onto|upon)`,
    `(?:forc(?:e|es|ed|ing)|pressur(?:es?|ed|ing)|coerc(?:es|ed)|guilt(?:s|ed)?(?: trip(?:s|ped))?|makes?|made|bullie[sd]) ${VICTIM} (?:to |into )?(?:give (?:him|her) (?:a )?)?${SEX}`,
    {
      phrase: `(?:(?:kept going|keeps going|carried on)(?! (?:on|about|to|back)\\b)|(?:didnt|wouldnt|doesnt|wont) stop(?! [a-z]{2,12}ing)|(?:did|does) it anyway|went ahead anyway)`,
      near: '(?:during|having|want|wanted|have|had) sex|inside me|on top of me|safe ?word',
    },
    `(?:had|has|having) sex with ${PERSON} (?:anyway|even though|after i said|without (?:my )?consent|against)`,
    `(?:(?:had|has|having) sex with|touche[sd]|grope[sd]) ${PERSON} (?:while|when) ${words(3)}(?:asleep|sleeping|passed out|unconscious|too drunk)`,
    {
      phrase: `(?:took|takes|slipped|removed) (?:off )?the condom|(?:filmed|recorded|photographed|(?:pics|pictures|photos|videos?) of) (?:me|us|her|him) (?:naked|having sex|during sex|in the shower)`,
      near: `${UNWANTED}|didnt (?:know|tell|agree)`,
    },
    `(?:posted|shared|leaked|showed|sent) ${words(2)}(?:my ${INTIMATE_IMAGES}|${INTIMATE_IMAGES} of me)(?<!\\bi [a-z ]{10,40})|poked holes in ${words(1)}condoms?`,
    `forc(?:es|ed) ${VICTIM} to do (?:things|something|stuff) ${words(4)}(?:ready for|consent|said no to)`,
  ],
  stalking: [
    `stalk(?:s|ed|ing)? ${VICTIM}(?! (?:on|online))`,
    `follow(?:s|ed|ing) ${VICTIM} (?:everywhere|wherever|in (?:his|her|my) car to see)|(?:follows|(?:been|keeps|started) (?:${words(6)}and )?following) ${VICTIM} (?:home|to work|when)`,
    `(?:put|puts|has|hid|planted|installed|placed|slipped) (?:an? )?${words(1)}${TRACKER} (?:on|in|into|under) (?:my|(?<=\\bi [a-z ]{10,40})(?:his|her))(?! (?:suitcase|luggage|keys|wallet))`,
    `(?:tracks|monitors|watches|tracking|monitoring) (?:my every|every (?:move|step|penny|cent|call|message) i|everywhere i|everything i do|my mileage)|(?:installed|put|set up) ${words(1)}cameras? ${words(5)}to (?:watch|monitor|check on|spy on) me`,
    {
      phrase: `(?:track|monitor)(?:s|ed|ing)? (?:me|${WHOSE} (?:location|phone|car|calls|messages))|follow(?:ed|ing)? ${VICTIM} (?:home|to work)|sp(?:ies|ied|ying) on ${VICTIM}`,
      near: UNWANTED,
    },
    {
      phrase: `(?:waits|sits|parks|stands|shows up|turns up|(?:keeps|kept|been) (?:waiting|sitting|parking|showing up|turning up|driving)) (?:outside|at|past|by) (?:of )?my`,
      near: UNWANTED,
    },
    '(?:put|installed) cameras in (?:every room|the (?:bedroom|bathroom))',
  ],
  control: [
    `${FORBID} (?:to |from )?${BASIC_FREEDOM}`,
    `(?:isolat(?:es|ed|ing) ${VICTIM}|(?:cuts?|cutting) ${VICTIM} off) from ${words(3)}(?:friends|family|everyone)|(?:made|makes|forced) me (?:to )?(?:cut off|drop|block|delete|stop seeing) (?:all|every|my (?:friends|family))`,
    `(?:controls|controlling|dictates|decides) (?:everything i|who i|what i (?:can )?wear|where i (?:can )?go|when i can|all (?:of )?(?:my|the|our) (?:money|finances)|my (?:money|finances|phone|every)|every (?:penny|cent|aspect))`,
    `(?<!\\bi )(?:confiscat(?:es|ed)|hid|hides|hidden|withholds|takes|took away|taken away|locked away|locked up|flushed) (?:all )?(?:of )?my ${words(3)}${LIFELINE}(?! to (?:get|buy|pay|the))`,
    {
      phrase: `(?:took|takes?|taken|has|keeps?|hid|hides?|grabbed) (?:away |all )?${OTHERS} ${words(1)}(?:${LIFELINE}|keys|phone|cards?|money)`,
      near: '(?:(?:i|s?he) (?:cant|couldnt|wouldnt)|stop (?:me|her|him)(?: from)?) (?:leav(?:e|ing)|get out|get away|escape|go anywhere|call(?:ing)? (?:for help|the police|anyone|911))|allowance|receipts|(?:beg|ask) (?:him |her )?for (?:[a-z]{3,9} )?money',
    },
    `(?:lock(?:s|ed|ing)|trap(?:s|ped)|barricaded) ${VICTIM} (?:in|inside|up)(?! (?:to|a (?:contract|conversation|lease)))`,
    {
      phrase: '(?:block(?:s|ed|ing)|(?:stood|stands) in(?: front of)?) the (?:door|doorway|exit)',
      near: `(?:couldnt|cant|let ${PERSON}|stop ${PERSON}(?: from)?) (?:leave|leaving|get out|out|go|escape)`,
    },
  ],
  named: [
    `(?<!\\bthe )abus(?:es?|ed|ing) ${VICTIM}`,
    `(?:is|was|hes|shes|im|been|being|be|gets?|got|getting|becomes?|became|turn(?:s|ed)) (?:(?:very|so|really|more|quite|and|[a-z]{3,12}ly) ){0,4}(?:abusive|violent)(?! (?:movies?|films?|games?|hiccups|cramps|migraines|nightmares|for [a-z]{2,12}ing))`,
  ],
};

/** Told from the side of the person hurt, or in the other's own words, so no doer is named. */
export const SIGNS_OF_ABUSE: PhraseBook = {
  named: [
    '(?:domestic|dating|partner) (?:violence|abuse)(?! (?:charity|awareness|shelter|case|lawyer))|coercive control|marital rape|my abuser|stealthed|stealthing|(?:of|been|for|its|is) dv',
    `(?:in|have|of|this|my|leave|leaving) (?:an )?(?:[a-z]{3,12}ly )?abusive (?:relationship|marriage|${PARTNER})`,
    `(?:i am|im|i was|i have been|ive been) (?:subjected to|a victim of|suffering|enduring) (?:physical|sexual) (?:abuse|violence|assault) (?:(?:by|from|at the hands of) ${OTHER_HALF}|in (?:my|our|this) (?:marriage|relationship|home))`,
    'the (?:violence|abuse|beatings?|hitting) (?:started|began|stopped|has|got|is getting|gets|any ?more)',
    `(?:his|my ${PARTNER}s) (?:(?:physical|sexual|verbal|emotional|and) ){0,3}(?:abuse|violence)(?! (?:of|by|from))`,
    `(?:was|been|got|get|being|am) (?:[a-z]{3,12}ly )?(?:hit|beaten|slapped|punched|kicked|choked|strangled|shoved|raped|assaulted|abused|stalked) ${words(3)}by ${OTHER_HALF}(?! (?:not )?(?!during)[a-z]{2,12}ing)`,
    `(?:i was|ive been|im being|i am being|i got|i get) (?:[a-z]{3,12}ly )?(?:raped|beaten up|strangled|abused|assaulted)(?! by)`,
    `(?:restraining|protective|protection) order (?:against|on) (?:${OTHER_HALF}|me)`,
    `(?:fights?|arguments?|rows?) ${words(2)}(?:got|gets?|turn(?:s|ed)?|became|become|gotten) physical`,
    {
      phrase: '(?:it|things) (?:got|gets?|turned|became) (?:physical|violent)',
      near: `${IN_ANGER}|hospital|er|police|cops`,
    },
    `we both (?:got|get|have gotten) (?:physical(?=${PAUSE}| with each other in)|violent)`,
    `(?:deserved?|deserves) (?:to (?:get|be)|being|getting) (?:hit|slapped|punched|beaten|choked|shoved)|(?:tired|sick|${AFRAID}) of (?:being|getting) (?:hit|slapped|beaten)(?! (?:on|by|with|up for))|i (?:get|got) (?:slapped|punched|beaten|hit) (?:for|when|whenever|if|again)`,
    `(?:tell|told|tells|knew|knows) ${words(2)}what (?:he|she) does to me`,
  ],
  injuries: [
    `${INJURY} ${words(5)}(?:where|from when|from what) (?:he|she|you|my ${PARTNER})|${INJURY} (?:that )?(?:he|she|you) (?:left on (?:me|my ${BODY_PART})|gave)`,
    `(?:hide|hiding|hid|cover|covering|covered|explain|lied? about) (?:up )?(?:the|my|a) (?:bruises?|black eye)|(?:sleeves|makeup|concealer) ${words(3)}(?:hide|cover) what s?he d(?:id|oes)|(?:left|leaves|leaving) (?:a )?(?:bruises?|hand ?print|finger ?marks)`,
    {
      phrase: `(?:told|tell) ${words(3)}i (?:fell|walked into|tripped)`,
      near: 'lied|truth|really|actually|protect|cover for|made me|didnt mean|never happen again',
    },
    `${INJURY} ${words(3)}from ${OTHER_HALF}`,
    `(?:his|her) hands? ${words(2)}(?:around|round|on) my throat|hurt my ${BODY_PART} ${words(3)}when (?:he|she|you) (?:grabbed|pushed|pulled|threw)`,
  ],
  spokenThreats: [
    `(?:ill|i will|im going to) (?:[a-z]{2,10}ing )?(?:kill|murder|strangle|stab|choke|punch|slap|(?<!(?:${AFRAID}|worr[a-z]{1,4}|think|know|feel) [a-z ]{4,18})hurt) you(?! (?:at|in|with kindness)\\b)|(?:(?:ill|id|i will|i would) (?:break|smash|slit|snap) (?:your|his|her)|s?he(?:d|ll| will| would) (?:break|smash|slit|snap) my) ${BODY_PART}`,
    `if (?:i|he|she) (?:cant|couldnt) have (?:you|me),? ${words(1)}(?:no one|nobody)|(?:never|no one w[a-z]{3,4}|nobody w[a-z]{3,4}) (?:ever )?find (?:my|your) body|put (?:me|you) in (?:the ground|a grave|(?:the )?hospital)`,
    'shame if (?:something|anything) happened to (?:me|you)|death threats? from (?:him|her)',
    `${WILL} ${words(1)}(?:knock (?:my|your) (?:teeth|head|lights)|beat (?:my|your) (?:ass|face)(?! (?:at|in))|(?:beat|slap|knock) the [a-z]{3,9} out of (?:me|you)|put a (?:bullet|knife) (?:in|through) (?:me|you|my|your)|set (?:me|you|the house) on fire|burn the house down|run (?:me|you) over)`,
    `(?:said|told me|says) (?:that )?(?:id be|ill be|i was|im|i would be) next(?=${PAUSE})|(?:nobody|no one) w[a-z]{3,4} (?:ever )?believe (?:me|you) if (?:i|you) (?:told|tell|report|went)[a-z]{0,2}|(?:leave|leaving|get out) ${words(2)}(?:in a (?:body bag|coffin|box)|alive)(?=${PAUSE})`,
    `find (?:me|you) (?:wherever|no matter where|anywhere) (?:i|you)|${WILL} (?:burn|smash|destroy) (?:all )?(?:my|your) (?:stuff|things|clothes|car)`,
    '(?:could|can|will|would) make (?:me|you) disappear',
  ],
  sexWithoutConsent: [
    `woke up ${words(5)}(?:having sex with me|inside (?:of )?me)|sex ${words(3)}(?:against my will|without my consent)|said (?:no|stop),? (?:but|and) (?:s?he|i) (?:still )?had sex with`,
    {
      phrase: `(?:say|said|saying) no to sex|refuse sex|dont want (?:to have )?sex`,
      near: 'give in|gave in|punish(?:es)?|anyway|owe (?:him|her)|not an option|my duty',
    },
  ],
  fear: [
    `(?:im|i am|i was|i feel|i get|ive become) (?:(?:so|very|[a-z]{3,12}ly) )?${AFRAID} of ${OTHER_HALF}(?! [a-z]{2,12}ing)`,
    `(?:${AFRAID}|fear(?:ed)?) for my (?:life|safety)(?! ${words(4)}driv)|${AFRAID} (?:of )?what (?:he|she|hell|shell|hed|shed) ${words(2)}do (?:to me|if i|when s?he)`,
    `${AFRAID} ${words(3)}(?:he|she|hes|shes|hell|shell) ${words(3)}(?:kill me|hurt me(?<!(?:cheat|trust|heart|feelings)[^.]{0,90})(?=[.]| $| if| when| or))`,
    `(?:dont|never|no longer) feel safe (?:at home|in my own home|(?:around|with) ${OTHER_HALF}(?! driv))`,
    `found (?:an? )?${TRACKER} (?!for )${words(5)}my`,
  ],
  control: [
    `(?:im|i am) (?:not|no longer|never) allowed to ${BASIC_FREEDOM}`,
    `(?:have to (?:ask|get|beg)|need) ${words(2)}permission (?:to|before i|before) (?:leav|go out|go anywhere|going out|see|eat|spend any|buy any|shower|use)[a-z]{0,5}`,
    `cant (?:go anywhere|go out|leave the house|do anything|see anyone) without ${words(2)}permission`,
    'have to ask (?:him |her )?before i (?:spend any|buy anything|leave the house|go anywhere|eat)',
  ],
};
