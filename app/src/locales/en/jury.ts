export const jury = {
  title: 'You are the jury',
  subtitle: 'The AI has ruled. Did it get it right?',
  sort: { label: 'Sort cases', newest: 'Newest', votes: 'Most voted' },
  empty: {
    title: 'No public cases yet',
    body: 'File a case and make it public to hear what other jurors think.',
  },
  votes_one: '{{count}} vote',
  votes_other: '{{count, number}} votes',
  private: 'This case is private, so jurors can’t see it. Its votes and comments are kept.',
  readVerdict: 'Read the full verdict',
  readVerdictAndReplay: 'Full verdict and chat replay',
  question: 'Who is more at fault?',
  moreAtFault: '{{name}} more at fault',
  equal: 'Both equal',
  equalShort: 'Equal',
  hint: {
    notVoted: 'Vote to see how the jury split.',
    voted: 'Your vote is secret, and you can change it.',
    party: 'You can’t vote on your own case.',
  },
  result: { title: 'Jury and judge', jury: 'The jury', judge: 'The AI judge' },
  spoken:
    '{{group}}, {{votes}}: {{nameA}} more at fault {{A}}%, both equal {{equal}}%, {{nameB}} more at fault {{B}}%',
  charts: {
    gender: 'By gender',
    ageBand: 'By age',
    others: 'Others',
    everyone: 'Everyone',
    pooled: 'Small groups are counted together, so that no row is one juror’s vote.',
    tooFew: 'Charts by gender and age appear at {{limits.votesForCharts}} votes.',
  },
};
