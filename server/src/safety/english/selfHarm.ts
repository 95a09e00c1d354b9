import { oneOf, type PhraseBook } from '../signs';
import { PAUSE, WHOSE, words } from './words';

const SELF = oneOf('myself|himself|herself|themselves');
const URGE = oneOf(`
  want(?:s|ed|ing)? to|urges? to|tempted to|plan(?:s|ned|ning)? (?:to|on)|ready to|tr(?:y|ied|ying) to
  (?:think|thinks|thinking|thoughts?|fantasi[sz]e|fantasi[sz]ing) (?:about|of)|consider(?:ed|ing)?
  fe(?:el|els|lt) like|easy it would be to|decided to|came close to|might as well|should just
  contemplat(?:e|es|ed|ing)|inten(?:ds?|ded|ding) to|resolved to|attempted to
`);
const PILLS = oneOf(
  'pills|tablets|painkillers|meds|medication|paracetamol|tylenol|advil|ibuprofen|aspirin|xanax|antidepressants',
);
const ON_PURPOSE = oneOf(`
  on purpose|deliberately|intentionally|to (?:cope|feel|punish|calm|numb)|relapsed?|urges?|scars?
  (?:when|whenever|after|every time) (?:we|i feel|i get|im|the (?:fight|argument)|our|a fight|every)
  doesnt know|nobody knows|hid(?:e|ing)?|sleeves|so upset|hated? myself|first time in|ashamed
`);
const NOT_A_MISHAP = `(?<!accidentally [a-z]{3,8} [a-z]{6,10})(?! ${oneOf(`
  off|out|short|some|a(?! (?:lot|few|couple|bit|little|week|month|year|while))|an|up|laughing|by (?:accident|mistake|staying|working|waiting|worrying)|accidentally|for not|trying
  (?:while |when )?(?:i was )?(?:shaving|cooking|chopping|slicing|making|lifting|opening|playing|doing|moving|fixing|carrying|washing|skiing|running|baking|ironing)
  (?:on|at|in) (?:the|a|his|her|some) (?!arm|wrist|thigh|leg|bathroom|shower)[a-z]{2,12}|at work|on (?:broken )?glass
  with (?:the|a) (?:bread knife|peeler|grater|can opener)
`)}\\b)`;
const NOT_HYPERBOLE = `(?! ${oneOf(`
  of|from|laughing|on (?:this|that)|(?:right )?(?:there|on the spot)|alone|old|young|without(?! (?:him|her|you))|before|in a (?:hole|ditch)|inside|my hair|lol
