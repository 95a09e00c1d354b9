import type { community as english } from '../en/community';
import type { Translation } from '../translation';

export const community: Translation<typeof english> = {
  you: '나',
  author: '글쓴이',
  edited: '수정됨',
  hidden: '숨김',
  hiddenTitle: '신고가 접수되어 숨겨졌어요',
  hiddenBody: '운영자가 복구하기 전에는 다른 배심원에게 보이지 않아요.',
  options: { case: '사건 메뉴', post: '글 메뉴', comment: '댓글 메뉴' },
  remove: {
    post: { title: '이 글을 삭제할까요?', message: '댓글도 함께 삭제되고, 되돌릴 수 없어요.' },
    comment: { title: '이 댓글을 삭제할까요?', message: '삭제하면 되돌릴 수 없어요.' },
  },
  unsaved: { message: '아직 저장하지 않은 내용이에요.', discard: '되돌리기' },
  conflict: {
    title: '그사이 다른 곳에서 이렇게 저장했어요',
    takeSaved: '저장된 글로 바꾸기',
    keepMine: '내가 쓰던 글로 계속하기',
  },
  comments: {
    heading: '댓글',
    field: '댓글',
    placeholder: '댓글을 남겨 보세요',
    edit: '댓글 수정',
    sent: '댓글을 남겼어요',
    emptyTitle: '아직 댓글이 없어요',
    emptyBody: '솔직하되 다정하게 남겨 주세요.',
    emptyAction: '첫 댓글 쓰기',
  },
  report: {
    action: '신고',
    title: {
      case: '사건 신고',
      post: '글 신고',
      comment: '댓글 신고',
      verdict: '판결 신고',
      replay: '대화 재연 신고',
      counsel: '상담 답변 신고',
    },
    effect: {
      content:
        '운영자가 검토해요. 신고가 {{limits.reportsToHide}}건 쌓이면 검토 전까지 숨겨지고, 누가 신고했는지는 글쓴이에게 알리지 않아요.',
      ownCase:
        '당사자의 신고는 한 건만으로도 운영자가 검토할 때까지 공개가 중단돼요. 상대방에게는 숨겨진 사건으로 표시돼요.',
      answer: '운영자가 AI의 답변을 읽고, 필요하면 그 바탕이 된 글도 확인해요.',
    },
    reason: '사유',
    reasons: {
      abusive: '욕설·혐오',
      identifying: '개인정보 노출',
      sexual: '음란한 내용',
      spam: '스팸·광고',
      noConsent: '공개를 원하지 않아요',
      harmful: '위험한 조언',
      invented: '지어낸 내용',
      other: '기타',
    },
    note: '자세한 내용',
    optional: '선택 사항',
    send: '신고하기',
    sent: '신고가 접수됐어요.',
  },
  block: {
    action: '이 배심원 차단',
    title: '{{juror, object}} 차단할까요?',
    message:
      '이 배심원의 사건, 글, 댓글이 보이지 않아요. 상대에게는 알리지 않고, 내 정보에서 해제할 수 있어요.',
    confirm: '차단',
    done: '{{juror, object}} 차단했어요',
    listTitle: '차단한 배심원',
    since: '{{date}}부터',
    undo: '차단 해제',
    undoFor: '{{juror}} 차단 해제',
    emptyTitle: '차단한 배심원이 없어요',
    emptyBody: '사건, 글, 댓글의 메뉴에서 차단할 수 있어요.',
    emptyAction: '게시판으로 가기',
  },
};
