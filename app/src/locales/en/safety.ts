export const safety = {
  selfHarm: {
    title: 'You don’t have to carry this alone',
    body: 'What you wrote mentions self-harm. Whether it’s about you or someone you love, a trained listener can help now. If anyone is in danger, call your local emergency number.',
  },
  abuse: {
    title: 'Safety comes first',
    body: 'What you describe goes beyond an argument. Nobody is at fault for being hurt, threatened or controlled. You can talk to someone in confidence. If anyone is in danger, call your local emergency number.',
  },
  onlyYou: 'Only you can see this notice.',
  notSent: 'Not sent yet, but help is here',
  erase: 'Erase it and leave',
  eraseNote:
    '“Erase it and leave” deletes your statement and takes this case off your phone, at once and for good. Your partner isn’t told.',
  reword: 'Reword my statement',
  rewordHint: 'If the court hears the new wording, your partner will read it.',
  sendReworded: 'Send the new wording',
  call: 'Call {{name}}, {{phone}}',
  open: 'Open {{name}}',
  cannotOpen: 'This device couldn’t open it. Use {{contact}} on another one.',
  purpose: {
    crisis: 'Crisis support',
    abuse: 'Relationship abuse support',
    youth: 'For young people',
    emergency: 'In an emergency',
    directory: 'Helplines worldwide',
  },
};
