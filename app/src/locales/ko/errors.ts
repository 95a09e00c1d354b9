import type { errors as english } from '../en/errors';
import type { Translation } from '../translation';

export const errors: Translation<typeof english> = {
  code: {
    unreachable: '서버에 연결할 수 없어요. 오프라인 상태인지 확인해 주세요.',
    timeout: '서버 응답이 너무 늦어요.',
    invalidInput: '입력한 내용을 확인하고 다시 보내 주세요.',
    otherLanguage: '판사는 한국어와 영어만 읽을 수 있어요. 둘 중 하나로 적어 주세요.',
    nothingNew: '사연에 이미 있는 내용이에요. 판사가 아직 듣지 못한 일을 적어 주세요.',
    wrongCode: '코드가 틀렸거나 만료됐어요. 다시 확인하거나 새 코드를 받아 주세요.',
    oauthFailed: '로그인을 마치지 못했어요. 다시 시도하거나 이메일 코드를 이용해 주세요.',
    unauthenticated: '로그인이 만료됐어요. 다시 로그인해 주세요.',
    onboardingRequired: '먼저 배심원 프로필을 만들어 주세요.',
    signInRequired: '로그인이 필요해요.',
    forbidden: '이 계정으로는 할 수 없어요.',
    ownInvite: '이 링크는 상대방을 위한 링크예요.',
    ownCase: '내 사건에는 투표할 수 없어요.',
    notFound: '삭제됐거나, 숨겨졌거나, 비공개로 바뀌었을 수 있어요.',
    editConflict: '다른 곳에서 먼저 수정해서 저장하지 않았어요. 두 글 중 하나를 골라 주세요.',
    wrongState: '그사이 상태가 바뀌어 지금은 할 수 없어요.',
    mustStayPrivate: '이 사건은 공개할 수 없어요.',
    replayLimit: '이 사건의 대화 재연 {{limits.replaysPerCase}}번을 모두 썼어요.',
    turnLimit: '이 상담의 대화 {{limits.counselTurns}}번을 모두 썼어요. 새 상담을 시작해 주세요.',
    alreadyVoted: '이미 선택했어요.',
    gameClosed: '마감된 게임이에요.',
    profileLocked: '프로필은 {{limits.profileEditDays}}일에 한 번 바꿀 수 있어요.',
    inviteUsed: '이미 사용된 링크예요.',
    inviteExpired: '만료된 링크예요. 상대방에게 새 링크를 요청해 주세요.',
    bodyTooLarge: '내용이 너무 길어요. 줄여서 다시 보내 주세요.',
    unreadableImage: '열 수 없는 사진이 있어요. PNG, JPEG, WebP로 저장된 캡처를 골라 주세요.',
    noChatInImage: '대화를 찾지 못한 사진이 있어요. 말풍선이 보이는 캡처를 골라 주세요.',
    imageTooLarge: '너무 커서 읽을 수 없는 사진이 있어요. 한 화면씩 찍은 캡처를 골라 주세요.',
    dailyLimit:
      '오늘의 AI 요청 {{limits.aiRequestsPerDay}}회를 모두 썼어요. 한국 시간 자정에 다시 채워져요.',
    tooManyFailures: '오늘 실패한 AI 요청이 너무 많아요. 한국 시간 자정 이후에 다시 시도해 주세요.',
    rateLimited: '시도가 너무 잦아요. 몇 분 뒤에 다시 해 주세요.',
    internal: '서버에 문제가 생겼어요.',
    queueFull: '지금은 법정이 붐벼요. 몇 분 뒤에 다시 시도해 주세요.',
    judgeUnavailable: '지금은 AI 판사를 이용할 수 없어요.',
    modelFailed: 'AI가 답변을 마치지 못했어요.',
    mailUnavailable: '이메일을 보내지 못했어요. 잠시 뒤에 다시 시도해 주세요.',
    unavailable: '지금은 서버를 이용할 수 없어요.',
  },
  ai: {
    modelFailed: 'AI가 답변을 마치지 못했어요. 쓴 글은 그대로 있고, 요청 횟수는 차감되지 않았어요.',
    judgeUnavailable:
      '지금은 AI 판사를 이용할 수 없어요. 쓴 글은 그대로 있고, 요청 횟수는 차감되지 않았어요.',
    otherLanguage:
      '판사는 한국어와 영어만 읽을 수 있어요. 사연을 둘 중 하나로 고쳐서 다시 접수해 주세요. 요청 횟수는 차감되지 않았어요.',
    noDispute: '이 사연에서는 두 사람 사이의 다툼을 찾지 못했어요. 요청 횟수는 차감되지 않았어요.',
  },
};
