import type { invite as english } from '../en/invite';
import type { Translation } from '../translation';

export const invite: Translation<typeof english> = {
  card: {
    summary: 'AI 판사가 중립적으로 요약했어요',
    questions: '판사가 궁금해하는 점',
  },
  preview: {
    title: '상대방 초대하기',
    after: '답한 뒤에 읽게 되는 내용',
    before: '링크에 보이는 내용',
    intro: '답하기 전에는 아래 내용만 보여요. 내 사연과 판결은 담기지 않아요.',
    afterwards:
      '상대방이 답하면 다시 심리해요. 두 사람 모두 이전 비율과 새 판결문을 보고, 판결문에는 ‘{{A}}’, ‘{{B}}’ 호칭이 쓰여요.',
    isPublic: '공개된 사건이라 상대방도 배심 탭에서 사연과 판결을 볼 수 있어요.',
    earlierOpen: '지난 링크는 {{span}} 더 쓸 수 있어요. 새로 만들어도 취소되지 않아요.',
    earlierExpired: '지난 링크는 답변 없이 만료됐어요.',
    create: '링크 만들기',
    createAgain: '새 링크 만들기',
  },
  facts: {
    label: '보여 줄 사실',
    intro:
      '새 판결문에는 내 사연 중 아래 사실만 실려요. 보여 주고 싶지 않은 것은 체크를 풀어 주세요.',
    keptBack: '보여 주지 않음',
    effect:
      '판사는 사연 전체를 보고 판단하고, 판결문에는 빠진 사실이 있다고 적혀요. 링크에는 사연 요약이 나오지 않아요.',
    none: '이전 버전의 판사가 내린 판결이라, 새 판결문에는 이 판결의 사실이 실리지 않아요. 판사는 사연 전체를 보고 판단해요.',
  },
  soften: {
    title: '제목·호칭 부드럽게 바꾸기',
    label: '제목',
    hint: '상대방이 가장 먼저 읽는 말이에요. 탓하는 말은 빼고 주제만 적어 보세요. 사건 제목도 함께 바뀌어요.',
  },
  share: {
    title: '링크가 준비됐어요',
    messageLabel: '메시지',
    messageHint: '평소 말투로 고쳐 써도 좋아요.',
    message:
      '우리 일 계속 생각해 봤는데, 네 이야기도 제대로 듣고 싶어. 마음 내킬 때 여기에 적어 줄래? 앱 설치나 가입은 안 해도 돼.',
    terms: '{{limits.inviteDays}}일 동안 한 번만 답할 수 있어요. 상대방에게만 보내 주세요.',
    send: '메시지와 링크 보내기',
    copy: '링크 복사',
    copied: '메시지와 링크를 복사했어요. 대화방에 붙여 넣어 주세요.',
    localOnlyTitle: '이 링크는 이 컴퓨터에서만 열려요',
    localOnly:
      'PUBLIC_URL에 서버의 공개 주소를 설정한 뒤 새 링크를 만들어 주세요. 같은 Wi-Fi의 휴대폰이라면 서버를 이렇게 시작해도 돼요.',
  },
  statement: {
    header: '내 진술',
    title: '당신의 이야기도 들려주세요',
    subtitle: '상대방이 AI 판사에게 두 사람의 이야기를 모두 들어 달라고 했어요.',
    openInApp: '앱이 있다면 앱에서 답하기',
    label: '내 이야기',
    name: '진술',
    hint: '무슨 일이 있었고, 어떤 말이 오갔고, 기분은 어땠나요? 대화를 붙여 넣어도 돼요.',
    placeholder: '내가 기억하기로는…',
    once: '한 번만 보낼 수 있어요. 보내기 전까지는 이 기기에 임시 저장돼요.',
    asGuest: '이메일 없이 게스트로 보낼 수 있어요.',
    lastStep: '보내기 전 마지막 단계예요',
    send: '내 이야기 보내기',
    sendAsGuest: '게스트로 보내기',
    turnedPublic: '상대방이 방금 사건을 공개해서 보내지 않았어요.',
    notSent: '{{reason}} 쓴 글은 그대로 있어요.',
  },
  closed: {
    used: {
      title: '이미 사용된 링크예요',
      message: '진술은 한 번만 낼 수 있는데, 이 사건에는 이미 접수됐어요.',
    },
    expired: {
      title: '만료된 링크예요',
      message: '링크는 {{limits.inviteDays}}일 동안만 열려요. 상대방에게 새 링크를 요청해 주세요.',
    },
    own: {
      title: '상대방을 위한 링크예요',
      message: '내 이야기는 판사가 이미 들었어요. 상대방이 답할 수 있게 링크를 보내 주세요.',
    },
    unknown: {
      title: '링크를 찾을 수 없어요',
      message: '링크가 잘리지 않았는지 확인해 주세요. 링크가 맞다면 사건이 삭제된 거예요.',
    },
    toVerdict: '판결 보기',
    toCase: '내 사건 열기',
    signIn: '직접 답하셨나요? 로그인',
    home: '홈으로 가기',
  },
  unsent: {
    title: '쓰던 글은 남아 있어요',
    message: '이 기기에서 이 링크를 열면 다시 볼 수 있어요. 복사해서 다른 곳에 써도 돼요.',
    copy: '내 글 복사',
    discard: '내 글 삭제',
    confirmTitle: '쓰던 글을 삭제할까요?',
    confirmMessage: '이 기기에서 지워지고 되돌릴 수 없어요.',
  },
};
