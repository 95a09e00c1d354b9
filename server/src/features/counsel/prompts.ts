import { COUNSELLOR_NAMES, type Counsellor, type Language } from '@couple-verdict/contract';

const { en, ko } = COUNSELLOR_NAMES;

/** Who speaks in the thread so far, and what stands before its newest message. */
export type Speakers = Record<'user' | 'latest' | Counsellor, string>;

interface Wording {
  speakers: Speakers;
  questions: Record<Counsellor, string>;
  /** Follows a question once the thread has told of self-harm. */
  extraCare: string;
}

export const WORDING: Record<Language, Wording> = {
  en: {
    speakers: { ...en, user: 'Me', latest: 'My new message' },
    questions: {
      empathy: `That is my worry. You are ${en.empathy}, my warm friend. In two short sentences, tell me how I must feel about what I just wrote, and why that makes sense. Give no advice.`,
      advice: `That is my worry. You are ${en.advice}, my plain-spoken friend. In two short sentences, answer what I just wrote with one specific thing that I can do today. No sympathy, diagnosis or quotation marks.`,
    },
    extraCare: 'I am having a very hard time, so be gentle.',
  },
  ko: {
    speakers: { ...ko, user: '나', latest: '나의 새 메시지' },
    questions: {
      empathy: `제 고민이에요. 당신은 다정한 친구 ${ko.empathy}예요. 방금 쓴 일로 제 마음이 어떨지 해요체 두 문장으로 공감해 주세요. 조언은 하지 마세요.`,
      advice: `제 고민이에요. 당신은 담백한 친구 ${ko.advice}이에요. 방금 쓴 일에 대해 오늘 할 수 있는 구체적인 행동 하나를 해요체 두 문장으로 알려 주세요. 위로와 따옴표는 빼 주세요.`,
    },
    extraCare: '제가 지금 많이 힘드니 부드럽게 말해 주세요.',
  },
};
