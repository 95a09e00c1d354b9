import type { Language, NotificationSettings } from '@couple-verdict/contract';

type PushMessage = { setting: keyof NotificationSettings } & Record<
  Language,
  [title: string, body: string]
>;

/** Fixed words, because a lock screen can be read by anyone nearby. */
export const PUSH_MESSAGES = {
  verdictReady: {
    setting: 'verdicts',
    en: ['The verdict is in', 'Open the app to read it.'],
    ko: ['판결이 나왔어요', '앱에서 확인해 보세요.'],
  },
  partnerAnswered: {
    setting: 'partner',
    en: ['Your partner has answered', 'The case is being heard again.'],
    ko: ['상대방이 진술했어요', '사건을 다시 심리하고 있어요.'],
  },
  casePublished: {
    setting: 'partner',
    en: ['Your case is now public', 'Jurors can read it. Open the app to review it.'],
    ko: ['사건이 공개됐어요', '배심원이 읽을 수 있어요. 앱에서 확인해 보세요.'],
  },
  newComment: {
    setting: 'comments',
    en: ['A new comment', 'A juror has commented. Open the app to read it.'],
    ko: ['새 댓글이 달렸어요', '앱에서 확인해 보세요.'],
  },
} satisfies Record<string, PushMessage>;
export type PushKind = keyof typeof PUSH_MESSAGES;
