import type { Language } from '@couple-verdict/contract';

export type Degree = 'even' | 'slightly' | 'more' | 'mostly';

/** The court's fixed forms. They hold the decision, and take their content from the record. */
export interface Phrases {
  someTopic: string;
  issue: {
    act(party: string, deed: string): string;
    unowned(deed: string): string;
    conduct(party: string, other: string, topic: string): string;
  };
  against(party: string, fact: number, teller: string | null): string;
  turnsOn(fact: number): string;
  onTheWhole(party: string): string;
  inFavour(party: string, fact: number): string;
  admitted(party: string): string;
  guess(party: string, line: string): string;
  finding: Record<'normal' | 'blunt', Record<Degree, (party: string) => string>>;
  headline(finding: string, deed: string): string;
  outweighs(deed: string, otherDeed: string, degree: Degree): string;
  restsOn(fact: number | undefined): string;
  /** Of the party less at fault, when no act of theirs is at issue. */
  lesserShare(party: string, isSizeable: boolean): string;
  closeCall: string;
  oneSide: string;
  keptBack: string;
  order: {
    apologise(party: string, other: string, topic: string): string;
    listen(party: string, other: string): string;
  };
  apology: {
    action(other: string, deed: string | null, topic: string): string;
    line(deed: string | null, topic: string): string;
  };
  request: {
    action(other: string, topic: string): string;
    line(topic: string): string;
    /** From the party more at fault, when no one act of theirs is on the record. */
    offer(topic: string): string;
  };
  together: { action(topic: string): string; line(rule: string | null, topic: string): string };
  summary(topic: string): string;
  questions(topic: string): string[];
}

const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

const en: Phrases = {
  someTopic: 'what happened',
  issue: {
    act: (party, deed) => `Whether ${party} is at fault for ${deed}.`,
    unowned: (deed) => `Whether ${deed} was wrong, and who answers for it.`,
    conduct: (party, other, topic) => `Whether ${party} treated ${other} fairly over ${topic}.`,
  },
  against: (party, fact, teller) =>
    `Against ${party}: fact ${fact}${teller ? `, as ${teller} tells it` : ''}.`,
  turnsOn: (fact) => `The case turns on fact ${fact}.`,
  onTheWhole: (party) =>
    `No single act stands out, but the record as a whole weighs against ${party}.`,
  inFavour: (party, fact) => `For ${party}, the court keeps fact ${fact} in mind.`,
  admitted: (party) => `It counts for ${party} that they told the court of it themself.`,
  guess: (party, line) => `For ${party}, who has not been heard, the court can only guess. ${line}`,
  finding: {
    normal: {
      even: () => 'The fault is evenly shared',
      slightly: (party) => `${party} is slightly more at fault`,
      more: (party) => `${party} is more at fault`,
      mostly: (party) => `${party} bears most of the fault`,
    },
    blunt: {
      even: () => 'Nobody wins this one: both made the mess',
      slightly: (party) => `Neither comes out of this well, and ${party} does slightly worse`,
      more: (party) => `No sugar-coating: ${party} is more at fault`,
      mostly: (party) => `It is not even close: this one is on ${party}`,
    },
  },
  headline: (finding, deed) => `${finding}, for ${deed}.`,
  outweighs: (deed, otherDeed, degree) =>
    `${capitalised(deed)} weighs ${{ even: 'as much as', slightly: 'a little more than', more: 'more than', mostly: 'far more than' }[degree]} ${otherDeed}.`,
  restsOn: (fact) => `The court rests this on ${fact ? `fact ${fact}` : 'the record as a whole'}.`,
  lesserShare: (party, isSizeable) =>
    isSizeable
      ? `${party}’s share is for their part in the quarrel as a whole, not for any one act.`
      : `Nothing that ${party} did weighs as much.`,
  closeCall: 'This is a close call, and a fair listener could see it the other way.',
  oneSide: 'Only {A} has been heard, so the ruling may change when {B} answers.',
  keptBack: '{A} kept some facts off this paper. They were weighed all the same.',
  order: {
    apologise: (party, other, topic) =>
      `${party} shall apologise to ${other} over ${topic}, today, with no “but”.`,
    listen: (party, other) =>
      `${party} shall tell ${other} plainly what would help, and hear the answer out.`,
  },
  apology: {
    action: (other, deed, topic) =>
      `Apologise to ${other} for ${deed ?? `your part in the quarrel over ${topic}`}, and say what will change.`,
    line: (deed, topic) => `I'm sorry for ${deed ?? `my part in our fight over ${topic}`}.`,
  },
  request: {
    action: (other, topic) =>
      `Tell ${other} calmly how the quarrel over ${topic} felt, and ask for one change.`,
    line: (topic) =>
      `I'm still hurt about ${topic}, and I'd rather fix it than fight. Can I tell you what I need?`,
    offer: (topic) =>
      `I keep thinking about ${topic}. Will you tell me how it looked from your side?`,
  },
  together: {
    action: (topic) => `Sit down for ten minutes, phones away, and settle one rule about ${topic}.`,
    line: (rule, topic) =>
      rule
        ? `Can we make this our rule? ${rule}`
        : `Can we agree on how we handle ${topic} next time?`,
  },
  summary: (topic) =>
    `{A} has told the court about a disagreement over ${topic}, and the judge wants your side.`,
  questions: (topic) => [
    `How do you remember the quarrel over ${topic}?`,
    'What did you need at the time?',
    'Is there anything that you would do differently?',
  ],
};

