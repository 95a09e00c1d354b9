import type { replay as english } from '../en/replay';
import type { Translation } from '../translation';

export const replay: Translation<typeof english> = {
  title: '대화 재연',
  fromOne: '한쪽 진술을 바탕으로 AI가 재구성했어요',
  fromBoth: '양쪽 진술을 바탕으로 AI가 재구성했어요',
  quotedFromOne: '한쪽 진술에 적힌 그대로예요(진위 미확인)',
  quotedFromBoth: '진술에 적힌 그대로예요(진위 미확인)',
  fromOwnExhibit: '내가 낸 대화 그대로예요(진위 미확인)',
  fromExhibit: '{{name, subject}} 낸 대화 그대로예요(진위 미확인)',
  quoted: '인용',
  aboutTime: '{{time}}쯤',
  gap: {
    later: '{{span}} 뒤',
    aboutLater: '약 {{span}} 뒤',
    nextDay: '다음 날 · {{later}}',
    midnight: '자정을 넘겨서',
  },
  turningPoint: {
    title: '결정적 순간',
    closed: '어떻게 말하면 좋았을지 보기',
    opened: '이렇게 말했다면 어땠을까요?',
  },
  ending: {
    withQuotes: '‘인용’ 표시가 있는 말은 진술에서 그대로 가져왔어요. 나머지는 AI의 짐작이에요.',
    verbatim: '모든 메시지를 진술에서 그대로 가져왔어요.',
    guessedTimes: '‘쯤’이 붙은 시각은 진술에 없어서, 순서만 알 수 있게 넣었어요.',
    noQuotes: '진술에서 그대로 가져온 말은 없어요. 모두 AI의 짐작이에요.',
  },
  report: '이 답변 신고하기',
  play: '재생',
  pause: '일시 정지',
  playAgain: '처음부터 재생',
  showAll: '모두 보기',
  toNewest: '최신 메시지로 이동',
  position: '{{shown}} / {{total}}',
  allShown: '메시지 총 {{total}}개',
  kept: { take: '재연 {{number}}', back: '이전 재연', forward: '다음 재연' },
  first: {
    title: '그날의 대화를 다시 볼까요?',
    message: 'AI가 그날의 다툼을 두 사람의 메신저 대화로 재연해요.',
    ofExhibit: '첨부한 대화를 적힌 시각 그대로, 한 글자도 바꾸지 않고 재생해요.',
    quotes: '실제로 한 말에는 ‘인용’ 표시가 붙어요. 나머지는 AI가 재구성해요.',
    turningPoint: '결정적 순간을 누르면 어떻게 말하면 좋았을지 볼 수 있어요.',
    button: '대화 재연하기',
  },
  another: {
    left: '{{remaining}}번 남음',
    button: '새로 재연하기, {{remaining}}번 남음',
    title: '새로 재연할까요?',
    message: 'AI가 같은 날을 새롭게 재연해요. 이미 만든 재연은 그대로 남아요.',
    confirm: '새로 재연하기',
  },
  cost: {
    member: 'AI 요청 1회를 써요(오늘 {{left}}회 남음).',
    anyone: 'AI 요청 1회를 써요.',
    remaining: '이 사건의 재연은 {{limits.replaysPerCase}}번 중 {{remaining}}번 남았어요.',
  },
  signInFirst: '로그인하고 재연하기',
  pending: {
    title: '대화를 재연하고 있어요',
    message: '몇 분 걸릴 수 있어요. 나갔다 돌아와도 괜찮아요.',
  },
  failedForFree: '{{reason}} 재연과 요청 횟수는 차감되지 않았어요.',
  none: {
    title: '볼 수 있는 재연이 없어요',
    juror: '재연은 두 당사자만 만들 수 있는데, 아직 만들지 않았어요.',
    private: '이 사건의 재연은 두 당사자만 볼 수 있어요.',
    unheard: '양쪽 이야기를 들은 판결이 나오면 만들 수 있어요.',
    spent:
      '재연 {{limits.replaysPerCase}}번이 모두 상대방의 사연만으로 만들어져서 보여 드릴 수 없어요.',
  },
};