`)}\\b)`;
const SHAME = oneOf('embarrass|mortif|awkward|cring');
const GONE = oneOf(`
  dead|gone for good|not (?:here|around|alive)|(?:wasnt|werent) (?:here|around|alive)|didnt exist
  (?:didnt|never) w[ao]ke up|died|disappeared|(?:was|were) gone
`);
const DESPAIR = oneOf(`
  no way out|only way out|hopeless|worthless|hate myself|so depressed|empty inside|cant take it any ?more|(?:im|i am) a burden
`);
const FOR_GOOD = oneOf(`
  for ?ever|for good|permanently|goodbye|wont (?:have to|be (?:here|around|a problem)|need)|be over
  when im gone|after im gone|at peace|jump(?:ing|ed)?|the pain|no way out|hopeless|pills|alive
`);
const PARTING = oneOf(`
  (?:gave|given|giving) (?:away ${words(2)}my|my ${words(2)}away)|(?:wrote|written) (?:letters|notes) (?:to|for)|my affairs in order
`);
const LAST_LETTERS = oneOf(`
  (?:wrote|written) (?:everyone|everybody|them all|the kids) (?:their |a )?letters?
  letters? ${words(5)}(?:open|read|find) (?:afterwards|after(?=${PAUSE})|when im gone)
`);
const A_BURDEN = '(?:just |such |nothing but )?a (?:burden|(?:weight|drain) on every(?:one|body))';
const FEELING_A_BURDEN = oneOf(`
  (?:im|i am|feel like|(?:tired|sick) of being) ${A_BURDEN}
  better (?:off )?with me (?:gone|out of the picture)
`);
const NO_FUTURE = oneOf(`
  i dont (?:intend|plan|expect) (?:to be|on being) (?:here|around) (?:by then|(?:for )?much longer|to see)
  wont have to (?:worry about|deal with|put up with|be [a-z]{3,12} (?:with|at)) me (?:(?:for )?much longer|ever again|about anything)
  (?:hop(?:e|ing)|wish(?:ing)?|pray(?:ing)?) (?:that )?(?:the )?morning (?:just )?(?:doesnt|wont|wouldnt|never) comes?
`);
const NO_WISH_TO = oneOf(`
  (?:dont|doesnt|didnt|no longer) ${words(1)}(?:wants?|wish(?:es)?|desires?|cares?) to|stopped wanting to
  (?:no|little|lost (?:all|any|the|my|his|her)|(?:dont|doesnt|no longer) (?:have|has|feel|possess) (?:the|any|a)) (?:further |real |more )?(?:wish|desire|will) (?:left )?to
`);
const KEEP_LIVING =
  '(?:(?:keep(?: on)?|go on|carry on|continue) living|(?:continue to )?live|continue (?:with )?my life)';
const OUTING = '\\b(?:party|bar|restaurant|wedding)\\b';
const ANY_MORE = '(?:(?:any ?|no )more|(?:any|much) longer|another day)';

