export const corrections = {
  amend: {
    open: 'Something is missing',
    title: 'Add what is missing',
    about:
      'You can add to your story once. The judge hears it again, and the new ruling replaces this one, whichever way it goes.',
    field: 'What is missing',
    name: 'The addition',
    example: 'I had told him twice that week how much the evening meant to me.',
    whilePublic: 'Jurors can’t see the case while it is heard.',
    send: 'Amend and hear it again',
    hearing: 'Hearing it again, as amended',
    ruling: 'Amended ruling · one side heard',
    onPaper: 'Amended once, after {{A}} added to the story',
    earlierReplay: 'before the amendment',
    failed: 'The amendment wasn’t heard',
    failedBody: 'Your story and the first ruling stand, and it didn’t use a request.',
    retry: 'Try the amendment again',
  },
  note: {
    hint: 'Tap a fact for its source, or if you remember it differently.',
    open: 'I remember this differently',
    change: 'Change my note',
    title: 'Your note on fact {{number}}',
    field: 'How you remember it',
    name: 'Your note',
    about:
      'It stands beside the fact for the two of you, and on the PDF. The ruling stays as it is.',
    save: 'Save the note',
    remove: 'Remove the note',
    by: '{{name}} remembers this differently',
  },
};
