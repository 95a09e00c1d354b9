import type { Case, Exhibit, Side } from '@couple-verdict/contract';
import { OTHER_SIDE, SIDES } from '../../../judge/ruling';
import { holdsCommonChat, messagesOf, numberingOf, readableMessages } from './exhibitSight';
import type { Standing } from './standing';
import { through } from './verdictView';

function viewExhibit(standing: Standing, side: Side): Exhibit {
  const { file, sees } = standing;
  const readable = readableMessages(standing, side);
  const numberOf = numberingOf(file, side);
  const messages = messagesOf(file, side).flatMap(({ from, text, time, day }, place) =>
    readable.includes(place + 1)
      ? {
          number: numberOf(place + 1),
          sender: from === 'me' ? side : OTHER_SIDE[side],
          text: through(sees.common, text),
          time: time ?? null,
          day: day ?? null,
        }
      : [],
  );
  return { side, messages };
}

export function viewExhibits(standing: Standing): Pick<Case, 'exhibits' | 'mayPublishExhibits'> {
  const { file, role } = standing;
  const own = { owner: file.story, partner: file.answer, juror: null }[role];
  return {
    exhibits: SIDES.map((side) => viewExhibit(standing, side)).filter(
      ({ messages }) => messages.length > 0,
    ),
    mayPublishExhibits: own && holdsCommonChat(file) ? own.mayPublishExhibits : null,
  };
}
