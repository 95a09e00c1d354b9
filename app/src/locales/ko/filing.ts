import type { filing as english } from '../en/filing';
import type { Translation } from '../translation';

export const filing: Translation<typeof english> = {
  title: '사건 접수',
  refileTitle: '고쳐서 다시 접수하기',
  draftKept: '쓰는 글은 이 기기에 임시 저장돼요',
  caseTitle: {
    label: '제목',
    hint: '사연에서 골라 드려요. 초대하면 상대방에게도 보여요.',
    placeholder: '기념일에 연락 없이 늦었어요',
  },
  story: {
    label: '사연',
    placeholder:
      '친구에게 말하듯 {{min}}자 이상 적어 주세요. 카카오톡이나 왓츠앱 대화를 붙여 넣어도 돼요.',
  },
  help: {
    title: '어떻게 쓸지 막막하다면',
    body: '질문 세 개에 하나씩 답해 보세요',
    moreTitle: '있었던 일 하나만 들려주세요',
    more: '판사는 그날 두 사람이 한 말과 행동을 알아야 해요. 싸움보다 고민에 가깝다면 상담사가 들어 줄게요.',
    questions: '질문 세 개에 답하기',
    counsel: '이 글로 상담받기',
  },
  questions: {
    place: '질문 {{place}} / {{total}}',
    happened: {
      ask: '무슨 일이 있었나요?',
      how: '하루만 골라, 언제 누가 무엇을 했는지 순서대로 적어 주세요.',
      example: '금요일 일곱 시에 저녁 약속이 있었어요. 남자친구는 오십 분 늦게 왔어요…',
    },
    said: {
      ask: '어떤 말이 오갔나요?',
      how: '누가 뭐라고 했는지 그대로 적어 주세요. 내가 한 말도요.',
      example: '남자친구는 “먼저 시켜”라고 했고, 저는 “됐어”라고 했어요…',
    },
    theirs: {
      ask: '상대방은 뭐라고 할까요?',
      how: '그쪽 사정도 공평하게요. “남자친구는”, “아내는”처럼 시작해 주세요.',
      example: '남자친구는 회의가 길어졌다고 해요…',
    },
    soFar: '지금까지 쓴 사연',
    previous: '이전',
    next: '다음',
    skip: '건너뛰기',
    done: '내 사연 보기',
  },
  speaker: {
    name: '대화 속 내 이름',
    found: '대화를 붙여 넣으셨네요. 누가 한 말인지 판사에게 알려 주세요.',
    question: '이 중 누가 나인가요?',
    none: '여기에 없어요',
    onlyPartner: '내가 아니라 상대방이에요',
  },
  labels: {
    A: '내 호칭',
    B: '상대방 호칭',
    hint: '판결문에 쓰이는 호칭이에요. 실명 대신 별명을 써 주세요.',
  },
  mode: {
    label: '판사의 말투',
    normal: '일반',
    blunt: '직설',
    sample: {
      normal: '“늦은 사정은 이해되나, 짧은 연락 한 통이면 긴 기다림은 없었을 것이다.”',
      blunt: '“50분 동안 휴대폰을 쥐고도 한마디가 없었다. 못 한 게 아니라 안 한 것이다.”',
    },
    note: '예시 문장이에요. 말투가 달라도 과실 비율은 같아요.',
  },
  visibility: {
    label: '공개 범위',
    private:
      '나만 볼 수 있어요. 상대방을 초대해도 사연은 열어 볼 수 없어요. 중립적인 요약과, 사실관계가 담긴 최종 판결만 전달돼요.',
    public: '판결이 나오면 누구나 읽고 투표하고 댓글을 달 수 있어요.',
  },
  publish: {
    title: '이 사건을 공개할까요?',
    body: '상대방을 포함해 누구나 사연 전체와 판결, 내 배심원 번호와 성별, 연령대를 볼 수 있어요. 이 번호는 내 게시글과 댓글에도 표시돼요.',
    undo: '전화번호, 이메일 주소, @아이디는 가려지지만 이름은 가려지지 않아요. 언제든 다시 비공개로 바꿀 수 있어요.',
    confirm: '공개하기',
    confirmFiling: '공개로 접수하기',
  },
  submit: '판결 받기',
  cost: 'AI 요청 1회를 사용해요. 오늘 {{left}}회 남았어요.',
  limitTitle: '오늘 남은 요청이 없어요',
  limitKept: '쓰던 글은 그대로 남아 있어요.',
  signInFirst: '아직 접수되지 않았고, 쓰던 글은 남아 있어요. 접수하려면 로그인이 필요해요.',
  replaces: '새로 접수하면 판결이 나오지 않은 이전 사건은 지워져요.',
  clear: {
    action: '처음부터 다시 쓰기',
    title: '처음부터 다시 쓸까요?',
    body: '여기에 쓴 내용이 이 기기에서 지워져요.',
    confirm: '쓰던 글 지우기',
  },
};
