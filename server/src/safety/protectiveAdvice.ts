import type { Counsellor, Language } from '@couple-verdict/contract';

/**
 * What Counsel says in a thread that tells of abuse, one entry a turn. Advice that suits a quarrel
 * can get someone hurt, so no model writes here. The writer may be on either side of the harm.
 */
export const AFTER_ABUSE: Record<Language, Record<Counsellor, string>[]> = {
  en: [
    {
      empathy:
        'It took courage to write this down. Nobody causes or deserves being hurt, threatened or controlled, whatever came before it.',
      advice:
        'If you are being hurt, do not confront them or announce that you are leaving: that is when the danger rises. Call a helpline from a phone that they can’t check. If you did the harm, keep your distance, and call a helpline for help to stop.',
    },
    {
      empathy:
        'Love, fear and doubt can all be there at once. Good days in between don’t make what happened small.',
      advice:
        'Tell one person you trust, and agree on a word that means “call for help”. Choose now where you would go at night. An apology or couples counselling won’t make this safe.',
    },
    {
      empathy: 'You don’t have to decide everything today. Going at your own pace is not weakness.',
      advice:
        'Keep ID, keys, medicine and some money where you can reach them, or with a friend. If things heat up, stay near a way out and away from the kitchen. In danger, call the emergency number.',
    },
    {
      empathy:
        'Carrying this alone is exhausting. You deserve someone who can stay with you in it.',
      advice:
        'See a doctor about any injury, and today if anything pressed on your neck. Keep dates, photos and messages somewhere only you can open. If your phone may be checked, delete this conversation.',
    },
    {
      empathy: 'Your questions matter, and they deserve more than an app can give.',
      advice:
        'A helpline can go through your own situation with you, including children, money and housing. You don’t need to be sure that it counts, or be ready to leave.',
    },
  ],
  ko: [
    {
      empathy:
        '이 이야기를 꺼내는 데 큰 용기가 필요했겠어요. 그 전에 무슨 일이 있었든, 맞거나 협박당하거나 통제당해도 되는 사람은 없어요.',
      advice:
        '피해를 입고 있다면 맞서거나 떠나겠다고 미리 알리지 마세요. 그때 가장 위험해져요. 상대가 볼 수 없는 전화로 상담 기관에 연락해 보세요. 해를 끼친 쪽이라면 거리를 두고, 멈추기 위한 상담을 받으세요.',
    },
    {
      empathy:
        '사랑과 두려움과 망설임이 한꺼번에 들 수 있어요. 좋은 날이 있다고 해서 그 일이 작아지지는 않아요.',
      advice:
        '믿을 만한 한 사람에게 알리고, “도움을 불러 줘”라는 뜻의 암호를 정해 두세요. 밤에 갈 곳도 미리 정해 두세요. 사과나 커플 상담으로는 안전해지지 않아요.',
    },
    {
      empathy: '오늘 모든 걸 결정하지 않아도 돼요. 내 속도로 가는 건 약한 게 아니에요.',
      advice:
        '신분증, 열쇠, 약, 비상금을 바로 챙길 수 있는 곳이나 친구 집에 두세요. 분위기가 험해지면 부엌을 피하고 출구 가까이에 있으세요. 위험하면 바로 긴급 전화를 거세요.',
    },
    {
      empathy: '혼자 견디느라 많이 지쳤겠어요. 곁에서 함께해 줄 사람이 필요한 일이에요.',
      advice:
        '다친 곳이 있으면 진료를 받고, 목이 눌린 적이 있다면 오늘 가세요. 날짜와 사진, 메시지는 나만 열 수 있는 곳에 보관하세요. 상대가 휴대폰을 볼 수 있다면 이 대화는 지우세요.',
    },
    {
      empathy: '지금 하는 고민은 모두 중요해요. 앱이 줄 수 있는 것보다 더 깊은 답을 받아야 해요.',
      advice:
        '상담 기관에서는 아이, 돈, 지낼 곳까지 내 상황에 맞춰 함께 살펴봐 줘요. 폭력인지 확신이 없어도, 떠날 준비가 안 됐어도 괜찮아요.',
    },
  ],
};

/** Opens the advice on a message that tells of self-harm. */
export const AFTER_SELF_HARM: Record<Language, string> = {
  en: 'First, tell a helpline or someone you trust today, and put anything that could do harm out of reach.',
  ko: '먼저 오늘 안에 상담 전화나 믿을 만한 사람에게 이야기하고, 위험한 물건은 손이 닿지 않는 곳에 두세요.',
};
