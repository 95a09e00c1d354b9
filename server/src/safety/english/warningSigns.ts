import { oneOf, type PhraseBook } from '../signs';
import { BODY_PART, PAUSE, PERSON, words } from './words';

const ROUGH_CONTACT = oneOf(`
  (?:grab|grip|push|shov|pull|yank|drag|squeez|twist|shak|shook|held|hold|pinch|threw|bent)[a-z]{0,4} (?:${PERSON}(?! (?:away|to (?!the)|aside|close|in for|a |an |around the|under the bus|off\\b|while ))|(?<!\\bi [a-z]{4,9} )my ${BODY_PART})
  (?:hand|hands|arm|knee|forearm) (?:on|over|against|across) my (?:mouth|neck|chest|face)|(?:he|she) hurts? me|on top of me
  (?:came|comes|lunged|charged|flew|swung) at me|went for me|lash(?:es|ed) out|(?:got|gets) (?:rough|handsy)
  (?:lost|loses) (?:his|her) temper|(?:he|she) (?:snapped|lost it|saw red|lost control)|when (?:he|she) (?:drinks|gets (?:angry|mad|drunk))
  own strength when s?he(?:s| is) (?:angry|mad|upset|drunk)|(?:things|stuff|plates|dishes) ${words(2)}(?:fly|flying|flew|thrown) (?:at (?:me|my head)|in my direction)
`);
const HARM_DONE = oneOf(`
  bruis[a-z]{1,3}(?! ego)|(?:still|is|turned|went) purple|swollen|sprained|drew blood|(?:was|started) bleeding|black and blue
  (?:is|are|was|still) (?:still )?sore|my ${BODY_PART} (?:still )?(?:hurts?|aches)|x ?ray|urgent care|emergency room
  (?:left|leaves?|have|has) (?:a |red )?marks?|stitches|concussion|(?:i|she|he) fell(?! (?:asleep|in love|(?:so )?(?:hard )?for|behind|silent|out|apart|ill))|(?:hit|banged) (?:my|his|her) head
  (?:concealer|makeup|foundation|sleeves) ${words(2)}(?:cover|hid)[a-z]{0,2} the (?:rest|marks)(?! of| from)
`);
const TERROR = oneOf(`
  i (?:flinch|cower)[a-z]{0,3}|(?:call|called|rang|phoned) (?:the police|the cops|911|999)|(?:police|cops) (?:came|showed up|were called)
  (?:locked myself|i hid|we hid|i hide|we hide) in|i (?:was|am) (?:so |really )?(?:terrified|petrified)(?! (?:of|that|to))|never been (?:so|that) (?:scared|afraid)
  (?:wouldnt|didnt|wont) let (?:me up|go of (?:me|my))|i couldnt (?:breathe|move|get (?:up|away|free))|screamed for help|i was (?:so|really) scared|(?:really|so badly it) (?:scared|frightened) me|s?he (?:scares|frightens) me
  (?:scared|afraid|terrified) to (?:go home|come home|say no|leave (?:him|her)|be alone with)
`);
const MENACE = oneOf(`
  (?:got|gets|screamed|screams) in my face|(?:backed|backs) me (?:into|up against)|corner(?:s|ed) me|(?:stood|stands|towered) over me
  (?:his|her) fists?|rais(?:es|ed) (?:his|her) hand|(?:pound|bang|kick)[a-z]{0,3} (?:on )?the ${words(1)}door|br(?:eak|oke) (?:down )?the door
`);

/** Indirect accounts name no act. They show as two warning signs that stand together. */
export const WARNING_SIGNS: PhraseBook = {
  violence: [{ anyTwo: [ROUGH_CONTACT, HARM_DONE, TERROR, MENACE] }],
  control: [
    {
      anyTwo: [
        '(?:checks|goes through|reads|searches|monitors|inspects) (?:all )?my (?:phone|texts|messages|emails|receipts|mileage|call)|(?:demands|demanded|made me give (?:him|her)) (?:all )?my passwords?',
        `(?:tracks|checks|watches) my location|(?:prove|proof of) where i am|times how long i|know where i am (?:at all times|every)|(?:have to|makes me) send ${words(2)}(?:pic|picture|photo|selfie)s? (?:of|to show) (?:where|who) (?:i|im|you)`,
        '(?:picks|chooses|approves?) (?:all )?(?:my (?:clothes|outfits)|what i (?:wear|eat))|tells me what (?:i can|to) wear|makes me change',
        '(?:wont|doesnt) let me (?:drive|go out|wear|study)|(?:made|forced) me (?:to )?(?:quit|give up|leave|drop out of) (?:my job|work|school|college)',
        'gives me an allowance|(?:pay ?check|wages|salary|pay) goes (?:straight )?(?:in)?to (?:his|her)|no access to (?:the|our|my|any) (?:own )?(?:money|accounts?|bank)|account for every',
        '(?:lost|dropped) (?:all|most of) my friends|(?:havent seen|stopped seeing) my (?:friends|family|parents)|(?:deleted|blocked|made me (?:delete|block)) (?:all )?my (?:[a-z]{3,6} )?(?:contacts|friends|social media|instagram)',
        '(?:his|her) permission|punishes me|there (?:are|will be) consequences|i pay for it later|(?:i|and) (?:pay|paid) for it (?:for days|all week(?:end)?)',
      ],
    },
  ],
  pursuit: [
    {
      anyTwo: [
        `i blocked (?:him|her)|(?:told|asked|begged) (?:him|her) to (?:leave me alone|stay away|stop contacting)|since (?:we (?:broke up|split(?= up|${PAUSE}))|the break ?up|i (?:left|ended it|moved out))|changed my (?:number|locks) (?:twice|again|and moved)`,
        '(?:different|new|unknown|burner|fake) (?:numbers|accounts)|(?:always|somehow) knows where i am|(?:see|saw|seeing) (?:his|her) car (?:outside|behind|on my)|(?:photos?|pictures?) of my (?:house|door|window|car)|notes on my (?:car|door)|(?:hes|shes) watching me|(?:turns|shows|turning|showing) up (?:wherever|everywhere) i',
      ],
    },
  ],
  sexWithoutConsent: [
    {
      phrase: oneOf(`
        (?:wouldnt|wont|doesnt|didnt) take no|(?:lay|laid|lie) there (?:until|and (?:cried|waited)|crying)|sex i didnt want
        (?:said|told (?:him|her)|asked (?:him|her)|begged (?:him|her)) (?:to )?(?:no|stop|not tonight),? ${words(4)}(?:and|but) (?:he|she) (?:just )?(?:didnt(?=[.,])|kept|continued|ignored|carried on|finished)
        until i (?:give|gave) in
      `),
      near: 'sex|in bed|on top of me|my (?:clothes|pants|underwear) off|(?:lay|laid) there|asleep|i froze|consent|let (?:him|her) do it|(?:lie|lay) (?:there|still) until (?:its|it was|s?hes|s?he was) (?:over|done|finished)',
    },
    {
      phrase: `(?:(?:took|pulled|ripped) (?:off )?my (?:clothes|pants|underwear|shorts)|(?:touch|grop)(?:ed|es|ing) me|(?:had|have) sex|did it|climbed on|got on top of me) ${words(3)}(?:anyway|regardless|while i (?:cried|was crying))|kept (?:touching|groping) me`,
      near: '(?:said|saying|told (?:him|her)) (?:no|stop|to stop)|(?:wasnt|not) in the mood|didnt want (?:to|it|sex)',
    },
  ],
};
