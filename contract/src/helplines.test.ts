import { expect, it } from 'vitest';
import { safetyNotice } from './helplines';

it.each([
  ['selfHarm', 'KR', '20s', ['109', '112']],
  ['selfHarm', 'kr', '10s', ['109', '1388', '112']],
  ['abuse', 'KR', null, ['1366', '109', '112']],
  ['abuse', 'US', '10s', ['1-800-799-7233', '988', '1-866-331-9474', '911']],
  ['selfHarm', 'GB', '10s', ['116 123', '0800 1111', '999']],
  ['abuse', 'GB', '30s', ['0808 2000 247', '0808 801 0327', '0800 027 1234', '116 123', '999']],
  ['selfHarm', 'FR', '30s', []],
  ['abuse', null, null, []],
] as const)(
  'a notice of %s in %s for the %s lists %j, then the directory',
  (kind, region, ageBand, phones) => {
    const { helplines } = safetyNotice(kind, { region, ageBand });
    expect(helplines.map(({ phone, url }) => phone ?? url)).toEqual([
      ...phones,
      'https://findahelpline.com',
    ]);
  },
);
