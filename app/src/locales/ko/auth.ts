import type { auth as english } from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof english> = {
  welcome: {
    title: '모든 다툼에는\n두 사람의 입장이 있어요.',
    subtitle: 'AI 판사에게 이야기하고, 판결과 화해 방법을 받아 보세요.',
    submit: '배심원 번호 받기',
    haveAccount: '이미 계정이 있어요',
  },
  profile: {
    gender: '성별',
    ageBand: '연령대',
    anonymous: '모든 활동은 익명이에요. 다른 사람에게는 배심원 번호와 이 두 가지만 보여요.',
  },
  notice: {
    entertainment: '판결은 AI가 작성해요. 재미와 참고를 위한 것이며, 법적 효력은 없어요.',
    outside: '판결을 위해 사연이 외부 AI 서비스로 전송돼요.',
    agree: '확인했고 동의해요',
    privacy: '내 정보는 어떻게 쓰이나요?',
  },
  assigned: {
    title: '법정에 오신 것을 환영해요',
    body: '앱 어디에서나 이름 대신 이 번호가 쓰여요.',
    enter: '법정 들어가기',
  },
  signIn: {
    title: '이메일로 로그인',
    body: '사건 접수, 투표, 글쓰기에는 계정이 필요해요. 이메일 주소는 다른 사용자에게 보이지 않아요.',
    textKept: '쓰던 글은 그대로 남아 있어요.',
    email: '이메일',
    send: '코드 받기',
  },
  oauth: { or: '또는', continue: '간편 로그인으로 계속하기' },
  code: {
    title: '코드를 입력해 주세요',
    sentTo: '{{email}}의 코드는 {{limits.emailCode.minutes}}분 동안 쓸 수 있어요.',
    checkInbox: '받은편지함과 스팸함을 확인해 주세요.',
    onConsole: '이 서버는 이메일을 보내지 않아요. 코드는 서버 콘솔에 표시돼요.',
    standIn: '테스트 서버의 코드는 {{code}}이에요.',
    label: '{{limits.emailCode.digits}}자리 코드',
    incomplete: '{{limits.emailCode.digits}}자리를 모두 입력해 주세요.',
    resend: '새 코드 받기',
    resendIn: '{{seconds}}초 뒤에 새 코드 받기',
    resent: '새 코드를 발급했어요.',
    otherAddress: '다른 주소 쓰기',
  },
  again: {
    ended: '로그인이 만료됐어요. 다시 로그인하면 하던 곳에서 이어 갈 수 있어요.',
    startOver: '처음부터 시작',
    startOverTitle: '이 기기에서 처음부터 시작할까요?',
    startOverBody: '이 기기에 임시 저장한 글과 목록이 지워지고, 새 배심원 번호를 받게 돼요.',
  },
};
