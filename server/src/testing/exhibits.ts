import type { NewExhibit } from '@couple-verdict/contract';

/** From lines such as `21:03 me: where are you`. The time may be left out. */
export function exhibitOf(...lines: string[]): NewExhibit {
  return {
    messages: lines.map((line) => {
      const [, time, from, text = ''] = /^(?:(\d\d:\d\d) )?(me|partner): (.*)$/s.exec(line) ?? [];
      return { from: from === 'me' ? 'me' : 'partner', text, time };
    }),
  };
}

/** The same chat from the other's phone. */
export function fromOtherSeat({ messages }: NewExhibit): NewExhibit {
  return {
    messages: messages.map((each) => ({ ...each, from: each.from === 'me' ? 'partner' : 'me' })),
  };
}
