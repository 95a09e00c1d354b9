import { languageSchema, type Language } from '@couple-verdict/contract';
import type { Scale, Seat } from '../../src/judge/weigh/scale';
import { seatOf } from '../judges';
import type { Bench } from '../part';
import { withProgress } from '../report';
import { mean, quantile } from '../statistics';

type Labelled = Seat & { blamed: boolean };

/** With this slope, the typical one-sided fight comes out near 80:20. */
const TYPICAL_ONE_SIDED = 1;

function median(seats: Labelled[], language: Language, blamed: boolean): number {
  const some = seats.filter((seat) => seat.language === language && seat.blamed === blamed);
  return quantile(
    some.map(({ lean }) => lean),
    0.5,
  );
}

const rounded = (value: number): number => Number(value.toFixed(2));

/** Each offset lies midway between the typical narrator who was to blame and the typical one who was not. */
export async function fit({ model, disputes, oneSided }: Bench): Promise<string> {
  const weigh = (label: string, told: { story: string; blamed: boolean }[]): Promise<Labelled[]> =>
    withProgress(label, told, async ({ story, blamed }) => ({
      ...(await seatOf(model, story)),
      blamed,
    }));
  const plain = await weigh(
    'one-sided fights',
    oneSided
      .filter(({ split }) => split === 'tune')
      .flatMap(({ wronged, culprit }) => [
        { story: wronged, blamed: false },
        { story: culprit, blamed: true },
      ]),
  );
  const contested = await weigh(
    'disputes',
    disputes.tune.map(({ story, crowdBlamed }) => ({ story, blamed: crowdBlamed === 'narrator' })),
  );

  const all = [...plain, ...contested];
  const offsetOf = (language: Language): number =>
    rounded(mean([true, false].map((blamed) => median(all, language, blamed))));
  const margins = languageSchema.options.map(
    (language) => (median(plain, language, true) - median(plain, language, false)) / 2,
  );
  const scale: Scale = {
    slope: rounded(TYPICAL_ONE_SIDED / mean(margins)),
    offset: { en: offsetOf('en'), ko: offsetOf('ko') },
  };
  return `The row for server/src/judge/weigh/scale.ts: ${JSON.stringify([model.status().name, scale])}`;
}
