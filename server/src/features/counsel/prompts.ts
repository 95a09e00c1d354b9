import type { Counsellor, Language } from '@couple-verdict/contract';

/** What stands before each earlier message, each earlier piece of advice, and the newest message. */
export type Speakers = Record<'user' | 'advice' | 'latest', string>;

interface Question {
  ask: string;
  /** Taken in turn. A begun sentence holds the voice, and keeps an answer from repeating the last. */
  openings: string[];
}

interface Wording {
  speakers: Speakers;
  first: Record<Counsellor, Question>;
  followUp: Record<Counsellor, Question>;
  /** Follows a question once the thread has told of self-harm. */
  extraCare: string;
}

export const WORDING: Record<Language, Wording> = {
  en: {
    speakers: { user: 'Me', advice: 'Advice I got', latest: 'My new message' },
    first: {
      empathy: {
        ask: 'That is my worry. As a warm friend, say in two short, simple sentences that you understand how I feel. Give no advice.',
        openings: ['It sounds like'],
      },
      advice: {
        ask: 'That is my worry. As a plain-spoken friend, give me one specific thing to do about it, in two short sentences with no quotation marks.',
        openings: ['Today,'],
      },
    },
    followUp: {
      empathy: {
        ask: 'As a warm friend, say in one short, simple sentence how I must feel now. Give no advice.',
        openings: ['It makes sense that you feel', 'No wonder you feel', 'I can see why you feel'],
      },
      advice: {
        ask: 'As a plain-spoken friend, answer my new message in two short sentences with no quotation marks. Say something different from the advice I got.',
        openings: ['Then you could', 'You might'],
      },
    },
    extraCare: 'I am having a very hard time, so be gentle.',
  },
  ko: {
    speakers: { user: '나', advice: '받은 조언', latest: '나의 새 메시지' },
    first: {
      empathy: {
        ask: '제 고민이에요. 다정한 친구처럼 제 마음에 공감하는 말을 해요체로 짧게 해 주세요. 조언은 하지 마세요.',
        openings: ['마음이 많이'],
      },
      advice: {
        ask: '제 고민이에요. 제가 할 수 있는 구체적인 행동 하나를 따옴표 없이 해요체로 짧게 알려 주세요.',
        openings: ['오늘은 먼저'],
      },
    },
    followUp: {
      empathy: {
        ask: '다정한 친구처럼 새 메시지에 공감하는 말을 해요체 한 문장으로 해 주세요. 조언은 하지 마세요.',
        openings: ['그래서 더', '그런 상황이면', '듣고 보니'],
      },
      advice: {
        ask: '새 메시지에 맞는 구체적인 방법 하나를 따옴표 없이 해요체로 짧게 알려 주세요. 받은 조언과는 달라야 해요.',
        openings: ['그렇다면', '이번에는'],
      },
    },
    extraCare: '제가 지금 많이 힘드니 부드럽게 말해 주세요.',
  },
};
