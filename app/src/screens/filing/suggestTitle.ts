import {
  cleanText,
  plainDisclosure,
  singleSpaced,
  TEXT_LIMITS,
  textLength,
} from '@couple-verdict/contract';
import { speakersIn } from '../../cases/chatSpeaker';

const { min, max } = TEXT_LIMITS.caseTitle;
/** A cut any earlier leaves too little to know the case by. */
const LEAST_CUT = 20;
const SENTENCES_READ = 4;

const SENTENCE_END = /(?<!\b(?:mrs?|ms|dr|st|[ap]\.m))([.!?…。]+["”’)]?)\s+|\n/gi;
const OPENING_FILLER =
  /^(?:(?:so|ok|okay|well|hi|hello|hey|um|basically|안녕하세요|아니|근데|일단|그러니까)(?:[,.! ]+|$))+/i;
const NAMES_THE_QUARREL =
  /\b(?:argu\w+|f(?:i|ou)ght\w*|row|fell out)\b.* (?:about|over)\b|(?:때문에|문제로|일로).*(?:싸[웠우움]|다[퉜투툼])/i;
const CLAUSE_END = /,(?= )| (?=(?:and|but|because|when|so|which) )|(?<=는데|지만) /g;

function shortened(sentence: string): string {
  if (textLength(sentence) <= max) return sentence;
  const room = Array.from(sentence)
    .slice(0, max - 1)
    .join('');
  const clauseEnd = [...sentence.matchAll(CLAUSE_END)].findLast(
    ({ index }) => index <= room.length,
  );
  if (clauseEnd && clauseEnd.index >= LEAST_CUT)
    return room.slice(0, clauseEnd.index).replace(/,$/, '');
  const wordEnd = room.lastIndexOf(' ');
  return `${wordEnd >= LEAST_CUT ? room.slice(0, wordEnd) : room}…`;
}

/**
 * A title in the story's own words: an early sentence that names the quarrel, or else the first.
 * The partner reads the title, so it is never a disclosure, nor a chat's line with its real names.
 */
export function suggestTitle(story: string): string {
  if (textLength(story) > TEXT_LIMITS.statement.max || speakersIn(story).length > 0) return '';
  const sentences = cleanText(story)
    .replace(SENTENCE_END, '$1\n')
    .split('\n')
    .map((sentence) => singleSpaced(sentence).trim().replace(OPENING_FILLER, ''))
    .map((sentence) => sentence.replace(/[.。]+$/, ''))
    .filter((sentence) => textLength(sentence) >= min)
    .slice(0, SENTENCES_READ)
    .filter((sentence) => !plainDisclosure(sentence));
  const chosen = sentences.find((sentence) => NAMES_THE_QUARREL.test(sentence)) ?? sentences[0];
  return shortened(chosen ?? '').replace(/^[a-z](?![A-Z])/, (letter) => letter.toUpperCase());
}
