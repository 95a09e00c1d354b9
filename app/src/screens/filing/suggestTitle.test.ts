import { caseWordingSchema } from '@couple-verdict/contract';
import { suggestTitle } from './suggestTitle';

test.each([
  ['he never listens, I’m done', 'He never listens, I’m done'],
  [
    'Ok so we got home late. We argued about the dishes again. I left.',
    'We argued about the dishes again',
  ],
  [
    'Hi.\r\nDr. Kim rang at 9 p.m. on Sunday. He took the call.',
    'Dr. Kim rang at 9 p.m. on Sunday',
  ],
  [
    'My boyfriend forgot my birthday dinner, and then he told me that I was overreacting.',
    'My boyfriend forgot my birthday dinner',
  ],
  [
    'My boyfriend promised to pick me up from the airport at 9pm on Sunday. I waited.',
    'My boyfriend promised to pick me up from the airport at…',
  ],
  [
    '안녕하세요. 어제 집에 늦게 왔어요. 설거지 때문에 또 싸웠어요.'.normalize('NFD'),
    '설거지 때문에 또 싸웠어요',
  ],
  ['I want to kill myself. He was late again.', 'He was late again'],
  ['[지은] [오후 7:25] 어디야?\n[민수] [오후 7:50] 회의가 길어졌어\n[지은] [오후 7:52] 됐어', ''],
  ['ugh', ''],
])('%j suggests %j', (story, title) => {
  expect(suggestTitle(story)).toBe(title);
});

test.each(['😀', '가', 'word ', 'a, ', '늦었는데 '])('a run of %j gives a valid title', (piece) => {
  for (let count = 5; count < 70; count++) {
    const title = suggestTitle(piece.repeat(count));
    expect(caseWordingSchema.parse({ title }).title).toBe(title);
  }
});
