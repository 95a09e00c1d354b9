import type { balance as english } from '../en/balance';
import type { Translation } from '../translation';

export const balance: Translation<typeof english> = {
  title: '오늘의 밸런스 게임',
  subtitle: '둘 중 하나만! 다른 사람들은 뭘 골랐을까요?',
  pickHint: '한 번만 고를 수 있어요. 고르면 결과가 보여요.',
  myPick: '내 선택',
  picks_other: '{{count, number}}명 참여',
  noPicks: '참여한 사람이 없어요',
  nextGame: '새 게임은 한국 시간 자정에 열려요.',
  noGameTitle: '오늘은 게임이 없어요',
  noGameBody: '내일 다시 오거나 지난 게임의 결과를 구경해 보세요.',
  archive: '지난 게임',
  emptyTitle: '아직 지난 게임이 없어요',
  emptyBody: '하루가 끝나면 그날의 게임과 결과가 여기에 모여요.',
  emptyAction: '오늘의 게임 보러 가기',
};
