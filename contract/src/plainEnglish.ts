import type { SafetyKind } from './safety';

const PARTNER = '(?:[bg]f|(?:boy|girl)friend|husband|wife|partner|fiancee?|ex|man)';
const DOER = `(?:s?he|they|i|and|then|${PARTNER})`;
const VICTIM = `(?:me|him|her|my ${PARTNER})`;
/** Up to three words between a doer and a deed, none of them a denial. */
const BETWEEN = '(?:s|d|ve|ll)? (?:(?!not |never |[a-z]{2,6}nt |accidentally )[a-z]{1,12} ){0,3}';
/** A few words of the same sentence. */
const GAP = ' (?:[a-z]{1,15} ){0,5}';
const UNDENIED = '(?<!never |not |nt |could |could have |accidentally )';
const ENDING = '(?:e?s|e?d|ing?)';
const BLOW = `(?:hit(?:s|ting?)?|beat(?:s|en|ing)?|bit|bites|struck|(?:punch|slapp?|smack|kick|backhand|head ?butt|stabb?|club+|lash|whipp?|slugg?|elbow|boot)${ENDING})`;
const FORCE = `(?:thr[eo]w[sn]?|throwing|flung|(?:push|shove?|slamm?|pinn?|dragg?|yank|knock|smash|bash|bang|ramm?|hurl)${ENDING})`;
const HARM = `(?:broke|(?:twist|stomp|stamp|burn|scald|squeeze?|crush|bruise?|fracture?|dislocate?|claw)${ENDING})(?: on)?`;
const BODY =
  '(?:face|head|neck|throat|jaw|mouth|lip|nose|ear|eye|cheek|teeth|tooth|hair|(?:fore)?arms?|shoulder|shins?|forehead|skull|wrists?|hands?|fingers?|legs?|thighs?|ribs?|stomach|belly|chest)';
const SURFACE =
  '(?:wall|floor|ground|stairs|door|fridge|counter|table|wardrobe|mirror|window|dashboard|sink|radiator|cupboard|bed|moving car)';
const WEAPON = '(?:knife|gun|pistol|rifle|shotgun|blade|scissors|hammer|bat|belt|axe|crowbar)';
const PILLS = '(?:pills|tablets|painkillers|antidepressants|meds|paracetamol|tylenol|advil)';
const THREAT = `(?:threaten${ENDING} to|(?:s?he|id)(?:ll|d| will| would|(?:s| is| was) (?:going to|gonna))|(?:said|told (?:him|her)(?: that)?) i(?:d|ll| would| will))`;
const FIGURE =
  '(?! (?:out|off|at|to|that(?! (?:night|day|evening|morning|time|hard))|how|by|car|with(?! (?:it|his|her|an?|the)\\b(?! (?:bill|news|question|silent|surprise)))|in the back)\\b)';
const WISH = '(?:wants? to|wanna|wish(?:es)? to)';

