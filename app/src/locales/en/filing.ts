export const filing = {
  title: 'New case',
  refileTitle: 'Edit and file again',
  draftKept: 'Your draft is kept on this device',
  caseTitle: {
    label: 'Title',
    hint: 'Suggested from your story. Your partner sees it if you invite them.',
    placeholder: 'Late to our anniversary',
  },
  story: {
    label: 'Story',
    placeholder:
      'Tell it as you would to a friend, or paste the chat from KakaoTalk or WhatsApp. At least {{min}} characters.',
  },
  help: {
    title: 'Help me tell it',
    body: 'Three questions, one at a time',
    moreTitle: 'Tell me about one time',
    more: 'The judge needs one occasion, and what each of you did. If it’s more a worry than a fight, the counsellors will listen.',
    questions: 'Answer three questions',
    counsel: 'Take it to the counsellors',
  },
  questions: {
    place: 'Question {{place}} of {{total}}',
    happened: {
      ask: 'What happened?',
      how: 'Pick one occasion, and tell it in order: who did what, and when.',
      example: 'On Friday we had dinner booked for seven. He came at ten to eight…',
    },
    said: {
      ask: 'What was said?',
      how: 'The real words, and who said them. Yours too.',
      example: 'He said “just order without me”. I said “forget it”…',
    },
    theirs: {
      ask: 'How would your partner explain it?',
      how: 'Give their reason fairly, and write “he”, “she” or “my partner” for them.',
      example: 'He says that his meeting ran over…',
    },
    soFar: 'Your story so far',
    previous: 'Previous',
    next: 'Next',
    skip: 'Skip this one',
    done: 'See my story',
  },
  speaker: {
    name: 'Speaker',
    found: 'This looks like a pasted chat. The judge needs to know who said what.',
    question: 'Which speaker are you?',
    none: 'None of them',
    onlyPartner: 'That’s my partner, not me',
  },
  labels: {
    A: 'Your label',
    B: 'Partner’s label',
    hint: 'The verdict uses these. Nicknames work well; leave real names out.',
  },
  mode: {
    label: 'The judge’s tone',
    normal: 'Normal',
    blunt: 'Blunt',
    sample: {
      normal:
        '“The delay was understandable, but one short message would have spared a long wait.”',
      blunt: '“Fifty minutes, a phone in your pocket, and not one word. That was a choice.”',
    },
    note: 'A sample line. The tone never changes the ratio.',
  },
  visibility: {
    label: 'Who can see it',
    private:
      'Only you. If you invite your partner, they can’t open your story. They get a neutral summary, then the final verdict, which retells its facts.',
    public: 'Anyone can read it, vote and comment once it has a verdict.',
  },
  publish: {
    title: 'Make this case public?',
    body: 'Anyone, your partner too, will see your whole story and the verdict, with your juror number, gender and age band. That number is also on your posts and comments.',
    undo: 'Phone numbers, e-mail addresses and @handles are masked; names are not. You can make it private again at any time.',
    confirm: 'Make it public',
    confirmFiling: 'File it publicly',
  },
  submit: 'Ask the judge',
  cost: 'Uses one AI request. You have {{left}} left today.',
  limitTitle: 'No requests left today',
  limitKept: 'Your draft is kept.',
  signInFirst: 'Nothing was filed, and your draft is kept. Filing a case needs a sign-in.',
  replaces: 'Filing this replaces the case that got no verdict.',
  clear: {
    action: 'Start over',
    title: 'Start over?',
    body: 'What you typed here will be removed from this device.',
    confirm: 'Discard the draft',
  },
};
