import type { DrawnMessage } from '../../src/testing/screenshots/page';

/** Each line is `<` or `>` for the side, then the text. `^` quotes the message before. */
function chat(startHour: number, script: string): DrawnMessage[] {
  const lines = script.trim().split(/\n\s*/);
  let minute = startHour * 60 + 47;
  return lines.map((line, at) => {
    minute += (at * 7) % 4;
    const quotes = line[1] === '^';
    return {
      side: line[0] === '<' ? 'left' : 'right',
      text: line.slice(2).trim().replaceAll('|', '\n'),
      time: new Date(minute * 60_000).toISOString().slice(11, 16),
      quoting: quotes ? lines[at - 1]?.slice(2, 28) : undefined,
    };
  });
}

/** The reader was developed on these. */
export const PRACTICE_CHATS = {
  en: [
    chat(
      20,
      `
      > where are you? I've been sitting here since 7:30
      < still at work, sorry
      < I told you the release might slip and that I'd text when I knew more
      >^ No you didn't
      > I booked this table 3 weeks ago 😭
      < ok
      < Can we not do this now?|I'm trying to finish so I can leave
      > wow
      > It's always your job first and me second, and I'm tired of pretending that it's fine
      < That's not fair
      > k
      < I'll be there in 20 min. Order me the usual?
      > don't bother`,
    ),
    chat(
      9,
      `
      < Did you move $450 out of the joint account?
      > Yes, for my brother's rent
      > he'll pay it back on Friday 🙏
      <^ We agreed to ask each other about anything over 100
      > I forgot, it was late and he was panicking
      < Why
      < This is the third time this year (March, June, now)
      > I know.
      > You bought a PS5 without asking, remember?
      < with MY money
      > fine. I'll put it back tonight
      < It isn't about the money, it's about being told`,
    ),
  ],
  ko: [
    chat(
      21,
      `
      > 지금 어디야? 나 7시 반부터 기다렸어
      < 미안 아직 회사야
      < 오늘 회의가 길어질 수도 있다고 아침에 분명히 말했잖아 기억 안 나?
      >^ 그런 말 한 적 없거든
      > 예약 3주 전에 해 둔 건데 😭
      < 응
      < 지금 꼭 이래야 돼?|빨리 끝내고 갈게
      > 됐어 ㅋㅋ
      > 맨날 일이 먼저고 나는 뒷전이잖아. 괜찮은 척하는 것도 이제 지친다
      < 그건 좀 억울하다
      > 왜
      < 20분이면 도착해 먼저 시켜 놔
      > 오지 마 ㅠㅠ`,
    ),
    chat(
      11,
      `
      < 데이트 통장에서 45만 원 뺐어?
      > 응 동생 월세 때문에
      > 금요일에 갚는대 🙏
      <^ 10만 원 넘으면 서로 물어보기로 약속했잖아
      > 깜빡했어, 밤늦게 급하다고 전화가 와서 정신이 없었어
      < 하...
      < 올해만 벌써 세 번째야
      > 알아
      > 너도 말없이 Netflix 결제했으면서
      < 그건 내 돈이고
      > ok 오늘 밤에 채워 놓을게
      < 돈이 문제가 아니라 나한테 말을 안 하는 게 서운한 거야`,
    ),
  ],
};

/** Never tune on these: the figures in the docs come from them. */
export const HELD_OUT_CHATS = {
  en: [
    chat(
      18,
      `
      < My mum just called. You told her we're not coming for Christmas?
      > I said we hadn't decided yet
      < She was crying
      >^ She cries when the bakery runs out of rye bread
      < Wow. Really?
      > sorry, that was mean 😬
      > But we've spent 4 years in a row at your parents' and my dad is on his own now
      < So talk to ME first
      > I tried on Sunday and you put your headphones on
      < hm
      < Fine.|24th at mine, 25th at yours
      > That's a six hour drive, Alex
      < then you pick`,
    ),
    chat(
      11,
      `
      > who's Jordan
      < A friend from climbing, why?
      > because they liked every photo you've posted since 2021
      <^ Did you go through my profile at 2am?
      > maybe
      < I have never given you a single reason to doubt me and I'm sick of being questioned
      > You deleted the comment though
      < It was embarrassing! 🙄
      > right
      < Do you want my password? Is that it?
      > No. I just want you to mention these things
      < I'm at the gym until 1, we can talk after`,
    ),
    chat(
      22,
      `
      < the dog hasn't been walked
      < again
      > It was your turn, check the calendar
      < We swapped because of your dentist appointment, remember? I did Tuesday AND Wednesday
      >^ oh
      > Give me ten minutes, I'm mid-game
      < He already peed on the rug (the new one)
      > ugh
      < You were the one who begged for a puppy...
      > I'll pay for the cleaning, it can't be more than $60
      < Not the point
      > What do you want me to say?`,
    ),
  ],
  ko: [
    chat(
      18,
      `
      < 방금 엄마한테 전화 왔어. 설에 안 간다고 했다며?
      > 아직 안 정했다고만 말씀드렸는데
      < 엄마 많이 속상해하셔
      >^ 어머님은 원래 사소한 일에도 서운해하시잖아
      < 말 다 했어?
      > 미안 그건 내가 심했다 😬
      > 근데 4년 내내 너희 집만 갔고 우리 아빠는 이제 혼자 계시단 말이야
      < 그럼 나랑 먼저 상의했어야지
      > 일요일에 얘기하려니까 이어폰 끼던데?
      < 음
      < 알겠어|첫날은 우리 집, 다음 날은 너희 집
      > 운전만 여섯 시간이야
      < 그럼 네가 정해`,
    ),
    chat(
      11,
      `
      > 지훈이가 누구야
      < 동호회 친구인데 왜?
      > 2021년부터 네 사진마다 좋아요 눌렀더라
      <^ 새벽 2시에 내 SNS 뒤진 거야?
      > 그냥 보였어
      < 의심받을 짓 한 번도 한 적 없는데 매번 이렇게 추궁당하는 거 너무 피곤해
      > 댓글은 왜 지웠는데
      < 창피해서 그랬지! 🙄
      > ㅇㅇ 그래
      < 비밀번호라도 알려 줘? 그걸 원해?
      > 아니 그냥 미리 말해 주면 좋겠다고
      < 1시까지 헬스장이니까 끝나고 얘기하자`,
    ),
    chat(
      22,
      `
      < 강아지 산책 안 시켰네
      < 또
      > 오늘 네 차례잖아 달력 봐 봐
      < 치과 간다고 해서 바꿔 줬잖아. 화요일이랑 수요일 둘 다 내가 했어
      >^ 아 맞다
      > 10분만, 지금 게임 중이야
      < 벌써 새로 산 러그에 쉬했어
      > 헐
      < 키우자고 조른 건 너였거든...
      > 세탁비는 내가 낼게 6만 원이면 되지?
      < 그게 핵심이 아니라고
      > 그럼 나보고 어쩌라는 건데`,
    ),
  ],
};
