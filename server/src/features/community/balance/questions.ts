import type { Language } from '@couple-verdict/contract';

type Question = [question: string, optionA: string, optionB: string];

/** Asked in this order, so neighbours differ in subject. */
export const QUESTIONS: Record<Language, Question>[] = [
  {
    en: [
      'Which texter would you rather date?',
      'Instant one-word replies',
      'A heartfelt reply six hours later',
    ],
    ko: ['연인의 답장, 어느 쪽이 나아요?', '1초 만에 오는 단답', '6시간 뒤에 오는 정성 가득 장문'],
  },
  {
    en: ['You argue at midnight. What now?', 'Sort it out before bed', 'Sleep, then talk'],
    ko: ['자정에 다퉜다면?', '풀고 나서 자기', '자고 나서 풀기'],
  },
  {
    en: ['One chore is yours for life. Which?', 'All the dishes', 'All the laundry'],
    ko: ['평생 집안일 하나를 맡는다면?', '설거지 전담', '빨래 전담'],
  },
  {
    en: ['Who would you rather travel with?', 'Plans every minute', 'Hasn’t booked a hotel'],
    ko: ['같이 여행 갈 연인은?', '분 단위로 계획하는 사람', '숙소도 안 잡는 사람'],
  },
  {
    en: ['How should a couple keep their money?', 'One shared pot', 'Separate accounts'],
    ko: ['커플의 돈 관리는?', '한 통장에 합치기', '각자 관리하기'],
  },
  {
    en: ['Which birthday present wins?', 'Exactly what I asked for', 'A surprise that nearly fits'],
    ko: ['더 좋은 생일 선물은?', '내가 콕 집은 선물', '살짝 빗나간 깜짝 선물'],
  },
  {
    en: ['Which would bother you more?', 'They keep an ex’s letters', 'They like an ex’s posts'],
    ko: ['더 신경 쓰이는 쪽은?', '전 애인의 편지 보관', '전 애인 게시물에 좋아요'],
  },
  {
    en: [
      'Which dinner date is harder?',
      'Says “anything”, rejects everything',
      'Wants the same dish every time',
    ],
    ko: ['더 힘든 메뉴 고르기는?', '“아무거나”라면서 다 싫다는 연인', '매번 같은 메뉴만 먹는 연인'],
  },
  {
    en: ['After an awful day, you want…', 'Someone to take my side', 'Someone to help me fix it'],
    ko: ['최악의 하루 끝에 필요한 건?', '무조건 내 편', '확실한 해결책'],
  },
  {
    en: ['Where would you rather live together?', 'A tiny flat downtown', 'A big house far out'],
    ko: ['함께 산다면 어디가 좋아요?', '도심의 작은 집', '외곽의 넓은 집'],
  },
  {
    en: ['Which could you sleep next to?', 'A snorer', 'A blanket thief'],
    ko: ['그나마 옆에서 잘 수 있는 쪽은?', '코 고는 연인', '이불 뺏는 연인'],
  },
  {
    en: ['A free Saturday together means…', 'Out from morning to night', 'Pyjamas all day'],
    ko: ['둘 다 쉬는 토요일에는?', '아침부터 밤까지 밖에서', '하루 종일 잠옷 차림으로'],
  },
  {
    en: ['Which stings more?', 'Read, with no reply', 'Unread all day'],
    ko: ['더 서운한 쪽은?', '읽고 답 없음', '하루 종일 안 읽음'],
  },
  {
    en: [
      'Which apology works on you?',
      'A long, honest letter',
      'Turning up with my favourite food',
    ],
    ko: ['마음이 풀리는 사과는?', '진심을 담은 긴 편지', '좋아하는 음식 들고 찾아오기'],
  },
  {
    en: ['Who is easier to live with?', 'Spotless, and nags', 'Messy, and never complains'],
    ko: ['같이 살기 더 편한 사람은?', '깔끔한 잔소리꾼', '어지르지만 너그러운 사람'],
  },
  {
    en: ['Pick the honeymoon.', 'Ten days by one pool', 'Five cities in ten days'],
    ko: ['신혼여행을 고른다면?', '휴양지에서 열흘', '열흘 동안 다섯 도시'],
  },
  {
    en: ['Who would you rather be with?', 'Rich and always busy', 'Broke and always there'],
    ko: ['어느 쪽과 만날래요?', '돈은 많은데 늘 바쁜 사람', '돈은 없는데 늘 곁에 있는 사람'],
  },
  {
    en: ['Which is worse to forget?', 'My birthday', 'Our anniversary'],
    ko: ['잊으면 더 서운한 날은?', '내 생일', '우리 기념일'],
  },
  {
    en: ['Their best friend is…', 'An ex from ten years ago', 'Someone who once asked them out'],
    ko: ['연인의 절친, 그나마 괜찮은 쪽은?', '10년 전에 사귄 사람', '예전에 고백했던 사람'],
  },
  {
    en: ['They cooked for hours and it’s terrible. You…', 'Tell them kindly', 'Ask for seconds'],
    ko: [
      '연인이 몇 시간 걸려 만든 요리가 맛없다면?',
      '조심스럽게 말하기',
      '한 그릇 더 달라고 하기',
    ],
  },
  {
    en: [
      'Which kind of love would you pick?',
      'Says it every day',
      'Never says it, always shows it',
    ],
    ko: ['어떤 사랑이 더 좋아요?', '매일 말로 표현하는 사랑', '말없이 행동으로 보여 주는 사랑'],
  },
  {
    en: ['Pick the wedding.', 'Everyone we know', 'Ten people and a long trip'],
    ko: ['결혼식을 고른다면?', '아는 사람 모두 초대', '열 명만 부르고 긴 여행'],
  },
  {
    en: ['The bedroom has one setting forever.', 'A little too cold', 'A little too warm'],
    ko: ['침실 온도를 평생 고정한다면?', '살짝 춥게', '살짝 덥게'],
  },
  {
    en: [
      'Which date is easier to forgive?',
      'Always twenty minutes late',
      'Early, and keeps asking where I am',
    ],
    ko: ['그나마 봐줄 수 있는 쪽은?', '늘 20분 늦는 연인', '일찍 와서 계속 재촉하는 연인'],
  },
  {
    en: ['You can keep only one.', 'Calls', 'Texts'],
    ko: ['연락 수단을 하나만 남긴다면?', '전화', '메시지'],
  },
  {
    en: ['Which is harder in an argument?', 'They go silent', 'They won’t stop talking'],
    ko: ['싸울 때 더 힘든 상대는?', '입을 꾹 닫는 사람', '말을 멈추지 않는 사람'],
  },
  {
    en: ['How do you split the housework?', 'A strict rota', 'Whoever notices does it'],
    ko: ['집안일은 어떻게 나눌까요?', '당번을 딱 정해서', '먼저 본 사람이'],
  },
  {
    en: ['Where does the holiday budget go?', 'A great hotel', 'Great food'],
    ko: ['여행 경비를 몰아 쓴다면?', '좋은 숙소', '맛있는 음식'],
  },
  {
    en: ['Who pays on dates?', 'Half each, always', 'Whoever earns more pays more'],
    ko: ['데이트 비용은?', '언제나 반반', '더 버는 쪽이 더 내기'],
  },
  {
    en: ['Pick the proposal.', 'Just us, at home', 'A big scene with everyone there'],
    ko: ['프러포즈를 고른다면?', '집에서 단둘이', '모두 앞에서 성대하게'],
  },
  {
    en: ['How much of their past do you want to know?', 'Everything', 'Nothing'],
    ko: ['연인의 과거, 얼마나 알고 싶어요?', '전부 다', '하나도 모르고 싶다'],
  },
  {
    en: [
      'Which habit is worse at the table?',
      '“Just one bite” of everything',
      'Never shares a thing',
    ],
    ko: ['식탁에서 더 얄미운 쪽은?', '뭐든 “한 입만”', '절대 한 입도 안 줌'],
  },
  {
    en: ['Would you rather be the one who…', 'Loves a little more', 'Is loved a little more'],
    ko: ['어느 쪽이 되고 싶어요?', '조금 더 사랑하는 쪽', '조금 더 사랑받는 쪽'],
  },
  {
    en: ['They get a dream job abroad. You…', 'Pack and go too', 'Stay and go long distance'],
    ko: ['연인이 해외에서 꿈의 직장을 얻었다면?', '짐 싸서 같이 가기', '남아서 장거리 연애'],
  },
  {
    en: ['Which morning is worse?', 'Their ten snoozed alarms', 'Their cheerful chat at six'],
    ko: ['더 괴로운 아침은?', '연인의 알람 열 번', '새벽 6시부터 신난 연인의 수다'],
  },
  {
    en: [
      'Which is the bigger betrayal?',
      'Watching our series without me',
      'Telling me the ending',
    ],
    ko: ['더 큰 배신은?', '같이 보던 드라마 먼저 보기', '결말 말해 버리기'],
  },
  {
    en: ['On their social media, you appear…', 'In every post', 'Never'],
    ko: ['연인의 SNS에 나는?', '모든 게시물에 등장', '흔적도 없음'],
  },
  {
    en: [
      'Which is more annoying to hear?',
      '“Fine, it’s all my fault”',
      '“Do you know what you did?”',
    ],
    ko: ['더 듣기 싫은 말은?', '“그래, 다 내 잘못이야”', '“뭘 잘못했는지는 알아?”'],
  },
  {
    en: ['You can afford one machine.', 'A dishwasher', 'A robot vacuum'],
    ko: ['가전을 딱 하나만 산다면?', '식기세척기', '로봇청소기'],
  },
  {
    en: ['Pick your passenger for a long drive.', 'Sleeps the whole way', 'Comments on my driving'],
    ko: ['장거리 운전, 조수석에는?', '내내 자는 연인', '내내 훈수 두는 연인'],
  },
  {
    en: [
      'Which secret is easier to forgive?',
      'A hidden savings account',
      'A hidden expensive hobby',
    ],
    ko: ['그나마 용서되는 비밀은?', '몰래 모은 비상금', '몰래 즐긴 비싼 취미'],
  },
  {
    en: ['How do you mark anniversaries?', 'Every little one, simply', 'Once a year, in style'],
    ko: ['기념일은 어떻게 챙길까요?', '작은 날까지 소소하게', '1년에 한 번 제대로'],
  },
  {
    en: ['Who would you rather date?', 'Charming to everyone', 'Warm only to me'],
    ko: ['어느 쪽과 만날래요?', '모두에게 다정한 사람', '나한테만 다정한 사람'],
  },
  {
    en: ['Which matters more to share?', 'Taste in food', 'Sense of humour'],
    ko: ['더 잘 맞아야 하는 건?', '입맛', '웃음 코드'],
  },
  {
    en: ['Which start would you choose?', 'Love at first sight', 'Ten years of friendship first'],
    ko: ['연애의 시작을 고른다면?', '첫눈에 반하기', '10년 친구에서 연인으로'],
  },
  {
    en: [
      'Their parents should live…',
      'Next door, and never stay over',
      'Far away, and stay a month a year',
    ],
    ko: [
      '연인의 부모님이 사신다면?',
      '옆집, 주무시고 가는 일 없음',
      '먼 곳, 1년에 한 달 함께 지냄',
    ],
  },
  {
    en: ['For the best sleep, a couple needs…', 'One bed, whatever happens', 'A bed each'],
    ko: ['푹 자려면 침대는?', '무슨 일이 있어도 한 침대', '편하게 각자 침대'],
  },
  {
    en: ['Hobbies are better…', 'Shared', 'Kept separate'],
    ko: ['취미 생활은?', '같이 해야 제맛', '각자 즐겨야 제맛'],
  },
  {
    en: [
      'They’re out late with friends. You’d like…',
      'An update every hour',
      'One text when they’re home',
    ],
    ko: ['연인이 늦게까지 놀 때는?', '한 시간마다 연락', '집에 도착해서 한 번만'],
  },
  {
    en: ['Where do you settle a fight?', 'Face to face', 'In writing'],
    ko: ['싸움은 어떻게 풀어요?', '얼굴 보고 말로', '차분하게 글로'],
  },
  {
    en: ['Which would you rather find every day?', 'Socks on the floor', 'Hair in the drain'],
    ko: ['매일 봐야 한다면?', '바닥에 벗어 둔 양말', '배수구에 낀 머리카락'],
  },
  {
    en: ['Pick the weekend away.', 'A tent under the stars', 'A hotel ten minutes from home'],
    ko: ['주말여행을 고른다면?', '별 보며 캠핑', '집 근처에서 호캉스'],
  },
  {
    en: ['You win the lottery. When do you tell them?', 'That very second', 'Once I have a plan'],
    ko: ['복권에 당첨되면 연인에게 언제 말해요?', '그 자리에서 바로', '계획을 다 세운 뒤에'],
  },
  {
    en: ['Which gift would you rather open?', 'Handmade and wonky', 'Cash in an envelope'],
    ko: ['더 받고 싶은 선물은?', '삐뚤빼뚤 직접 만든 선물', '봉투에 담긴 현금'],
  },
  {
    en: [
      'Which favour for a friend bothers you more?',
      'Peeling their prawns',
      'Zipping up their coat',
    ],
    ko: ['연인이 내 친구에게 해 주면 더 싫은 건?', '새우 까 주기', '패딩 지퍼 올려 주기'],
  },
  {
    en: ['The famous place has a two-hour queue.', 'We wait together', 'We eat next door'],
    ko: ['맛집 대기가 두 시간이라면?', '같이 기다리기', '옆집 가기'],
  },
  {
    en: ['Which would you keep for life?', 'Butterflies', 'Total comfort'],
    ko: ['평생 하나만 간직한다면?', '설렘', '편안함'],
  },
  {
    en: [
      'Live together before marrying?',
      'Yes, it’s the real test',
      'No, save something for later',
    ],
    ko: ['결혼 전 동거는?', '살아 봐야 안다', '결혼 뒤로 아껴 둔다'],
  },
  {
    en: [
      'You have a bad cold. They should…',
      'Stay and fuss over me',
      'Leave soup and let me sleep',
    ],
    ko: ['심한 감기에 걸렸을 때는?', '옆에서 계속 간호해 주기', '죽만 두고 푹 자게 해 주기'],
  },
  {
    en: ['In a game against you, they should…', 'Play to win', 'Secretly let me win'],
    ko: ['나와 게임하는 연인은?', '봐주지 않고 진지하게', '티 안 나게 져 주기'],
  },
  {
    en: ['Phone passcodes in a couple are…', 'Shared', 'Private'],
    ko: ['휴대폰 비밀번호는?', '서로 공유', '각자 비밀'],
  },
  {
    en: [
      'Which couple would you rather be?',
      'Small squabbles every week',
      'One huge fight a year',
    ],
    ko: ['어느 커플이 나아요?', '매주 티격태격', '1년에 한 번 크게 싸움'],
  },
  {
    en: ['Pick your job in the kitchen.', 'I cook, they clean', 'They cook, I clean'],
    ko: ['주방에서 내 역할은?', '요리 담당', '뒷정리 담당'],
  },
  {
    en: ['On holiday, who tires you more?', 'Wants a hundred photos', 'Won’t pose for one'],
    ko: ['여행에서 더 지치는 쪽은?', '사진 백 장 찍어 달라는 연인', '한 장도 안 찍겠다는 연인'],
  },
  {
    en: ['An unexpected bonus goes to…', 'A trip this month', 'Our future home'],
    ko: ['뜻밖의 보너스가 생기면?', '이번 달에 여행', '내 집 마련 저축'],
  },
  {
    en: ['Matching outfits?', 'Head to toe', 'Not even socks'],
    ko: ['커플룩은?', '머리부터 발끝까지', '양말도 사양'],
  },
  {
    en: ['Which is harder to date?', 'Jealous of everyone', 'Never jealous at all'],
    ko: ['더 힘든 연인은?', '모든 사람을 질투', '질투가 아예 없음'],
  },
  {
    en: ['They start a diet. You…', 'Join in', 'Eat my snacks in secret'],
    ko: ['연인이 다이어트를 시작하면?', '같이 하기', '간식은 몰래 먹기'],
  },
  {
    en: ['Your ideal partner is…', 'Just like me', 'My opposite'],
    ko: ['더 끌리는 사람은?', '나와 꼭 닮은 사람', '나와 정반대인 사람'],
  },
  {
    en: ['Your first pet together is…', 'A dog', 'A cat'],
    ko: ['함께 키울 첫 반려동물은?', '강아지', '고양이'],
  },
  {
    en: ['Your new haircut is bad. They should…', 'Say so', 'Swear it looks great'],
    ko: ['새로 한 머리가 망했을 때 연인은?', '솔직하게 말해 주기', '끝까지 잘 어울린다고 하기'],
  },
  {
    en: ['Pick the rainy-day date.', 'A walk under one umbrella', 'A film under one blanket'],
    ko: ['비 오는 날 데이트는?', '우산 하나로 산책', '이불 속에서 영화'],
  },
  {
    en: [
      'How does the day end when you’re apart?',
      'A call until we fall asleep',
      'One good-night text',
    ],
    ko: ['떨어져 있는 날의 마무리는?', '잠들 때까지 통화', '잘 자라는 메시지 하나'],
  },
  {
    en: [
      'Something small annoyed you. You…',
      'Say it at once',
      'Let it go unless it happens again',
    ],
    ko: ['사소하게 서운한 일이 생기면?', '바로 말하기', '또 그러기 전까지는 넘어가기'],
  },
  {
    en: ['There’s one spare room. It becomes…', 'A home cinema', 'A room to be alone in'],
    ko: ['남는 방이 하나 있다면?', '둘만의 영화관', '혼자 쉬는 방'],
  },
  {
    en: [
      'One seat is upgraded on a long flight.',
      'One of us takes it',
      'We stay together in economy',
    ],
    ko: [
      '장거리 비행에서 한 자리만 업그레이드된다면?',
      '한 명이라도 편하게',
      '둘이 나란히 이코노미',
    ],
  },
  {
    en: ['Who is harder to shop with?', 'Compares prices for a week', 'Buys without looking'],
    ko: ['같이 쇼핑하기 더 힘든 사람은?', '일주일째 최저가 비교', '가격도 안 보고 결제'],
  },
  {
    en: ['You dislike their present. You…', 'Ask to exchange it', 'Use it anyway'],
    ko: ['선물이 마음에 안 들면?', '교환해도 되는지 묻기', '그냥 잘 쓰기'],
  },
  {
    en: [
      'Which is the harder problem?',
      'My friends dislike my partner',
      'My partner dislikes my friends',
    ],
    ko: ['더 곤란한 상황은?', '친구들이 내 연인을 싫어함', '연인이 내 친구들을 싫어함'],
  },
  {
    en: ['There’s one last slice. True love…', 'Gives it to me', 'Cuts it exactly in half'],
    ko: ['마지막 한 조각, 진짜 사랑이라면?', '나에게 양보', '정확히 반으로 나누기'],
  },
  {
    en: ['Pick a power.', 'Read their mind for a day', 'See us ten years from now'],
    ko: ['초능력을 하나 고른다면?', '하루 동안 연인 마음 읽기', '10년 뒤 우리 모습 보기'],
  },
  {
    en: ['Would you rather work…', 'At the desk next to theirs', 'A three-hour train ride away'],
    ko: ['직장을 고른다면?', '연인의 바로 옆자리', '기차로 세 시간 거리'],
  },
  {
    en: ['Whose clock could you live with?', 'Asleep by nine', 'Awake until three'],
    ko: ['맞춰 살 수 있는 쪽은?', '밤 9시에 자는 연인', '새벽 3시에 자는 연인'],
  },
  {
    en: ['How often would you rather meet?', 'Half an hour every day', 'One whole day a week'],
    ko: ['얼마나 자주 만날까요?', '매일 30분씩', '일주일에 하루 종일'],
  },
  {
    en: ['Which message is scarier?', '“We need to talk”', '“Do whatever you want”'],
    ko: ['더 무서운 메시지는?', '“우리 얘기 좀 해”', '“마음대로 해”'],
  },
  {
    en: ['Which apology is worse?', 'Instant, with no idea why', 'Perfect, but a week late'],
    ko: ['더 별로인 사과는?', '이유도 모르고 바로 하는 사과', '일주일 늦은 완벽한 사과'],
  },
  {
    en: ['Who would you rather move in with?', 'Throws everything away', 'Keeps everything'],
    ko: ['같이 산다면 어느 쪽?', '뭐든 버리는 사람', '뭐든 모아 두는 사람'],
  },
  {
    en: ['When do you two reach the airport?', 'Four hours early', 'At the final call'],
    ko: ['공항에는 언제 도착할까요?', '출발 네 시간 전', '탑승 마감 직전'],
  },
  {
    en: ['They ask to borrow a month’s pay.', 'I lend it, no questions', 'I lend it, in writing'],
    ko: ['연인이 한 달 월급을 빌려 달라고 하면?', '묻지 않고 빌려주기', '차용증 쓰고 빌려주기'],
  },
  {
    en: ['When are flowers best?', 'A huge bunch on the big day', 'One stem on a random Tuesday'],
    ko: ['꽃은 언제 받고 싶어요?', '기념일에 한 아름', '아무 날도 아닐 때 한 송이'],
  },
  {
    en: [
      'Someone asked for their number and they said no.',
      'I want to hear about it',
      'I’d rather not know',
    ],
    ko: ['연인이 번호를 묻는 사람을 거절했다면?', '나에게 말해 줬으면', '굳이 몰랐으면'],
  },
  {
    en: ['Pick the meal you always share.', 'Breakfast', 'A midnight snack'],
    ko: ['늘 함께할 한 끼를 고른다면?', '아침밥', '야식'],
  },
  {
    en: ['Would you rather be their…', 'Unforgettable first love', 'Tenth and last love'],
    ko: ['연인에게 나는?', '잊지 못할 첫사랑', '열 번째이자 마지막 사랑'],
  },
  {
    en: ['Where do you grow old together?', 'A village by the sea', 'The middle of the city'],
    ko: ['노후를 함께 보낼 곳은?', '바닷가 마을', '도시 한복판'],
  },
  {
    en: ['Which would you rather put up with?', 'Dreadful dress sense', 'Dreadful jokes'],
    ko: ['그나마 참을 수 있는 건?', '최악의 패션 감각', '끝없는 썰렁한 농담'],
  },
  {
    en: ['Pick a first date.', 'An hour over coffee', 'A whole day at a theme park'],
    ko: ['첫 데이트를 고른다면?', '커피 한 잔, 한 시간', '놀이공원에서 하루 종일'],
  },
  {
    en: [
      'Which texts could you live with?',
      'A spelling mistake in every line',
      'A correction for each of mine',
    ],
    ko: ['그나마 견딜 수 있는 메시지는?', '줄마다 틀리는 맞춤법', '내 맞춤법을 매번 지적'],
  },
  {
    en: ['After a fight, who hears about it?', 'My best friend', 'Nobody'],
    ko: ['싸운 이야기는 누구에게?', '제일 친한 친구에게', '아무에게도 안 함'],
  },
  {
    en: ['Your home together is…', 'Always full of friends', 'For the two of us only'],
    ko: ['우리 집은?', '친구들로 북적이는 아지트', '둘만의 공간'],
  },
  {
    en: ['They want a month’s trip alone.', 'Have a great time', 'Take me with you'],
    ko: ['연인이 혼자 한 달 여행을 가겠다면?', '잘 다녀와', '나도 데려가'],
  },
  {
    en: ['Which offer should they take?', 'Double pay, home at midnight', 'Same pay, home at four'],
    ko: ['연인이 골랐으면 하는 직장은?', '연봉 두 배, 자정 퇴근', '연봉 그대로, 4시 퇴근'],
  },
  {
    en: [
      'You discover their surprise party plan. You…',
      'Act amazed on the day',
      'Confess that I know',
    ],
    ko: ['깜짝 파티 계획을 미리 알아 버렸다면?', '모른 척 놀라 주기', '안다고 털어놓기'],
  },
  {
    en: [
      'You argue with a friend and you’re wrong. They should…',
      'Back me anyway',
      'Say I’m wrong',
    ],
    ko: ['친구와 다퉜는데 내 잘못일 때 연인은?', '그래도 내 편', '잘못은 잘못이라고 하기'],
  },
  {
    en: ['Where is dinner tonight?', 'Our usual place', 'Somewhere we’ve never tried'],
    ko: ['오늘 저녁은 어디서?', '늘 가던 단골집', '처음 가 보는 곳'],
  },
  {
    en: ['Which would you rather hear?', '“I’m proud of you”', '“I miss you”'],
    ko: ['더 듣고 싶은 말은?', '“네가 자랑스러워”', '“보고 싶어”'],
  },
  {
    en: ['How do you spend the big holidays?', 'Both families, together', 'Each with our own'],
    ko: ['명절은 어떻게 보낼까요?', '양가 모두 함께', '각자 자기 집에서'],
  },
  {
    en: ['Who teaches you to drive?', 'My partner', 'Anyone but my partner'],
    ko: ['운전 연수는 누구에게?', '연인에게', '연인만 아니면 누구든'],
  },
  {
    en: ['At karaoke, you’d rather get…', 'An off-key love song', 'A perfect break-up song'],
    ko: ['노래방에서 듣고 싶은 건?', '음치의 사랑 노래', '완벽한 이별 노래'],
  },
  {
    en: ['What do they call you in public?', 'A very silly pet name', 'My full name'],
    ko: ['사람들 앞에서 나를 부를 때는?', '닭살 돋는 애칭', '성까지 붙인 이름'],
  },
  {
    en: [
      'You’re mid-fight and have dinner booked.',
      'Call a truce and go',
      'Cancel and finish talking',
    ],
    ko: [
      '싸우는 중인데 식당 예약 시간이 됐다면?',
      '일단 휴전하고 먹기',
      '취소하고 끝까지 이야기하기',
    ],
  },
  {
    en: ['Flat-pack furniture arrives.', 'We build it together', 'One builds, one stays away'],
    ko: ['조립 가구가 도착했다면?', '둘이 같이 조립', '한 명이 하고 한 명은 비켜 주기'],
  },
  {
    en: ['You’re lost in a foreign city.', 'Wander and see what we find', 'Get a taxi right now'],
    ko: ['낯선 도시에서 길을 잃으면?', '발길 닿는 대로 걷기', '바로 택시 타기'],
  },
  {
    en: [
      'They want to quit and chase a dream.',
      'Go, I’ll cover us for a year',
      'Try it at weekends first',
    ],
    ko: ['연인이 꿈을 위해 퇴사하겠다면?', '1년은 내가 책임질게', '주말에 먼저 해 보자'],
  },
  {
    en: ['How do you see in the new year?', 'Counting down in a crowd', 'On the sofa, half asleep'],
    ko: ['새해는 어떻게 맞을까요?', '인파 속에서 카운트다운', '소파에서 꾸벅꾸벅'],
  },
  {
    en: ['You both bump into your ex. You…', 'Introduce them', 'Walk straight past'],
    ko: ['데이트 중에 전 애인과 마주치면?', '인사하고 소개하기', '모르는 척 지나가기'],
  },
  {
    en: ['At a table for two, you sit…', 'Side by side', 'Face to face'],
    ko: ['식당에서 둘이 앉을 때는?', '나란히', '마주 보고'],
  },
  {
    en: ['Who says it first?', 'I confess', 'I wait for them to'],
    ko: ['고백은 누가 먼저?', '내가 먼저', '상대가 할 때까지 기다리기'],
  },
  {
    en: ['You can relive one day.', 'The day we met', 'Our happiest day so far'],
    ko: ['하루를 다시 살 수 있다면?', '처음 만난 날', '가장 행복했던 날'],
  },
  {
    en: ['You swap for a week.', 'Our jobs', 'Our families'],
    ko: ['일주일 동안 서로 바꾼다면?', '직장', '가족'],
  },
  {
    en: ['How do you keep your memories?', 'Thousands of photos', 'One box of letters'],
    ko: ['추억을 남긴다면?', '사진 수천 장', '편지 한 상자'],
  },
  {
    en: [
      'Which is worse on a date?',
      'They keep checking their phone',
      'They keep talking about work',
    ],
    ko: ['데이트 중에 더 싫은 건?', '계속 휴대폰 보기', '계속 회사 얘기 하기'],
  },
  {
    en: ['You turn out to be right. You…', 'Say “I told you so” once', 'Enjoy it in silence'],
    ko: ['결국 내 말이 맞았다면?', '“거봐” 한 번은 하기', '속으로만 흐뭇해하기'],
  },
  {
    en: ['A fortune teller says you’re a bad match.', 'Laugh it off', 'Ask another one'],
    ko: ['궁합이 최악이라고 나오면?', '웃고 넘기기', '다른 데서 다시 보기'],
  },
  {
    en: ['In your next life, you…', 'Find them again', 'See who else is out there'],
    ko: ['다음 생에는?', '지금 연인을 또 만나기', '다른 사람도 만나 보기'],
  },
];
