export const replay = {
  title: 'Chat replay',
  fromOne: 'Reconstructed by AI from one statement',
  fromBoth: 'Reconstructed by AI from both statements',
  quoted: 'quoted',
  gap: {
    later: '{{span}} later',
    nextDay: 'Next day · {{span}} later',
    midnight: 'Past midnight',
  },
  turningPoint: {
    title: 'Turning point',
    closed: 'See what could have been said',
    opened: 'It could have gone:',
  },
  ending: {
    withQuotes:
      'Messages marked “quoted” come word for word from a statement. The rest is the AI’s guess at how it went.',
    noQuotes: 'None of these messages is a real quote. They are the AI’s guess at how it went.',
  },
  report: 'Report this answer',
  play: 'Play',
  pause: 'Pause',
  playAgain: 'Play from the start',
  showAll: 'Show all',
  toNewest: 'Go to the newest message',
  position: '{{shown}} of {{total}}',
  allShown: 'All {{total}} messages',
  kept: { take: 'Take {{number}}', back: 'Earlier replay', forward: 'Later replay' },
  first: {
    title: 'Watch how the day unfolded',
    message: 'The AI retells the argument as a messenger chat, from both sides.',
    quotes: 'Real quotes are marked. The rest is the AI’s reconstruction.',
    turningPoint: 'One message is the turning point. Open it to see what could have been said.',
    button: 'Make the replay',
  },
  another: {
    left: '{{remaining}} left',
    button: 'New replay, {{remaining}} left',
    title: 'Make another replay?',
    message: 'The AI retells the same day afresh. The replays you already have are kept.',
    confirm: 'Make another',
  },
  cost: {
    member: 'Uses 1 AI request ({{left}} left today).',
    anyone: 'Uses 1 AI request.',
    remaining: 'This case has {{remaining}} of {{limits.replaysPerCase}} replays left.',
  },
  signInFirst: 'Sign in to make a replay',
  pending: {
    title: 'Writing the replay',
    message: 'It can take a few minutes. You can leave and come back.',
  },
  failedForFree: '{{reason}} That try used no replay and no request.',
  none: {
    title: 'No replay to show',
    juror: 'Only the couple can make one, and they haven’t yet.',
    unheard: 'You can make one once the judge has ruled on both sides.',
    spent:
      'All {{limits.replaysPerCase}} replays were made from your partner’s story alone, which isn’t shared with you.',
  },
};
