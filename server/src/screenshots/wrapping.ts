import { heightOf, quantile, widthOf, type Box } from './picture';

export interface Line {
  text: string;
  box: Box;
  firstWordWidth: number;
}

const HANGUL_END = /[가-힣]$/;
const HANGUL_START = /^[가-힣]/;
/** Particles and endings: a Korean word mostly stops after one, and never starts with some. */
const ENDS_WORD =
  /\S[은는을를에로도고서면데요며가랑게든까니다야어아해]$|\S\S이$| [걸건것게안못좀왜또더잘내]$/;
const GOES_ON =
  /^(?:[는을를요]|[이가은에도고서면데로지게야어아다라까니랑만의](?![가-힣])|잖|겠|었|았|으[로면니]|에서|니까)/;

/** Joins each message's lines: with a line break where the sender typed one, else as the words ran. */
export function unwrap(messages: Line[][]): string[] {
  const boxes = messages.flat().map(({ box }) => box);
  const widest = Math.max(...boxes.map(widthOf));
  const letter = quantile(boxes.map(heightOf), 0.75);
  const roomAfter = ({ box }: Line): number => widest - widthOf(box);
  const wasTyped = (line: Line, next: Line): boolean =>
    roomAfter(line) > next.firstWordWidth + letter;
  // Some phones wrap Korean at any syllable. Their wrapped lines are all full.
  const keepsWordsWhole = messages.some((lines) =>
    lines.some((next, row) => {
      const line = lines[row - 1];
      return line && !wasTyped(line, next) && roomAfter(line) > 1.6 * letter;
    }),
  );

  function between(line: Line, next: Line): string {
    if (wasTyped(line, next)) return '\n';
    if (/\w[-/]$/.test(line.text)) return '';
    const hadRoom = keepsWordsWhole || roomAfter(line) > 1.1 * letter;
    if (hadRoom || !HANGUL_END.test(line.text) || !HANGUL_START.test(next.text)) return ' ';
    return ENDS_WORD.test(line.text) && !GOES_ON.test(next.text) ? ' ' : '';
  }

  return messages.map((lines) =>
    lines
      .map((line, row) => {
        const next = lines[row + 1];
        return line.text + (next ? between(line, next) : '');
      })
      .join(''),
  );
}
