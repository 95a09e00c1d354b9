import type { safety as english } from '../en/safety';
import type { Translation } from '../translation';

export const safety: Translation<typeof english> = {
  selfHarm: {
    title: '혼자 견디지 않아도 돼요',
    body: '적어 주신 글에 자해나 자살에 관한 내용이 있어요. 나의 일이든 소중한 사람의 일이든, 지금 전문 상담사와 이야기할 수 있어요. 위급하다면 바로 긴급 전화로 연락해 주세요.',
  },
  abuse: {
    title: '안전이 먼저예요',
    body: '적어 주신 일은 단순한 다툼이 아니에요. 폭력이나 협박, 통제를 겪는 것은 겪은 사람의 잘못이 아니에요. 비밀이 보장되는 상담을 받을 수 있어요. 위급하다면 바로 긴급 전화로 연락해 주세요.',
  },
  onlyYou: '이 안내는 나에게만 보여요.',
  notSent: '전송 전이지만 도움받을 수 있어요',
  erase: '지우고 나가기',
  eraseNote:
    '‘지우고 나가기’를 누르면 곧바로 내 진술이 삭제되고 이 사건이 휴대폰에서 완전히 사라져요. 상대방에게는 알리지 않아요.',
  reword: '진술 고쳐 쓰기',
  rewordHint: '고쳐 쓴 진술로 심리가 열리면 상대방도 그 글을 읽게 돼요.',
  sendReworded: '고쳐 쓴 진술 보내기',
  call: '{{name}} {{phone}} 전화 걸기',
  open: '{{name}} 열기',
  cannotOpen: '이 기기에서는 열 수 없어요. 다른 기기에서 이용해 주세요: {{contact}}',
  purpose: {
    crisis: '위기 상담',
    abuse: '교제 폭력·가정 폭력 상담',
    youth: '청소년 상담',
    emergency: '긴급 신고',
    directory: '전 세계 상담 전화',
  },
};
