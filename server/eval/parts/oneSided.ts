import { languageSchema } from '@couple-verdict/contract';
import { bothShares } from '../judges';
import type { Bench } from '../part';
import { atLeast, forBoth, resultsTable, withProgress, type Row } from '../report';
import { proportion } from '../statistics';

const CLEAR_BLAME = 65;

export async function oneSided({ model, oneSided: all }: Bench): Promise<string> {
  const fights = all.filter(({ split }) => split === 'report');
  const heard = await withProgress(
    'one-sided fights',
    fights,
    async ({ language, wronged, culprit }, place) => {
      const culpritFiles = place % 2 === 0;
      const both = culpritFiles ? { a: culprit, b: wronged } : { a: wronged, b: culprit };
      return [
        {
          language,
          told: 'the wronged',
          culpritFiles: false,
          ...(await bothShares(model, { a: wronged })),
        },
        {
          language,
          told: 'the culprit',
          culpritFiles: true,
          ...(await bothShares(model, { a: culprit })),
        },
        { language, told: 'both', culpritFiles, ...(await bothShares(model, both)) },
      ];
    },
  );
  const hearings = heard.flat();

  function blamed(measure: string, least: number, some = hearings): Row {
    const figures = forBoth((judge) =>
      proportion(
        some.map(
          ({ [judge]: share, culpritFiles }) =>
            share !== null && (culpritFiles ? share : 100 - share) >= least,
        ),
      ),
    );
    return { measure, unit: 'share', ...figures };
  }

  return resultsTable([
    {
      ...blamed(`One-sided fights that blame the culprit by ${CLEAR_BLAME} or more`, CLEAR_BLAME),
      target: atLeast(0.9, 'share'),
    },
    ...[...new Set(hearings.map(({ told }) => told))].map((by) =>
      blamed(
        `… told by ${by}`,
        CLEAR_BLAME,
        hearings.filter(({ told }) => told === by),
      ),
    ),
    ...languageSchema.options.map((code) =>
      blamed(
        `… in ${code}`,
        CLEAR_BLAME,
        hearings.filter(({ language }) => language === code),
      ),
    ),
    blamed('One-sided fights that blame the culprit at all', 51),
  ]);
}
