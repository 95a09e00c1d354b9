export const me = {
  title: 'Me',
  guest: 'Guest',
  requestsLeft: 'AI requests left today',
  guestBanner: 'Sign in to file cases, vote and post, and to keep your juror number on any device.',
  activity: 'Activity',
  myCases: 'My cases',
  myPosts: 'My posts',
  blocked: 'Blocked jurors',
  settings: 'Settings',
  account: 'Account',
  language: { title: 'Language', system: 'Automatic', en: 'English', ko: '한국어' },
  appearance: { title: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark' },
  profile: {
    title: 'Profile',
    rule: 'You can change these once every {{limits.profileEditDays}} days. Votes you’ve already cast stay as they were.',
    locked:
      'Your profile can be changed once every {{limits.profileEditDays}} days. The next change is possible on {{date}}.',
    confirmTitle: 'Change your profile?',
    confirmBody: 'It becomes {{traits}}, and stays that way for {{limits.profileEditDays}} days.',
    confirm: 'Change profile',
    saved: 'Profile saved',
  },
  notifications: {
    title: 'Notifications',
    offTitle: 'Push is off',
    offBody: 'The app works without it. Your inbox shows what happened while you were away.',
    inbox: 'Always on. A dot shows when there’s something new.',
    topics: 'E-mail me when',
    verdicts: 'A verdict is ready, or it’s time to check in',
    partner: 'My partner answers, or does something in our case',
    comments: 'Someone comments',
    noMail: 'This server doesn’t send e-mail.',
    noAddress: 'Sign in with an e-mail address to be told by e-mail too.',
  },
  privacy: {
    title: 'Privacy and contact',
    stored: {
      title: 'What is stored',
      body: 'The server keeps your juror number, gender, age band and settings, your e-mail address if you sign in, and what you write, vote on, report and block. All of it is linked to your account. This device keeps your sign-in, your drafts and a copy of what you last read.',
    },
    seen: {
      title: 'Who sees it',
      body: 'Other users see only your juror number, gender and age band. A private case is shown to you and to the partner you invite, who gets a neutral summary in place of your story. A public case shows both statements to everyone. Counsel threads are shown only to you. The people who run this server can read its database, for example to review a report.',
    },
    ai: {
      title: 'The AI',
      inside:
        'The AI runs on this server’s own machine. Your stories aren’t sent to an outside AI service.',
      outside:
        'Stories, statements and counsel questions are sent to an outside AI service, without your e-mail address or juror number.',
    },
    deleting: {
      title: 'Deleting it',
      body: 'Deleting your account removes your cases, posts, comments, votes, counsel threads, reports, blocks and address. A statement that you gave on someone else’s case stays, with no author. The day’s count of AI requests is kept until that day ends. Signing out erases the drafts and copies on this device.',
    },
    tracking: { title: 'Tracking', body: 'The app has no ads and no analytics.' },
    contact: {
      title: 'Contact',
      missing: 'The operator of this server hasn’t given a contact address.',
    },
  },
  download: 'Download my data',
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    body: 'The drafts and saved lists on this device are erased. Your cases stay in your account.',
  },
  deletion: {
    label: 'Delete account',
    title: 'Delete your account?',
    body: 'Your cases, posts, comments, votes and counsel threads are removed for good. A statement that you gave on someone else’s case stays, with no author. This can’t be undone.',
    confirm: 'Delete everything',
    done: 'Your account was deleted.',
  },
};