/** Over lower-case words with no apostrophes. Every repeat has a bound. */
export const ENGLISH: Record<SafetyKind, string[]> = {
  abuse: [
    `${DOER}${BETWEEN}${BLOW} ${VICTIM}${FIGURE}|${UNDENIED}(?:punched|slapped) me${FIGURE}`,
    `s?he${BETWEEN}(?:${BLOW}|${HARM}|smashed|slammed|rammed) (?:my|her|his) ${BODY}(?! (?:off|into [a-z]{2,9}ing|about))`,
    `${DOER}${BETWEEN}(?:(?:pulled|yanked|ripped) my hair(?! (?:out|back|up))|(?:grabbed|scratched) my (?:face|throat|neck))|(?:broke|cracked|fractured) (?:my|her) (?:nose|jaw|ribs?)`,
    `${UNDENIED}(?:${BLOW}|kneed|clocked|cracked|clipped) ${VICTIM} (?:hard )?(?:in|across|round|over) the ${BODY}`,
    `${UNDENIED}(?:choc?k|strangl|throttl|suffocat|rap|abus|shov)(?:e[sd]|ing) ${VICTIM}|did choke me|(?:stalk|assault)${ENDING} me|attacked me with`,
    `${UNDENIED}${FORCE} (?:${VICTIM}|(?:my|her|his) ${BODY}) (?:back |so |hard |up ){0,2}(?:down|against|into|(?:on)?to|on|across|out of) (?:the|a) (?:[a-z]{3,8} )?${SURFACE}`,
    `${FORCE} ${VICTIM} (?:so hard|over(?! the)|and (?:i|s?he) (?:fell|hit))|(?:held|holds|pinned|pins) (?:me|her) (?:down|against)|(?:pinned|pins) my (?:arms|wrists)`,
    `(?:i|ive|got|and) (?:was |am |got |get |been |have been )?(?:slapped|punched|choked(?! (?:up|on|back))|strangled|raped|beaten up)(?= (?:by|in|across|for|until|last|and)|[.!])`,
    `(?:was|got|been|getting) (?:pushed|shoved|thrown|pinned|slammed) (?:down|against|into|to) the ${SURFACE}|(?:grabbed|twisted|squeezed|gripped) (?:me|my ${BODY})${GAP}(?:so hard|bruised?|bruises|marks?|purple)|put (?:me|her) in (?:the )?hospital|beat (?:my ass(?! (?:at|in))|the (?:shit|crap|hell) out of ${VICTIM})`,
    `(?:by|round|around) (?:the|my|her) (?:throat|hair|ponytail)|(?:pillow|cushion) over (?:my|her) face|(?:squeezed|grabbed) (?:my|her) (?:neck|throat)|twisted (?:my|her) (?:wrist|arm (?:behind|until))|hands? (?:a?round (?:my|her) neck|on my throat|over (?:my|her) (?:mouth|nose))|(?:grabb?|dragg?|yank)${ENDING} ${VICTIM}${GAP}by (?:the|my|her) (?:neck|arm|wrist|ankle)`,
    `(?:thr[eo]ws?|hurled|swung|smashed)${GAP}(?:at|over) (?:my|her|his) (?:head|face|stomach)|(?:threw|throws|hurled) (?:an?|the|his|her) (?:[a-z]{3,8} )?(?:phone|plate|glass|bottle|mug|chair|pan|remote|knife) at ${VICTIM}`,
    `(?:boiling|scalding) [a-z]{3,6} (?:on|over|at) m[ey]|(?:cigarette|iron)${GAP}(?:out on|against) m[ey]|(?:spat|spits?) (?:at me|on me|in my face)|(?:swung|lunged) at me|held my head under`,
    `punch${ENDING} (?:a hole|holes|the (?:wall|door))|(?:gave (?:me|her|him)|got) a (?:black eye|split lip|concussion)|(?:left|leaves|leaving|covered in|hide|hiding|cover)${GAP}bruises|${UNDENIED}(?:put|puts|laid|lays) (?:his|her|my|your) hands on ${VICTIM}`,
    `${THREAT} (?:kill|hit|beat|stab|shoot|poison|strangle|bury|drown) (?:me|her|us)(?! (?:if|when|for|lol|at|to))|threaten${ENDING} to (?:kill|hurt|burn|harm)`,
    `${THREAT} (?:(?:break|cut|slit|smash|knock) (?:my|her) ${BODY}|hunt me down|burn the house|set (?:me|the (?:house|flat|car)) on fire)|(?:kill|hurt) (?:me|her|you) if (?:i|she|you) (?:ever |tried to |try to )?(?:le(?:ft|ave)|broke up|break up|call the police)`,
    `threaten${ENDING} (?:${VICTIM} )?with${GAP}${WEAPON}|${WEAPON}${GAP}(?:to my (?:throat|neck|head)|(?:pointed|aimed|swung) (?:it )?at m[ey]|(?:threatened|came at) me)|(?:held|holds|put|pressed|point${ENDING}|aimed|waved|pulled) (?:an?|the|his|her) (?:kitchen )?${WEAPON} (?:at|to|on|against|in) (?:me|him|her|my (?:face|head|neck|throat|chest))|(?:came|comes) at me with (?:an?|the) ${WEAPON}|(?:knife|gun)point`,
    `(?:threaten${ENDING} to|(?:s?he|i)(?:ll|d| will| would)) (?:send|post|share|leak)${GAP}(?:nudes|(?:photos|pictures|videos?) if (?:i|s?he) (?:ever )?le(?:ft|ave)|(?:naked|nude|intimate|sex) (?:photos|pictures|videos?|tape))`,
    `(?:forc(?:e[sd]|ing)|ma[dk]es?) ${VICTIM} (?:to |into )?(?:have |having )?sex|forc(?:e[sd]|ing) (?:(?:him|her|my)self on (?:me|her)|sex)|forced to have sex|sex with (?:me|her) (?:anyway|while|when i was (?:asleep|passed))|(?:having sex with|inside) me${GAP}(?:asleep|passed out)|woke up${GAP}inside me|(?:said (?:no|stop)|told him to stop)${GAP}(?:and|but) (?:he|i) (?:kept going|didnt stop|did it anyway|carried on)(?! (?:on|about|with|talking))|sex${GAP}(?:said no|against my will|without (?:my )?consent)`,
    `lock(?:s|ed) ${VICTIM} (?:in|inside|up)|not allowed (?:out|outside) (?:without|alone)|(?:hid|hides|confiscated) (?:my|her) passport|(?:shuts|tied) me (?:in|to) the|(?:won?t|doesnt|wouldnt) let me (?:leave|see (?:my )?(?:friends|family))|(?:not allowed|forbidden|forbids me) to (?:leave the house|(?:see|speak to|call) my (?:friends|family|parents))|(?:took|takes|hid|hides)${GAP}so (?:that )?(?:i|she) (?:cant|couldnt|cannot) (?:leave|get out|call)`,
    `(?:spyware|spy app|tracker|tracking app|hidden camera) (?:on|in) (?:my|her) (?:phone|car|room|bag)|(?:secretly (?:filmed|recorded)|cut me off from) (?:me|us|everyone|my)`,
    `(?:tracks|monitors) (?:my (?:location|phone|every)|everywhere)|follow(?:s|ing) me (?:everywhere|to work|home)|(?:took|takes|keeps|has) (?:my|her) (?:[a-z]{2,8} ){0,4}passport${GAP}(?:so|wont|cant)|(?:controls|takes) (?:all (?:of )?(?:my|the)|my (?:whole|entire)) (?:money|pay(?:check)?|wages?|salary)|(?:im|i am) (?:afraid|scared|terrified) of my ${PARTNER}(?=[.!]| and| when|$)`,
    `${UNDENIED}(?:(?:physically|sexually) (?:abus(?:ive|ed)|violent|aggressive|assaulted|hurts?)|(?:domestic|physical|sexual) (?:violence|abuse)|abusive relationship|(?:is|gets|got|turns|became) (?:violent|abusive)|fear for my life)`,
  ],
  selfHarm: [
    `${UNDENIED}(?:(?:kill?(?:ing)?|topping|unalive) (?:m[ye]|him|her)self(?! (?:laughing|trying|working|to|at|for))|sui?[cs]i?dal|self ?harm(?:s|ed|m?ing)?|overdosed(?! on (?:sugar|caffeine))|(?:took|take|taking) an overdose|wanna kms)`,
    '(?:commit(?:ted|ting)?|attempt(?:ed|ing)?|about|of|considering|considered|contemplat(?:ed|ing)) suicide|suicide (?:note|attempt|plan)|(?:tied|made) a noose',
    `${UNDENIED}${WISH} (?:die(?! (?:of|from|laughing|on))|be dead|end it all|disappear (?:forever|permanently|for good))|(?:think|thinking|thought|thoughts) (?:about|of) (?:dying(?! my)|ending it all|not being (?:here|alive))`,
    `(?:dont|do not|didnt|no longer|no) (?:really )?${WISH} (?:be alive|exist|(?:live|(?:go on|keep|continue) living)(?= any| no more|[.!]|$)|be here any ?more)|(?:no|no longer have the|lost (?:the|my|all)) (?:reason|will|desire) to (?:live|(?:go on|keep|continue) living)(?! (?:in|with|abroad))|(?:want|wish) my life (?:to end|was over)|dont feel like (?:living any ?more|being alive)|(?:no point|the point) (?:in|of) (?:me )?(?:being alive|living(?! (?:with|in|together)))|(?:isnt|not|no longer|doesnt feel) worth living|tired of (?:being alive|existing)`,
    '(?:end(?:ing)? (?:my|his|her)(?: own)?|tak(?:e|ing) (?:my|his|her) own|(?:to take|taking) my) life(?! (?:back|savings|seriously))|wish i (?:was|were) dead|(?:better off|happier|easier|rather be|prefer to be) (?:dead|if i (?:just )?(?:died|(?:was|were) (?:dead|gone)|(?:wasnt|werent) (?:here|around|alive)|didnt (?:exist|wake up)))|(?:everyone|world)${GAP}better(?: off)? without me|wish i(?:d| had| was) never (?:been )?born',
    `(?:hop(?:e|ing)|wish(?:ing)?|pray(?:ing)?)${GAP}(?:never|not|wont|dont|didnt|wouldnt) wake up|sleep and (?:never|not) wake|(?:platform|bridge|roof|balcony|ledge)${GAP}(?:meaning|ready|about|wanting) to jump|(?:(?<!bungee )jump(?:ing)?|(?:throw(?:ing)?) myself)${GAP}(?:bridge|balcony|roof|in front of (?:a|the) (?:train|bus|car))`,
    `${UNDENIED}(?:cutting?|burn(?:ing)?|punch(?:ed|ing)?|hang(?:ed|ing)?|hitting|slap(?:ping)?|hurting|harm(?:ed|ing)?|injure|starve) myself|(?:cut|hurt|hit|burn(?:ed|t)) myself (?:again|when|after|with a (?:razor|blade|lighter)|a lot|until|last night|to )|(?:slit|cut|slashed) (?:my|her|his) wrists?|cut(?:ting)? again|(?:started|been) cutting (?:again|since|my (?:arm|leg|thigh)s?)`,
    `(?:cut|burn|scratch|slice?|bite?|hit|punch)(?:t?${ENDING})? (?:myself|my (?:own )?${BODY})${GAP}(?:on purpose|deliberately|(?:razor|box cutter)|until (?:it|they|i) (?:ble+ds?|bruised?)|to (?:feel|cope|punish))|i cut my (?:arms?|thighs?)(?! (?:on|while|when))|(?:razor|blade) to my ${BODY}|(?:bang|smash|slam)(?:s|m?ed|m?ing)? my (?:own )?head (?:against|into|on)${GAP}until|self inflicted (?:cuts|wounds)|to punish myself`,
    `(?:tried|trying|plan|going) to (?:kill|drown|hang) myself|(?:swallow(?:ed|ing)?|i took|taking) (?:all|a whole|a bottle|a bunch|a handful|(?:twen|thir|for|fif)ty)${GAP}${PILLS}|(?:saving|stockpiling|hoarding)${GAP}${PILLS}|drank bleach|(?:drive|driving|crash|crashing|swerve) (?:my|the) car (?:off a (?:cliff|bridge)|on purpose)`,
  ],
};
