export const board = {
  title: 'The board',
  subtitle: 'Dating, daily life or anything else. No names, only juror numbers.',
  write: 'Write a post',
  mine: 'My posts',
  post: 'Post',
  comments_one: '{{count}} comment',
  comments_other: '{{count}} comments',
  empty: {
    title: 'No posts yet',
    public: 'Ask a question or tell a story, and other jurors can reply.',
    mine: 'What you post on the board will be listed here.',
    action: 'Start a conversation',
  },
  form: {
    new: 'New post',
    edit: 'Edit post',
    title: 'Title',
    body: 'Body',
    placeholder: 'What’s on your mind?',
    publish: 'Post',
    audience:
      'Anyone can read this, with your juror number, gender and age band. Phone numbers, e-mail addresses and @handles are masked.',
  },
};
