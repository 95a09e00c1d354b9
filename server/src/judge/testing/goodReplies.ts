import type { Language } from '@couple-verdict/contract';
import type { RecordReply } from '../record';
import type { ReplayReply } from '../replay';
import type { OpinionReply } from '../write';

interface GoodHearing {
  story: string;
  record: RecordReply;
  write: OpinionReply;
  replay: ReplayReply;
}

export const GOOD_GRADES = { issue1: { P1: '0', P2: '3' }, issue2: { P1: '2', P2: '1' } };

/** What a capable model writes, at the wordy end of its range. Model-written. */
export const GOOD_HEARINGS: Record<Language, GoodHearing> = {
  en: {
    story: `My boyfriend promised to pick me up from the airport at 9pm on Sunday. I waited for fifty minutes and texted him three times. He had fallen asleep after helping his dad move house. When he finally answered he said "just get a taxi, it's not a big deal". I told him that I can never count on him, and stayed at my parents' that night without saying where I was.`,
    record: {
      mainIssue:
        'Whether it was fair for P2 to miss the agreed airport pickup and then tell P1 to take a taxi instead.',
      otherIssues: [
        "Whether P1's decision to stay away overnight without telling P2 was a proportionate response.",
      ],
      facts: [
        { sentences: [1], text: 'P2 promised to collect P1 from the airport at 9 p.m. on Sunday.' },
        { sentences: [3], text: "P2 fell asleep after helping P2's father move house." },
        { sentences: [2], text: 'P1 waited for fifty minutes and texted P2 three times.' },
        { sentences: [4], text: 'P2 eventually answered and told P1 to "just get a taxi".' },
        {
          sentences: [5],
          text: "P1 said that P2 can never be counted on, and spent the night at P1's parents' home without telling P2.",
        },
      ],
      summary:
        "P1 and P2 disagreed on Sunday evening over an airport pickup and a night at P1's parents' home.",
      questions: [
        'What was Sunday like for you, and what went through your mind when you woke up and saw the messages from P1?',
        'How did you feel when P1 did not come home?',
      ],
    },
    write: {
      considerations: {
        issue1: {
          P1: 'P1 reasonably relied on a clear promise and made repeated efforts to reach P2 before giving up (fact 3).',
          P2: "P2's fatigue after a day spent helping a father to move is understandable and suggests that the lapse was not deliberate (fact 2), but setting no alarm, and then answering a fifty-minute wait with an instruction and not an apology, turned an accident into a real slight (fact 4).",
        },
        issue2: {
          P1: 'P1 had every reason to want some space, yet one message would have spared P2 a night of worry (fact 5).',
          P2: 'P2 did little to invite P1 home, though nothing suggests that P2 prolonged the quarrel (fact 4).',
        },
      },
      judgment:
        "Falling asleep after a long day of helping family is a human mistake, and had P2 opened with an apology this matter would probably never have reached the court. It was the suggestion that a broken promise did not matter which did the real harm, because it left P1 feeling stranded twice over, first at the airport and then in the conversation. P1's sweeping accusation and overnight silence added a hurt of their own, but they were a reaction and not the cause, and so the court finds that P2 is somewhat more at fault.",
      headline: 'The nap was an accident; the shrug was a choice.',
      orders: [
        'P2 shall pay 100% of the taxi cost and set an alarm before any future pickup.',
        'P1 shall send one message saying where P1 is when taking space overnight.',
        'P1 and P2 shall keep 4 to 6 pm on Saturday free to talk it over.',
      ],
      steps: {
        P2: {
          issue: 1,
          when: 'today',
          action:
            'Apologise for sleeping through the pickup and for brushing it off afterwards, and offer to cook the welcome-home dinner that P1 missed on Sunday night.',
          line: 'I’m sorry that I left you waiting at the airport for fifty minutes, and even sorrier that I acted as if it didn’t matter. It did matter, and so do you. Can I cook you a proper welcome-home dinner tonight? You’ll have 100% of my attention, I promise.',
        },
        P1: {
          issue: 2,
          when: 'today',
          action: 'Take back "never" and name one time that P2 came through.',
          line: "When I was standing there alone I felt forgotten, and I hit back with 'never'. That wasn't true. Next time I need space, I'll tell you where I am.",
        },
        both: {
          issue: 1,
          when: 'thisWeek',
          action: 'Split up the driving for the next trip, with a backup plan.',
          line: "Let's agree that whoever is too tired to drive says so early, no hard feelings?",
        },
      },
    },
    replay: {
      opener: 'P1',
      opening: [
        { time: '21:00', text: 'just landed ✈️' },
        { time: '21:20', text: 'Hello?' },
        { time: '21:40', text: 'Hello?' },
      ],
      firstAnswer: { time: '21:50', text: 'fell asleep, the move wiped me out' },
      rest: [
        { from: 'P1', time: '21:50', text: '50 minutes I’ve been standing here' },
        { from: 'P2', time: '21:51', text: "just get a taxi, it's not a big deal" },
        { from: 'P1', time: '21:52', text: '🙃' },
        { from: 'P1', time: '21:52', text: 'I can never count on you' },
        { from: 'P2', time: '23:45', text: 'are you nearly home?' },
        { from: 'P2', time: '00:30', text: '??' },
      ],
      turningPoint: {
        said: "just get a taxi, it's not a big deal",
        instead: "I'm so sorry, I fell asleep. Shall I come now, or book you a taxi on me?",
      },
    },
  },

  ko: {
    story: `남자친구가 토요일 저녁 7시에 CGV 앞에서 만나자고 해 놓고 50분이나 늦었어요. 카톡을 세 번 보냈는데 답이 없었고, 알고 보니 PC방에서 LOL을 하고 있었대요. 그러고는 "영화 하나 가지고 왜 그래"라고 하더라고요. 데이트 비용도 6:4로 내기로 해 놓고 표는 제가 다 샀어요. 저는 그냥 집에 와서 이틀 동안 연락을 안 받았어요.`,
    record: {
      mainIssue: 'P2가 연락 없이 약속에 50분 늦은 뒤 이를 가볍게 넘긴 것이 정당한지 여부',
      otherIssues: ['P1이 이틀 동안 연락을 받지 않은 것이 지나친 대응인지 여부'],
      facts: [
        { sentences: [1], text: 'P1과 P2는 토요일 오후 7시에 CGV 앞에서 만나기로 했다.' },
        { sentences: [1, 2], text: 'P2는 PC방에서 LOL을 하다가 답장 없이 50분 늦었다.' },
        { sentences: [3], text: 'P2는 "영화 하나 가지고 왜 그래"라고 말했다.' },
        { sentences: [4], text: 'P1은 6:4로 내기로 한 표를 혼자 샀다고 주장한다.' },
        { sentences: [5], text: 'P1은 귀가한 뒤 이틀 동안 연락을 받지 않았다.' },
      ],
      summary: '두 사람은 지난 토요일 저녁 영화 약속을 두고 생각이 달랐습니다.',
      questions: [
        '그날 약속 시간 전후로 어떤 사정이 있으셨는지 들려주시겠어요?',
        '연락이 닿지 않던 이틀 동안 마음이 어떠셨나요?',
      ],
    },
    write: {
      considerations: {
        issue1: {
          P1: 'P1은 약속을 믿고 표까지 준비해 기다렸으므로 탓할 사정이 없다(사실 1).',
          P2: 'P2가 한창 진행 중인 게임을 도중에 끊고 나오기 어려웠고 늦게라도 약속 장소에 나온 점은 참작할 만하나(사실 2), 50분 동안 짧은 답장 한 번 하지 않은 채 기다린 사람의 서운함을 영화 하나의 문제로 줄여 말하고(사실 3), 비용을 6:4로 나누기로 한 약속마저 지키지 않은 것은 잘못이다(사실 4).',
        },
        issue2: {
          P1: 'P1에게 시간이 필요했더라도 기약 없는 이틀의 침묵은 사과할 길까지 막았다(사실 5).',
          P2: 'P2는 그 뒤 연락을 시도하였으나 먼저 상처를 준 쪽이다(사실 3).',
        },
      },
      judgment:
        '이 다툼의 본질은 50분이 아니라 그 50분을 대하는 태도에 있다. P1의 침묵도 상처를 키웠으나 이는 원인이 아니라 반응이다. 따라서 P2의 잘못이 조금 더 크다.',
      headline: '늦은 건 50분, 놓친 건 사과할 타이밍',
      orders: [
        'P2는 표값을 갚고, 10분 이상 늦을 때에는 미리 알려라.',
        'P1은 시간이 필요할 때 언제 다시 이야기할지 말하라.',
        '두 사람은 일요일 4-6시에 놓친 영화를 함께 보라.',
      ],
      steps: {
        P2: {
          issue: 1,
          when: 'today',
          action: '기다리게 한 일을 사과하고 CGV 표를 다시 예매하기',
          line: '게임하느라 50분이나 기다리게 해서 미안해. 표는 내가 다시 예매했어. 이번엔 먼저 가서 기다릴게.',
        },
        P1: {
          issue: 2,
          when: 'today',
          action: '먼저 전화해 서운했던 마음을 말하기',
          line: '혼자 서 있는 동안 내가 뒷전인 것 같아 속상했어. 다음엔 늦으면 한 줄만 보내 줄래?',
        },
        both: {
          issue: 1,
          when: 'thisWeek',
          action: '약속 한 시간 전에는 새 판을 시작하지 않기로 정하기',
          line: '우리 약속 전 한 시간은 서로한테 비워 두자',
        },
      },
    },
    replay: {
      opener: 'P1',
      opening: [
        { time: '19:00', text: '나 CGV 앞이야 ㅎㅎ' },
        { time: '19:15', text: '어디야?' },
        { time: '19:35', text: '어디야?' },
      ],
      firstAnswer: { time: '19:50', text: 'PC방에 있다가 이제 도착' },
      rest: [
        { from: 'P1', time: '19:50', text: '추워 죽겠는데 50분 기다렸어' },
        { from: 'P2', time: '19:51', text: '영화 하나 가지고 왜 그래' },
        { from: 'P1', time: '19:52', text: 'ㅋㅋ' },
        { from: 'P1', time: '19:52', text: '나 집에 갈게' },
        { from: 'P2', time: '23:40', text: '전화 좀 받아' },
        { from: 'P2', time: '00:20', text: '자?' },
      ],
      turningPoint: {
        said: '영화 하나 가지고 왜 그래',
        instead: '오래 기다렸지, 정말 미안해. 다음 회차는 내가 예매할게.',
      },
    },
  },
};
