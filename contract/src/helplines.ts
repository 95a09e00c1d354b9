import type { AgeBand } from './accounts';
import type { Helpline, SafetyKind, SafetyNotice } from './safety';

export interface NoticeReader {
  /** An ISO 3166 country code. */
  region: string | null;
  ageBand: AgeBand | null;
}

type Purpose = Helpline['purpose'];

function line(purpose: Purpose, name: string, phone: string): Helpline {
  return { purpose, name, phone, url: null };
}

const HELPLINES_BY_REGION = new Map([
  [
    'KR',
    [
      line('crisis', '자살예방상담전화', '109'),
      line('abuse', '여성긴급전화', '1366'),
      line('youth', '청소년상담전화', '1388'),
      line('emergency', '경찰', '112'),
    ],
  ],
  [
    'US',
    [
      line('crisis', '988 Suicide & Crisis Lifeline', '988'),
      line('abuse', 'National Domestic Violence Hotline', '1-800-799-7233'),
      line('youth', 'love is respect', '1-866-331-9474'),
      line('emergency', 'Emergency services', '911'),
    ],
  ],
  [
    'GB',
    [
      line('crisis', 'Samaritans', '116 123'),
      line('abuse', 'National Domestic Abuse Helpline', '0808 2000 247'),
      line('abuse', 'Men’s Advice Line', '0808 801 0327'),
      line('abuse', 'Scotland’s Domestic Abuse and Forced Marriage Helpline', '0800 027 1234'),
      line('youth', 'Childline', '0800 1111'),
      line('emergency', 'Emergency services', '999'),
    ],
  ],
]);

const DIRECTORY: Helpline = {
  purpose: 'directory',
  name: 'Find A Helpline',
  phone: null,
  url: 'https://findahelpline.com',
};

// A text that discloses abuse may disclose self-harm too, so its notice carries both lines.
const PURPOSES_IN_ORDER: Record<SafetyKind, Purpose[]> = {
  selfHarm: ['crisis', 'youth', 'emergency'],
  abuse: ['abuse', 'crisis', 'youth', 'emergency'],
};

export function safetyNotice(kind: SafetyKind, { region, ageBand }: NoticeReader): SafetyNotice {
  const regional = HELPLINES_BY_REGION.get(region?.toUpperCase() ?? '') ?? [];
  const helplines = PURPOSES_IN_ORDER[kind]
    .filter((purpose) => purpose !== 'youth' || ageBand === '10s')
    .flatMap((purpose) => regional.filter((helpline) => helpline.purpose === purpose));
  return { kind, helplines: [...helplines, DIRECTORY] };
}
