import type { me as english } from '../en/me';
import type { Translation } from '../translation';

export const me: Translation<typeof english> = {
  title: '내 정보',
  guest: '게스트',
  requestsLeft: '오늘 남은 AI 요청',
  guestBanner:
    '로그인하면 사건 접수, 투표, 글쓰기를 할 수 있고, 다른 기기에서도 같은 배심원 번호를 쓸 수 있어요.',
  activity: '활동',
  myCases: '내 사건',
  myPosts: '내 글',
  blocked: '차단한 배심원',
  settings: '설정',
  account: '계정',
  language: { title: '언어', system: '자동', en: 'English', ko: '한국어' },
  appearance: { title: '화면 모드', system: '자동', light: '라이트', dark: '다크' },
  profile: {
    title: '프로필',
    rule: '{{limits.profileEditDays}}일에 한 번 바꿀 수 있어요. 이미 한 투표에는 반영되지 않아요.',
    locked:
      '프로필은 {{limits.profileEditDays}}일에 한 번 바꿀 수 있어요. {{date}}에 다시 바꿀 수 있어요.',
    confirmTitle: '프로필을 바꿀까요?',
    confirmBody:
      '새 프로필: {{traits}}. 앞으로 {{limits.profileEditDays}}일 동안은 다시 바꿀 수 없어요.',
    confirm: '프로필 바꾸기',
    saved: '프로필을 저장했어요',
  },
  notifications: {
    title: '알림',
    offTitle: '푸시 알림이 꺼져 있어요',
    offBody: '푸시 없이도 앱을 쓸 수 있어요. 자리를 비운 사이의 소식은 알림함에 모여요.',
    inbox: '항상 켜져 있어요. 새 소식이 있으면 점이 표시돼요.',
    topics: '이럴 때 메일로 알려 주세요',
    verdicts: '판결이 나왔거나 안부를 물을 때',
    partner: '상대방이 답하거나 우리 사건에서 무언가 했을 때',
    comments: '댓글이 달렸을 때',
    noMail: '이 서버는 메일을 보내지 않아요.',
    noAddress: '이메일 주소로 로그인하면 메일로도 소식을 받을 수 있어요.',
  },
  privacy: {
    title: '개인정보와 문의',
    stored: {
      title: '저장하는 정보',
      body: '서버에는 배심원 번호, 성별, 연령대, 설정, 로그인한 이메일 주소, 그리고 작성한 글과 투표·신고·차단 내역이 계정에 연결되어 저장돼요. 이 기기에는 로그인 정보, 임시 저장한 글, 최근에 읽은 내용이 저장돼요.',
    },
    seen: {
      title: '볼 수 있는 사람',
      body: '다른 사용자에게는 배심원 번호, 성별, 연령대만 보여요. 비공개 사건은 나와 내가 초대한 상대방만 볼 수 있고, 상대방에게는 사연 대신 중립적인 요약이 보여요. 공개 사건은 양쪽 진술이 모두에게 보여요. 상담 내용은 나에게만 보여요. 서버 운영자는 신고 검토 등을 위해 데이터베이스를 열람할 수 있어요.',
    },
    ai: {
      title: 'AI',
      inside: 'AI는 이 서버의 컴퓨터에서 직접 실행돼요. 사연은 외부 AI 서비스로 전송되지 않아요.',
      outside:
        '사연, 진술, 상담 질문은 외부 AI 서비스로 전송돼요. 이메일 주소와 배심원 번호는 보내지 않아요.',
    },
    deleting: {
      title: '삭제',
      body: '계정을 삭제하면 사건, 글, 댓글, 투표, 상담, 신고, 차단 내역과 이메일 주소가 지워져요. 다른 사람의 사건에 낸 진술은 작성자 없이 남아요. 그날의 AI 요청 횟수는 그날이 끝날 때까지 보관돼요. 로그아웃하면 이 기기에 저장된 글과 내용이 지워져요.',
    },
    tracking: { title: '추적', body: '광고와 분석 도구를 쓰지 않아요.' },
    contact: { title: '문의', missing: '이 서버의 운영자가 연락처를 등록하지 않았어요.' },
  },
  download: '내 데이터 내려받기',
  signOut: {
    label: '로그아웃',
    title: '로그아웃할까요?',
    body: '이 기기에 임시 저장한 글과 목록이 지워져요. 사건은 계정에 그대로 남아요.',
  },
  deletion: {
    label: '계정 삭제',
    title: '계정을 삭제할까요?',
    body: '사건, 글, 댓글, 투표, 상담이 모두 영구히 지워져요. 다른 사람의 사건에 낸 진술은 작성자 없이 남아요. 되돌릴 수 없어요.',
    confirm: '모두 삭제',
    done: '계정을 삭제했어요.',
  },
};
