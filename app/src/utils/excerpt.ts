import { singleSpaced } from '@couple-verdict/contract';

const EXCERPT_LENGTH = 200;

/** A screen reader speaks all of a card's text, however few of its lines are drawn. */
export function excerptOf(text: string): string {
  const characters = Array.from(singleSpaced(text));
  return (
    characters.slice(0, EXCERPT_LENGTH).join('') + (characters.length > EXCERPT_LENGTH ? '…' : '')
  );
}
