import type { counsel as english } from '../en/counsel';
import type { Translation } from '../translation';

export const counsel: Translation<typeof english> = {
  title: '마음에 걸리는 일이 있나요?',
  subtitle: '싸움은 아니지만 고민될 때. 한 명은 들어 주고, 한 명은 방법을 찾아요.',
  pair: '{{empathy, with}} {{advice}}',
  speaker: { empathy: '{{empathy}} · 공감', advice: '{{advice}} · 조언' },
  about: {
    empathy: '끝까지 듣고 마음을 읽어 줘요.',
    advice: '오늘 할 수 있는 일 하나를 찾아 줘요.',
  },
  start: '고민 털어놓기',
  threads: '내 상담',
  emptyTitle: '아직 상담이 없어요',
  emptyBody:
    '크든 작든 {{empathy, with}} {{advice}}에게 말해 보세요. 다른 사용자에게는 보이지 않아요.',
  emptyAction: '상담 시작하기',
  worry: '고민',
  worryHint: '어떤 상황인지, 어떤 도움이 필요한지 적어 주세요.',
  worryExample: '곧 장거리 연애를 시작하는데 멀어질까 봐 겁이 나요…',
  ask: '{{empathy, with}} {{advice}}에게 물어보기',
  signInFirst:
    '쓰던 글은 남아 있어요. 로그인하면 {{empathy, with}} {{advice}}의 답변을 받을 수 있어요.',
  aiNote:
    '{{empathy, with}} {{advice, topic}} 전문 상담사가 아닌 AI 캐릭터예요. 답변마다 AI 요청을 1회 사용해요.',
  answering: '답변 중',
  failed: '답변 실패',
  finished: '상담 종료',
  turnsLeft_other: '대화 {{count}}번 남음',
  you: '나',
  message: '메시지',
  messagePlaceholder: '더 이야기해 보세요',
  failedBody: '답변을 받지 못했어요. 메시지는 그대로 있고, 요청 횟수도 차감되지 않았어요.',
  editMessage: '메시지 고치기',
  replacing: '보내면 답변받지 못한 메시지가 이 내용으로 바뀌어요.',
  noticeOnly:
    '이 이야기는 사람과 직접 나눴으면 해요. 위의 상담 창구에 꼭 연락해 보세요. 다른 고민은 {{empathy, with}} {{advice, subject}} 함께할게요.',
  report: '이 답변 신고하기',
  delete: '상담 삭제',
  deleteTitle: '이 상담을 삭제할까요?',
  deleteBody: '보낸 메시지와 받은 답변이 모두 영구히 삭제돼요.',
};
