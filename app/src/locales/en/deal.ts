export const deal = {
  page: {
    title: 'What happens next',
    shares: 'You both get a share of the fault, and steps to make up.',
    afresh: 'The judge starts afresh, from both accounts.',
    readersPrivate:
      'Your partner reads your words once the judge has ruled. Jurors do only if you agree.',
    readersPublic:
      'Your partner reads your words once the judge has ruled. This case is public, but jurors read your words only if you agree.',
    once: 'This link is for the invited partner alone, and works once.',
  },
  talk: {
    action: 'I’d rather talk',
    note: 'Rather not write? We can tell your partner.',
    toldTitle: 'Your partner has been told',
    told: 'They’ll see that you’d rather talk. This link stays open, in case you want to write later.',
    wanted: 'Your partner would rather talk',
    wantedBody:
      'They opened your link and asked to talk instead. It stays open for another {{span}}, in case they write later.',
    expired: 'Your partner said that they would rather talk. You can still send a new link.',
  },
  send: {
    title: 'Send your side?',
    body: 'This link is for the invited partner alone, and works once. Sending uses it up and makes the verdict final. If you filed this case, don’t send a test.',
    confirm: 'Yes, send it',
    private: {
      title: 'This case is private',
      given: 'Your partner will read your words. If they make the case public, so can anyone.',
      withheld: 'Your partner will read your words. Jurors won’t, even if the case turns public.',
    },
    public: {
      title: 'This case is public',
      given: 'Once the judge has ruled, your partner and anyone else can read your words.',
      withheld:
        'Your partner will read your words. Jurors won’t: they get your partner’s story and the first ruling.',
    },
  },
  choices: 'Your words',
  consent: {
    label: 'Let jurors read my words',
    given: 'While the case is public, anyone can read them. You can take this back.',
    withheld: 'They stay between you two, even if the case is public.',
    barred: 'Yours stay out of public view. Your partner isn’t told why.',
  },
  leave: {
    action: 'Leave this case',
    title: 'Leave this case?',
    body: 'It goes from your cases, and your words go from public view. Your partner keeps your statement and the verdict. You can’t come back to it, or vote on it.',
    confirm: 'Leave for good',
    done: 'You left the case',
  },
  publish: {
    given: 'Your partner agreed, so their statement and the final ruling will be public too.',
    withheld: 'Your partner’s words aren’t public, so jurors get your story and the first ruling.',
    hidden: 'This case was reported, so it will stay hidden until a moderator restores it.',
    staysHidden: 'The case stays hidden until a moderator restores it',
  },
  shareAgain: 'Share the link',
  jurorsSeeFirst:
    'Jurors see only the first statement and the first ruling. The rest is between you two.',
  commentWithheld: 'Not shown to jurors',
};
