import type { Replay } from '@couple-verdict/contract';
import { fillNames, namesFor } from '../../../judge/names';
import { seesChatOf } from '../cases/exhibitSight';
import type { Standing } from '../cases/standing';
import { sightOfVersion, through, viewLabels } from '../cases/verdictView';
import type { ReplayRow } from './tables';

/** Only captions name the parties. A message stays as it was typed, braces and all. */
export function viewReplay(standing: Standing, stored: ReplayRow): Replay | null {
  const { id, caseId, verdictVersion, createdAt } = stored;
  const verdict = verdictVersion === 1 ? standing.file.first : standing.file.second;
  const messages = through(sightOfVersion(standing, verdictVersion), stored.messages);
  if (!verdict || !messages) return null;
  const playsExhibit = messages.some(({ suppliedBy }) => suppliedBy);
  if (playsExhibit && !seesChatOf(standing, verdictVersion)) return null;
  const names = namesFor(viewLabels(standing), verdict.ruling.language);
  return {
    id,
    caseId,
    verdictVersion,
    messages: messages.map(({ caption, epilogue, ...message }) => ({
      ...message,
      caption: caption && fillNames(caption, names),
      epilogue: epilogue && fillNames(epilogue, names),
    })),
    createdAt: createdAt.toISOString(),
  };
}
