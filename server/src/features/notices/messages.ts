import type { Language, NoticeKind, NotificationSettings } from '@couple-verdict/contract';

export interface NoticeMessage extends Record<Language, [title: string, body: string]> {
  setting: keyof NotificationSettings;
  neverByEmail?: true;
}

/** Fixed words, because a lock screen or a mailbox can be read by anyone nearby. */
export const MESSAGES: Record<NoticeKind, NoticeMessage> = {
  verdictReady: {
    setting: 'verdicts',
    en: ['The verdict is in', 'Open the app to read it.'],
    ko: ['판결이 나왔어요', '앱에서 확인해 보세요.'],
  },
  hearingFailed: {
    setting: 'verdicts',
    en: ['The hearing did not finish', 'Open the app to see what to do next.'],
    ko: ['심리를 마치지 못했어요', '앱에서 확인해 보세요.'],
  },
  partnerWantsToTalk: {
    setting: 'partner',
    en: ['Your partner would rather talk', 'The link stays open.'],
    ko: ['상대방이 직접 이야기하고 싶어 해요', '링크는 계속 열려 있어요.'],
  },
  partnerAnswered: {
    setting: 'partner',
    en: ['Your partner has answered', 'The case is being heard again.'],
    ko: ['상대방이 진술했어요', '사건을 다시 심리하고 있어요.'],
  },
  secondHearingEnded: {
    setting: 'verdicts',
    // It comes minutes after the answer, which one party wrote and the other was e-mailed about.
    neverByEmail: true,
    en: ['The second hearing has ended', 'Open the app to see how it came out.'],
    ko: ['두 번째 심리가 끝났어요', '앱에서 결과를 확인해 보세요.'],
  },
  casePublished: {
    setting: 'partner',
    en: ['Your case is now public', 'Jurors can read it. Open the app to review it.'],
    ko: ['사건이 공개됐어요', '배심원이 읽을 수 있어요. 앱에서 확인해 보세요.'],
  },
  ruleProposed: {
    setting: 'partner',
    en: ['Your partner proposed a rule', 'It stands once you both agree.'],
    ko: ['상대방이 우리 규칙을 제안했어요', '두 사람이 모두 동의하면 정해져요.'],
  },
  ruleAgreed: {
    setting: 'partner',
    en: ['Your rule is agreed', 'Open the app to read it.'],
    ko: ['우리 규칙이 정해졌어요', '앱에서 확인해 보세요.'],
  },
  checkInDue: {
    setting: 'verdicts',
    en: ['Did it help?', 'A few days have passed. Tell us in the app how things are.'],
    ko: ['도움이 됐나요?', '며칠이 지났어요. 요즘 어떤지 앱에서 알려 주세요.'],
  },
  newComment: {
    setting: 'comments',
    en: ['A new comment', 'A juror has commented. Open the app to read it.'],
    ko: ['새 댓글이 달렸어요', '앱에서 확인해 보세요.'],
  },
};
