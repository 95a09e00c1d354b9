import type { inbox as english } from '../en/inbox';
import type { Translation } from '../translation';

export const inbox: Translation<typeof english> = {
  title: '알림함',
  withNews: '{{name}}, 읽지 않음',
  unread: '새 소식',
  markAllRead: '모두 읽음',
  kind: {
    verdictReady: '판결이 나왔어요',
    hearingFailed: '심리를 마치지 못했어요',
    partnerWantsToTalk: '상대방이 직접 이야기하고 싶어 해요',
    partnerAnswered: '상대방이 진술했어요',
    secondHearingEnded: '두 번째 심리가 끝났어요',
    casePublished: '사건이 공개됐어요',
    ruleProposed: '상대방이 우리 규칙을 제안했어요',
    ruleAgreed: '우리 규칙이 정해졌어요',
    checkInDue: '도움이 됐나요?',
    newComment: '새 댓글이 달렸어요',
  },
  empty: {
    title: '새 소식이 없어요',
    body: '판결, 상대방의 답변, 댓글 소식이 여기에 모여요.',
    action: '내 사건 보기',
  },
  email: {
    label: '이메일',
    offer: '새 소식을 메일로 받기',
    detail: '{{email}} 주소로 보내요. 사건 내용은 담기지 않고, 언제든 끌 수 있어요.',
  },
};
