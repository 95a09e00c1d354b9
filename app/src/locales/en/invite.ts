export const invite = {
  card: {
    summary: 'A neutral summary by the AI judge',
    questions: 'The judge would like to know',
  },
  preview: {
    title: 'Invite your partner',
    after: 'What they read after answering',
    before: 'What the link shows',
    intro: 'This is all they see before answering. Your story and the ruling aren’t in it.',
    afterwards:
      'Once they answer, the case is heard again. You both see the old ratio and the new verdict, which calls you “{{A}}” and them “{{B}}”.',
    isPublic: 'This case is public, so they can still find your story and the ruling under Jury.',
    earlierOpen: 'Your last link works for another {{span}}. A new one doesn’t cancel it.',
    earlierExpired: 'Your last link expired without an answer.',
    create: 'Create the link',
    createAgain: 'Create a new link',
  },
  facts: {
    label: 'Facts to share',
    intro:
      'The new verdict will state these facts, and nothing else of your story. Untick any that you’d rather keep back.',
    keptBack: 'Kept back',
    effect:
      'The judge still weighs your whole story, and the verdict says that something was kept back. Your links show no summary of it.',
    none: 'This ruling is from an earlier version of the judge, so the new verdict will state none of its facts. The judge still weighs your whole story.',
  },
  soften: {
    title: 'Soften the title or labels',
    label: 'Title',
    hint: 'It’s the first thing they read. Name the subject and leave out the blame. This renames the case.',
  },
  share: {
    title: 'Your link is ready',
    messageLabel: 'Message',
    messageHint: 'Put it in your own words if you like.',
    message:
      'I’ve been thinking about what happened, and I’d like to understand your side. You can tell it here whenever you’re ready. No app or sign-up needed.',
    terms:
      'It takes one answer and lasts {{limits.inviteDays}} days. Send it only to your partner.',
    send: 'Share message and link',
    copy: 'Copy link',
    copied: 'Message and link copied. Paste them into your chat.',
    localOnlyTitle: 'This link opens only on this computer',
    localOnly:
      'Set PUBLIC_URL to the server’s public address, then create a new link. For a phone on the same network, it’s enough to start the server with:',
  },
  statement: {
    header: 'Your statement',
    title: 'Your side matters too',
    subtitle: 'Your partner asked an AI judge to hear you both.',
    openInApp: 'Have the app? Answer there',
    label: 'Your side',
    name: 'Your statement',
    hint: 'What happened, what was said, and how it felt. You can paste your chat too.',
    placeholder: 'The way I remember it…',
    once: 'You can send it once. Until then your draft stays on this device.',
    asGuest: 'No e-mail needed: you can go on as a guest.',
    lastStep: 'One last step before you send',
    send: 'Send my side',
    sendAsGuest: 'Send as a guest',
    turnedPublic: 'Your partner has just made this case public, so nothing was sent.',
    notSent: '{{reason}} Your text is kept.',
  },
  closed: {
    used: {
      title: 'This link was already used',
      message: 'A link takes one statement, and this case has it.',
    },
    expired: {
      title: 'This link has expired',
      message: 'Links last {{limits.inviteDays}} days. Ask your partner for a new one.',
    },
    own: {
      title: 'This link is for your partner',
      message: 'The judge has heard your side. Send the link on so they can tell theirs.',
    },
    unknown: {
      title: 'We can’t find this link',
      message: 'Check that you opened the whole link. If you did, the case has been deleted.',
    },
    toVerdict: 'See the verdict',
    toCase: 'Open my case',
    signIn: 'Was it you? Sign in',
    home: 'Go to the home screen',
  },
  unsent: {
    title: 'What you wrote is kept',
    message: 'It stays on this device, at this link. Copy it to use it elsewhere.',
    copy: 'Copy my text',
    discard: 'Delete my text',
    confirmTitle: 'Delete what you wrote?',
    confirmMessage: 'It will be removed from this device for good.',
  },
};
