export const inbox = {
  title: 'Inbox',
  withNews: '{{name}}, unread',
  unread: 'Unread',
  markAllRead: 'Mark all read',
  kind: {
    verdictReady: 'The verdict is in',
    hearingFailed: 'The hearing didn’t finish',
    partnerWantsToTalk: 'Your partner would rather talk',
    partnerAnswered: 'Your partner answered',
    secondHearingEnded: 'The second hearing has ended',
    casePublished: 'Your case is now public',
    ruleProposed: 'Your partner proposed a rule',
    ruleAgreed: 'Your rule is agreed',
    checkInDue: 'Did it help?',
    newComment: 'A new comment',
  },
  empty: {
    title: 'Nothing new',
    body: 'Verdicts, your partner’s answers and comments show up here.',
    action: 'Go to my cases',
  },
  email: {
    label: 'E-mail',
    offer: 'E-mail me when there’s news',
    detail: 'To {{email}}. It holds nothing of the case, and you can stop it any time.',
  },
};
