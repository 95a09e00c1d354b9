import { isNotice, type ScreenshotMessage } from '@couple-verdict/contract';
import { findBubbles } from './bubbles';
import { wordsOf } from './ink';
import { languageOf, readLine } from './lines';
import { LINE_HEIGHT, widthOf, type Picture } from './picture';
import type { Recognise } from './recognition';
import { readTimes } from './stamps';
import { unwrap, type Line } from './wrapping';

const LEGIBLE = 70;
/** A bare stroke, which is read as "I", is what is left of an emoji. */
const WORDS = /(?!I)[\p{L}\d]|^[?!.~^]+$/u;
/** A play button, a wave and a length. */
const VOICE_MESSAGE = /^(?!.*\p{L}{2}).+ 0:\d\d$/u;

/** Empty when the picture shows no chat. */
export async function readPicture(
  picture: Picture,
  recognise: Recognise,
): Promise<ScreenshotMessage[]> {
  const bubbles = findBubbles(picture);
  const [longest] = bubbles
    .flatMap(({ writing: { ink, lines } }) => lines.map((box) => ({ ink, box })))
    .sort((one, other) => widthOf(other.box) - widthOf(one.box));
  if (!longest) return [];
  const language = await languageOf(recognise, longest.ink, longest.box);

  const messages: (Line & { confidence: number })[][] = [];
  for (const { writing } of bubbles) {
    const lines = [];
    for (const box of writing.lines) {
      const [firstWord = box] = wordsOf(writing.ink, box, LINE_HEIGHT / 4);
      const reading = await readLine(recognise, writing.ink, box, language);
      lines.push({ ...reading, box, firstWordWidth: widthOf(firstWord) });
    }
    messages.push(lines.filter(({ text }) => WORDS.test(text) && !VOICE_MESSAGE.test(text)));
  }
  // A photo, another app or another script can give a legible line or two by chance.
  const lines = messages.flat();
  const legible = lines.filter(({ confidence }) => confidence >= LEGIBLE);
  const letters = legible.map(({ text }) => text).join('').length;
  if (legible.length < lines.length / 2 || letters < (bubbles.length > 1 ? 4 : 20)) return [];

  const texts = unwrap(messages);
  const times = await readTimes(picture, bubbles, recognise);
  return bubbles
    .map(({ side }, place) => ({ side, text: texts[place] ?? '', time: times[place] ?? null }))
    .filter(({ text }) => text !== '' && !isNotice(text));
}
