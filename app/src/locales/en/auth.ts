export const auth = {
  welcome: {
    title: 'Every argument\nhas two sides.',
    subtitle: 'Tell yours to an AI judge. Get a verdict, and a way to make up.',
    submit: 'Get my juror number',
    haveAccount: 'I already have an account',
  },
  profile: {
    gender: 'Gender',
    ageBand: 'Age band',
    anonymous: 'You stay anonymous. Others see only your juror number and these two answers.',
  },
  notice: {
    entertainment:
      'Verdicts are written by AI. They are for entertainment and reference only, and have no legal effect.',
    outside: 'To be judged, stories are sent to an outside AI service.',
    agree: 'I understand and agree',
    privacy: 'How your data is used',
  },
  assigned: {
    title: 'Welcome to the court',
    body: 'This number stands in for your name everywhere in the app.',
    enter: 'Enter the court',
  },
  signIn: {
    title: 'Sign in with your e-mail',
    body: 'You need an account to file a case, vote or post. Other users never see your address.',
    textKept: 'Anything you’ve typed is kept.',
    email: 'E-mail',
    send: 'Send code',
  },
  oauth: { or: 'or', continue: 'Continue with single sign-on' },
  code: {
    title: 'Enter your code',
    sentTo: 'The code for {{email}} works for {{limits.emailCode.minutes}} minutes.',
    checkInbox: 'Check your inbox, and your spam folder too.',
    onConsole: 'This server doesn’t send e-mail. The code is printed on the server’s console.',
    standIn: 'On the stand-in server the code is {{code}}.',
    label: '{{limits.emailCode.digits}}-digit code',
    incomplete: 'Enter all {{limits.emailCode.digits}} digits.',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    resent: 'A new code is ready.',
    otherAddress: 'Use another address',
  },
  again: {
    ended: 'Your sign-in has ended. Sign in again to pick up where you left off.',
    startOver: 'Start over',
    startOverTitle: 'Start over on this device?',
    startOverBody:
      'The drafts and saved lists on this device are erased, and you get a new juror number.',
  },
};
