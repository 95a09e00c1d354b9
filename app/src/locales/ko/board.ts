import type { board as english } from '../en/board';
import type { Translation } from '../translation';

export const board: Translation<typeof english> = {
  title: '익명 게시판',
  subtitle: '연애도 일상도, 이름 없이 편하게 이야기해요.',
  write: '글쓰기',
  mine: '내가 쓴 글',
  post: '게시글',
  comments_other: '댓글 {{count}}',
  empty: {
    title: '아직 글이 없어요',
    public: '질문이나 이야기를 올리면 다른 배심원이 댓글을 남길 수 있어요.',
    mine: '게시판에 쓴 글이 여기에 모여요.',
    action: '첫 글 쓰기',
  },
  form: {
    new: '새 글',
    edit: '글 수정',
    title: '제목',
    body: '내용',
    placeholder: '어떤 이야기를 나누고 싶으세요?',
    publish: '올리기',
    audience:
      '배심원 번호, 성별, 연령대와 함께 누구에게나 보여요. 전화번호, 이메일 주소, @아이디는 가려져요.',
  },
};
