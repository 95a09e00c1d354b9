import type { FileChooser, Locator } from '@playwright/test';

/** A line of WhatsApp's export. */
export const stamped = (day: string, time: string, speaker: string, text: string): string =>
  `[${day}, ${time}:00] ${speaker}: ${text}`;

export const QUARREL = [
  stamped('23/12/2026', '21:05', 'Mia', "you said you'd be home by 8"),
  stamped('23/12/2026', '21:07', 'Tom', 'the meeting ran over'),
  stamped('23/12/2026', '21:08', 'Mia', 'I cooked for us'),
  stamped('23/12/2026', '21:09', 'Tom', 'see you'),
  stamped('23/12/2026', '21:45', 'Tom', "I'm not doing this by text"),
];

const LINES_AFTER = 200;

/** An export of this many lines, with the quarrel a few days before its end. */
export function longExport(lines: number): string {
  const smallTalk = (count: number, firstDay: number, days: number): string[] =>
    Array.from({ length: count }, (_, at) => {
      const day = `${firstDay + Math.floor((at * days) / count)}/12/2026`;
      const text = `note ${at}${' and a few more words'.repeat(at % 4)}`;
      return stamped(day, '12:00', at % 3 ? 'Mia' : 'Tom', text);
    });
  return [
    ...smallTalk(lines - QUARREL.length - LINES_AFTER - 1, 13, 10),
    ...QUARREL,
    ...smallTalk(LINES_AFTER, 24, 4),
    stamped('28/12/2026', '08:00', 'Tom', 'the newest message'),
  ].join('\n');
}

export async function pickFiles(
  opener: Locator,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const choosing = opener.page().waitForEvent('filechooser');
  await opener.click();
  await (await choosing).setFiles(files);
}