const ko: Phrases = {
  someTopic: '이번',
  issue: {
    act: (party, deed) => `${party}이 ${deed}이 잘못인지 여부`,
    unowned: (deed) => `${deed}이 잘못인지 여부`,
    conduct: (party, other, topic) =>
      `${topic} 문제에서 ${party}이 ${other}을 충분히 배려했는지 여부`,
  },
  against: (party, fact, teller) =>
    `${party}에게 불리한 사정은 ${teller ? `${teller}이 진술한 ` : ''}인정사실 ${fact}항이다.`,
  turnsOn: (fact) => `이 사건의 중심은 인정사실 ${fact}항이다.`,
  onTheWhole: (party) => `하나의 행동을 꼽기는 어려우나, 전체 경위는 ${party}에게 불리하다.`,
  inFavour: (party, fact) => `${party}에 대하여는 인정사실 ${fact}항의 사정을 함께 참작한다.`,
  admitted: (party) => `${party}이 이를 스스로 밝힌 점은 유리하게 참작한다.`,
  guess: (party, line) => `${party}의 말은 아직 듣지 못해 추측할 뿐이지만, ${line}`,
  finding: {
    normal: {
      even: () => '두 사람의 잘못이 비슷하다',
      slightly: (party) => `${party}의 잘못이 조금 더 크다`,
      more: (party) => `${party}의 잘못이 더 크다`,
      mostly: (party) => `잘못은 대부분 ${party}에게 있다`,
    },
    blunt: {
      even: () => '도긴개긴, 둘 다 잘한 것 하나 없다',
      slightly: (party) => `둘 다 잘한 것 없고, ${party}이 조금 더 못했다`,
      more: (party) => `돌려 말하지 않겠다. ${party}이 더 잘못했다`,
      mostly: (party) => `따질 것도 없다. 이건 ${party} 잘못이다`,
    },
  },
  headline: (finding, deed) => `${finding}. ${deed} 때문이다.`,
  outweighs: (deed, otherDeed, degree) =>
    `${deed}이 ${otherDeed}${{ even: '만큼', slightly: '보다 조금 더', more: '보다', mostly: '보다 훨씬' }[degree]} 무겁다.`,
  restsOn: (fact) => `그 근거는 ${fact ? `인정사실 ${fact}항` : '전체 경위'}에 있다.`,
  lesserShare: (party, isSizeable) =>
    isSizeable
      ? `${party}의 몫은 특정한 행동이 아니라 다툼 전체의 경위에 따른 것이다.`
      : `${party}에게는 그만큼 무거운 잘못을 찾을 수 없다.`,
  closeCall: '근소한 차이여서, 듣는 사람에 따라 달리 볼 수도 있다.',
  oneSide: '{A}의 말만 들은 판단이므로, {B}이 진술하면 달라질 수 있다.',
  keptBack: '{A}이 일부 사실을 이 판결문에 싣지 않기로 했으나, 판단에는 모두 반영했다.',
  order: {
    apologise: (party, other, topic) =>
      `${party}은 오늘 안에 ${other}에게 ${topic} 문제를 변명 없이 사과하라.`,
    listen: (party, other) =>
      `${party}은 ${other}에게 바라는 것을 분명히 말하고, 그 대답을 끝까지 들으라.`,
  },
  apology: {
    action: (other, deed, topic) =>
      `${deed ?? `${topic} 문제로 마음을 상하게 한 것`}을 ${other}에게 사과하고, 무엇을 바꿀지 말한다.`,
    line: (deed, topic) => `${deed ?? `${topic} 문제로 속상하게 한 것`}, 정말 미안해.`,
  },
  request: {
    action: (other, topic) =>
      `${topic} 문제로 어떤 마음이었는지 ${other}에게 차분히 말하고, 바라는 것 하나를 부탁한다.`,
    line: (topic) =>
      `${topic} 문제로 아직 속상해. 싸우고 싶은 게 아니라 풀고 싶어. 내가 바라는 걸 말해도 될까?`,
    offer: (topic) => `${topic} 문제가 계속 마음에 걸려. 너는 어땠는지 말해 줄래?`,
  },
  together: {
    action: (topic) => `휴대폰을 내려놓고 10분만 마주 앉아, ${topic} 문제의 규칙을 하나 정한다.`,
    line: (rule, topic) =>
      rule
        ? `우리 이렇게 정하면 어때? ‘${rule}’`
        : `우리 ${topic} 문제, 다음엔 어떻게 할지 같이 정해 볼까?`,
  },
  summary: (topic) =>
    `{A}이 ${topic} 문제로 생긴 다툼을 접수했어요. 판사가 양쪽 이야기를 듣고 싶어 해요.`,
  questions: (topic) => [
    `${topic} 문제를 어떻게 기억하고 있나요?`,
    '그때 어떤 사정이 있었나요?',
    '돌아보면 다르게 하고 싶은 것이 있나요?',
  ],
};

export const PHRASES: Record<Language, Phrases> = { en, ko };
