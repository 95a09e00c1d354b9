import type { jury as english } from '../en/jury';
import type { Translation } from '../translation';

export const jury: Translation<typeof english> = {
  title: '배심원석',
  subtitle: 'AI 판사의 판결, 여러분 생각은 어떤가요?',
  sort: { label: '사건 정렬', newest: '최신순', votes: '투표순' },
  empty: {
    title: '아직 공개된 사건이 없어요',
    body: '사건을 접수하고 공개하면 다른 배심원의 생각을 들을 수 있어요.',
  },
  votes_other: '{{count, number}}표',
  private: '비공개 사건이라 배심원에게는 보이지 않아요. 투표와 댓글은 그대로 남아 있어요.',
  readVerdict: '판결문 전체 보기',
  readVerdictAndReplay: '판결문과 대화 재연 보기',
  question: '누구 잘못이 더 클까요?',
  moreAtFault: '{{name}} 잘못이 더 커요',
  equal: '둘 다 똑같아요',
  equalShort: '반반',
  hint: {
    notVoted: '투표하면 결과를 볼 수 있어요.',
    voted: '비밀 투표이고, 언제든 바꿀 수 있어요.',
    party: '내 사건에는 투표할 수 없어요.',
  },
  result: { title: '배심원과 판사', jury: '배심원단', judge: 'AI 판사' },
  spoken:
    '{{group}}, {{votes}}: {{nameA}} 잘못 {{A}}%, 둘 다 똑같음 {{equal}}%, {{nameB}} 잘못 {{B}}%',
  charts: {
    gender: '성별 의견',
    ageBand: '연령대별 의견',
    others: '그 외',
    everyone: '전체',
    pooled: '한 사람의 표가 드러나지 않도록 인원이 적은 그룹은 합쳐서 보여 드려요.',
    tooFew: '{{limits.votesForCharts}}표가 모이면 성별·연령대별 의견을 볼 수 있어요.',
  },
};