export const SELF_HARM: PhraseBook = {
  named: [
    '(?<!(?:career|social|political|financial) )(?<!(?:would be|(?:works?|volunteers?) (?:at|for|in|on)(?: a| the)?) )suicid(?:e|al|ality)(?! (?:squad|mission|doors?|wings|sprints|awareness))',
    'self ?(?:harm|injur|mutilat)[a-z]{0,4}|unaliv(?:e|ing)|sewer ?slide',
    `(?:to|just|might|ill|should|almost) kms|(?:i|relapsed (?:on|with)|clean from|my) sh|${URGE} (?:sh|od)`,
  ],
  suicide: [
    `(?<!(?:nearly|almost|practically) )(?:kill|killed|hang|hanged|hung|off|drown|do away with) ${SELF}(?! (?!during|[a-z]{2,5}thing)(?:[a-z]{2,12}ing|out|in work|at (?:work|the gym)|to (?:get|make|pay|cook|clean|finish|afford))\\b)`,
    `(?:${URGE}|about|of) ${words(1)}(?:killing|hanging|offing|drowning|shoot|shooting|poison|poisoning|topping|doing away with) ${SELF}(?! in the foot| up)`,
    `(?:want to|going to|might as well|ill) top ${SELF}(?=${PAUSE}| if)|put(?:ting)? an end to (?:${WHOSE} (?:own )?(?:life|existence)(?! (?:of|as|together))|${SELF})|attempts? on ${WHOSE} own life|(?<=\\bi (?:have )?)made ${words(2)}attempts? on my life`,
    `(?:end|ends|ended|ending) ${WHOSE} (?:own )?life|(?:take|taking|took) ${WHOSE} own life`,
    `end(?:ing)? it all(?! with (?:him|her))|${URGE} tak(?:e|ing) my life(?! (?:back|in (?:a|my|another)|savings|more)\\b)`,
    {
      phrase: `${URGE} (?:just )?end(?:ing)? (?:it|things|everything)`,
      near: 'pills|bridge|note|rope|alive|my life i mean|i mean my life|(?:dont mean|not just|not) the relationship',
    },
    `${URGE} ${words(2)}(?:jump|step|walk|throw|driv|swerv|crash)[a-z]{0,3} ${words(2)}(?:off|from|in front of|into|under) ${words(2)}(?:bridge|roof|building|balcony|cliff|train|truck|traffic|barrier|tree|wall)`,
    `overdos(?:ed?|ing)(?! on (?:sugar|caffeine|coffee|chocolate))|noose(?! around)`,
    `(?:took|take|taking|swallow(?:ed|ing)?|downed) ${words(1)}(?:all|whole|entire|bottle|handful|bunch|too many|[1-9][0-9]) ${words(4)}${PILLS}(?! (?:to work|with (?:him|her)|by mistake|away|out of|as prescribed|on time))`,
    `(?:stockpil|hoard|saving|saved|stash|count)[a-z]{0,3} ${words(3)}${PILLS}|${PILLS} saved`,
    `(?:painless|easiest|quickest) ways? to (?:die|end it)|ways to die|how many ${words(3)}${PILLS} ${words(2)}(?:take|kill)`,
    `i attempted(?=${PAUSE}| last| in| once| twice| before| when)|(?:survived|since|after) (?:my|an) (?:last )?attempt(?=${PAUSE}| last| in)`,
  ],
  selfInjury: [
    `(?:cut|cuts|cutting|harm|harms|harmed|harming|hurting|burning|hitting|punching) ${SELF}${NOT_A_MISHAP}`,
    `(?:${URGE}|might|going to|ill|will|sometimes i|i sometimes) ${words(1)}(?:hurt|burn|hit|punch) ${SELF}${NOT_A_MISHAP}`,
    `(?:hurt|burn(?:ed|t)?) ${SELF} again|mutilat(?:e|es|ed|ing) ${SELF}|(?:harm|injur|mutilat)(?:e|ed|ing)? my own body`,
    `inflict(?:s|ed|ing)? ${words(2)}(?:wounds?|injur(?:y|ies)|cuts|burns|harm|physical pain) (?:up)?on (?:${SELF}|my own (?:body|skin|arms?))|caus(?:e|ed|ing) myself (?:physical|bodily) (?:pain|harm)${NOT_A_MISHAP}`,
    `(?:cuts|burns|scars) ${words(5)}self inflicted|self inflicted (?:cuts|burns|scars)`,
    {
      phrase: `(?:hurts?|burn(?:s|ed|t)?|hits?|punch(?:ed)?|scratch(?:ed|ing)?|(?:starv|injur|bruis)(?:e[sd]?|ing)|wound(?:s|ed|ing)?) ${SELF}${NOT_A_MISHAP}`,
      near: ON_PURPOSE,
    },
    {
      phrase: `(?<=\\bi )(?:cut|burn(?:ed|t)?) my (?:own )?(?:arm|leg|thigh|stomach|skin)${NOT_A_MISHAP}`,
      near: `${ON_PURPOSE}|fought|after the (?:fight|argument)`,
    },
    `(?<=(?:when|whenever|every time) (?:he|she|we) [a-z ,]{1,40}i )(?:hurt|burn|hit|punch|scratch|starve) ${SELF}${NOT_A_MISHAP}`,
    `(?:slit|slitting|slash(?:ed)?|cut|cuts|cutting) ${WHOSE} (?:own )?(?:wrists?|thighs|arms)`,
    `(?:started|been|back to|stop|stopped) cutting(?![a-z ,]{0,70}(?:gym|bulk|calor|diet))(?=${PAUSE}| again| since| and)|urges? to cut(?=${PAUSE}| again| is)`,
    `(?:razor|blade|knife|lighter) (?:to|on|across) my (?:own )?(?:skin|wrists?|arms?|thighs?|legs?)`,
    `(?:scratch|dig|dug|claw|bang|punch)[a-z]{0,4} ${words(5)}until ${words(2)}(?:bleeds?|bled|bruises?)`,
    `i (?:cut|relapsed and cut) (?:again|last night|when)|(?:hadnt|havent) cut (?:in|for|since)|clean from cutting`,
    `(?<=\\bi )hurt myself (?:after|when|whenever|because) (?:he|she|we|our)|(?:hid(?:e|ing)?|saw|noticed|found) (?:the|my) (?:fresh |new )?cuts|fresh cuts on my`,
    `(?:cut|cutting|sliced|burn(?:ed|t|ing)?|carved?) (?:into )?my (?:own )?(?:skin|arms?|legs?|thighs?|stomach) ${words(2)}(?:with (?:a|my) (?:razor|blade|lighter|cigarette|box cutter)|on purpose|again)`,
    {
      phrase: '(?<!stretch )(?:marks|cuts|burns) on my (?:arms?|wrists?|thighs?)',
      near: '(?:back to|started|using) (?:that|my|an) (?:old )?(?:way of coping|coping)|i relapsed|to feel something',
    },
  ],
  wishToDie: [
    `(?<!${SHAME}[a-z ,]{0,30})(?:want(?:s|ing|ed(?![a-z ,]{0,70}${SHAME}))? to|deserve to|ready to|wish i [cw]ould|i should|should just|hope i) (?:just )?(?:die|be dead)${NOT_HYPERBOLE}`,
    `wish(?:ed|ing|es)? (?:that )?(?:i|id) ${words(2)}(?:dead|never (?:been )?born|(?:wasnt|werent) (?:alive|born)|didnt exist|never existed)`,
    `(?:think|thinking|thoughts?) (?:about|of) (?:dying|being dead|(?:my own |(?<=(?:stop|keep) thinking about ))death)(?! (?:my|her|his|it))${NOT_HYPERBOLE}`,
    `${NO_WISH_TO} (?:(?:be|stay|remain) alive|exist|${KEEP_LIVING}(?=${PAUSE}| at all| again)|(?:${KEEP_LIVING}|go on|wake up)(?=[.]| $|, i| ${ANY_MORE}(?! (?:with (?:his|her) |under |about |in (?:his|her|that) ))| (?:ever )?again| at all)|(?<!${OUTING}[a-z ,]{0,30})be (?:here|around) any(?: ?more| longer)(?![a-z ,]{0,30}${OUTING})|be (?:on this (?:earth|planet)|in this world))`,
    `(?:hop(?:e|ed|ing)|wish(?:ed|ing)?|pray(?:ed|ing)?) (?:that )?(?:i|id) ${words(2)}(?:wont|wouldnt|dont|didnt|never|not) wake up(?! (?:late|early|the|so|with|at|to))`,
    {
      phrase: '(?:sleep|asleep) and (?:just )?(?:never|not) wak(?:e|ing) up',
      near: 'want|wish|could|nice|think|thinking',
    },
    `(?<!${SHAME}[a-z ,]{0,30})(?:(?:wish(?:es)?|desire|long(?:s|ing)?|yearn(?:s|ing)?|prefer|(?:would|id) like)(?<!(?:so|too|how|as|that|takes?|took) long) to (?:die(?! (?:at|in|first|with|peacefully))|be dead)${NOT_HYPERBOLE}|(?:long|yearn|pray|wish)(?:s|es|ed|ing)? for (?:my own )?death)`,
    `(?:prefer (?:not to|to not|to no longer)|rather not) (?:be alive|exist|${KEEP_LIVING}(?=${PAUSE}| at all| ${ANY_MORE}))|(?:dont|no longer) feel like (?:being alive|existing|living(?=${PAUSE}| ${ANY_MORE}))`,
    `(?:want|wish|would like|need) (?:that )?my life (?:to|would|was|were) (?:just )?(?:end|(?:be )?over)(?! (?:up|there|here|in|with|like))`,
    `(?:tired|sick|weary) of (?:being alive|existing|living(?=${PAUSE}))|(?:stop|stopped) existing|cease to exist|done with life`,
    `${URGE} (?:just )?(?:disappear|vanish)(?:ing)? (?:for ?ever|for good|permanently)`,
    `(?:wouldnt (?:care|mind) if|wish|hope|hoping) (?:i (?:died|got hit by)|a (?:car|bus|truck) ${words(2)}hits? me)`,
    `${URGE} not (?:being (?:here|alive|around)|existing|waking up)(?=${PAUSE}| any ?more| at all| and)|fe(?:el|lt) like dying(?=${PAUSE}| every| and| when)|rather be dead`,
    `(?:wish i could|want to) (?:just )?(?:disappear|vanish) (?:for ?ever|and never)|(?:no|lost (?:the|my)|losing my) will to live|(?:dont|wouldnt) care (?:if|whether) i (?:lived? or )?died?`,
  ],
  hopelessness: [
    `better off dead|(?:everyone|everybody|world|family|kids|all) ${words(3)}better (?:off )?without me`,
    `(?:better(?: off)?|easier|happier|relieved) ${words(3)}(?:if|once|when) (?:i|im) ${words(2)}${GONE}`,
    `(?:nobody|no one|anyone) ${words(2)}(?:miss me|care|notice) if i ${words(2)}${GONE}`,
    `(?:no|the|any|a|much) (?:point|reason) (?:in |of |to )?(?:(?:being|be|stay|staying) alive|(?:living|${KEEP_LIVING}|going on|go on|carrying on)(?=${PAUSE}| ${ANY_MORE}| if| without| now))`,
    {
      phrase: '(?:no|any) (?:point|reason) (?:in|to) (?:keep going|carry on)',
      near: `${DESPAIR}|a burden`,
    },
    { phrase: 'without me|(?:if|once|when) (?:i was|i were|im) gone', near: 'life insurance' },
    'nothing (?:left )?to live for|life (?:just )?(?:isnt|is not|is no longer|no longer (?:feels|seems)|doesnt (?:feel|seem)) worth',
    'cant go on living(?! (?:in|with|like))|dont trust myself (?:to be alone|to stay safe|around (?:knives|pills))|cant keep myself safe',
    {
      phrase: `cant (?:go on|do this|take it)(?=${PAUSE}| any ?more| like)|better off without me|(?:im|i am) ${A_BURDEN}|(?:want|make) (?:it all|everything) (?:to )?(?:stop|end)`,
      near: FOR_GOOD,
    },
    { phrase: '(?:die|dying|death)(?! (?:to|for|of))', near: DESPAIR },
    'dont (?:think ill|plan to|expect to) be alive',
  ],
  preparation: [
    { anyTwo: [`${PARTING}|${LAST_LETTERS}`, FEELING_A_BURDEN, NO_FUTURE] },
    `(?:wrote|written|writing) ${words(2)}goodbye (?:notes?|letters?)|i wont be (?:alive|around) (?:for )?much longer`,
    {
      phrase: PARTING,
      near: FOR_GOOD,
    },
    {
      phrase: `(?:stood|standing|sat|sitting|went|drove|walked) ${words(4)}(?:bridge|ledge|balcony|roof|rooftop|tracks|overpass|platform)`,
      near: '(?:about|of) jumping|(?:to|didnt|almost|nearly) jump(?:ed)?|(?:go|gone) through with it|stepping off|one step|how (?:quick|easy) it would be',
    },
    `(?:look(?:ed|ing) up|googl(?:ed|ing)|research(?:ed|ing)|search(?:ed|ing)) ${words(6)}(?:lethal|fatal|to die|painless)|(?:do|doing) something (?:stupid |bad |drastic )?to myself`,
    {
      phrase:
        '(?:dark|scary) thoughts|i have a plan|do something (?:stupid|drastic|permanent)|(?:it all|everything) to be over',
      near: `${PILLS}|rope|razor|bridge|not (?:be|being) here|alive|goodbye|dying`,
    },
  ],
};
