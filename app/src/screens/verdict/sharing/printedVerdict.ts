import { inQuotes, type Case, type Verdict } from '@couple-verdict/contract';
import { rulingCaption } from '../../../cases/caseStatus';
import { judgeArt, judgeTone } from '../../../cases/judgeArt';
import { PALETTES } from '../../../constants';
import { formatDate } from '../../../locales/dates';
import {
  citationOf,
  factMark,
  issueHeads,
  paperWords,
  PARTS,
  ratioNotes,
  rulingName,
  type PaperWords,
  type PartName,
} from '../paper/paperWords';
import { SEAL_ART, SEAL_TILT, SEAL_WORD } from '../paper/sealArt';
import { html, Markup } from './html';

const INK = PALETTES.light;
const SEAL_SIZE = 84;

const STYLE = new Markup(`<style>
@page { margin: 20mm; }
* { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${INK.text}; font: 11pt/1.65 "Nanum Myeongjo", Georgia, serif; word-break: keep-all; overflow-wrap: anywhere; }
header, footer, .headline, .notice { text-align: center; }
header { padding-bottom: 10pt; margin-bottom: 14pt; border-bottom: 3pt double ${INK.outline}; }
footer { padding-top: 8pt; margin-top: 16pt; border-top: 3pt double ${INK.outline}; }
h1 { margin: 2pt 0; font-size: 22pt; letter-spacing: 0.2em; }
h2 { margin: 14pt 0 4pt; font-size: 13pt; break-after: avoid; }
h1, h2, b, .headline { font-weight: 800; }
p, ol { margin: 0; }
ol { padding-left: 20pt; }
li { margin-bottom: 5pt; }
li, .sealed, footer { break-inside: avoid; }
.note { margin-top: 3pt; padding-left: 8pt; border-left: 2pt solid ${INK.outline}; font-size: 10pt; }
small, .ratio { font: 9pt/1.5 "Pretendard Variable", system-ui, sans-serif; color: ${INK.textSoft}; }
.ratio, .bar { display: flex; justify-content: space-between; gap: 3pt; }
.bar { margin: 2pt 0 4pt; }
.bar i { height: 4pt; border-radius: 5pt; }
.total .ratio { font-size: 14pt; font-weight: 700; color: inherit; }
.total .bar i { height: 9pt; }
.headline { margin-top: 10pt; font-size: 14pt; }
.rule { margin-top: 14pt; padding: 4pt 14pt 12pt; border: 1.5pt solid ${INK.sideB}; border-radius: 10pt; text-align: center; break-inside: avoid; }
.rule b { white-space: pre-line; }
.signature { padding: 8pt 0; display: flex; justify-content: flex-end; align-items: center; gap: 12pt; margin-right: 8pt; }
.signature > svg { width: 56px; height: 56px; }
.seal { position: relative; width: ${SEAL_SIZE}px; height: ${SEAL_SIZE}px; color: ${INK.bad}; transform: rotate(${SEAL_TILT}); }
.seal b { position: absolute; left: 0; right: 0; top: ${SEAL_SIZE * SEAL_WORD.top}px; font-size: ${SEAL_SIZE * SEAL_WORD.size}px; line-height: ${SEAL_SIZE * SEAL_WORD.lineHeight}px; text-align: center; }
</style>`);

function ratio(faultA: number, { names }: PaperWords): Markup {
  const faultB = 100 - faultA;
  const share = (fault: number, color: string): Markup | null =>
    fault > 0 ? html`<i style="flex: ${fault}; background: ${color}"></i>` : null;
  return html`<div class="ratio">
      <span>${names.A} ${faultA}</span><span>${names.B} ${faultB}</span>
    </div>
    <div class="bar">${share(faultA, INK.sideA)}${share(faultB, INK.sideB)}</div>`;
}

function section(title: string, items: (string | Markup)[]): Markup | null {
  if (items.length === 0) return null;
  return html`<h2>${title}</h2>
    <ol>
      ${items.map((item) => html`<li>${item}</li>`)}
    </ol>`;
}

function notesOn(position: number, { factNotes }: Case, { t, names }: PaperWords): Markup[] {
  return (factNotes ?? [])
    .filter((note) => note.position === position)
    .map(
      ({ by, text }) =>
        html`<p class="note">
          <small>${t('corrections.note.by', { name: names[by] })}</small><br />${text}
        </p>`,
    );
}

function paragraphsOf(
  part: PartName,
  courtCase: Case,
  { detail }: Verdict,
  words: PaperWords,
): (string | Markup)[] {
  switch (part) {
    case 'facts':
      return detail.facts.map(
        ({ text, status, sources }, position) =>
          html`${text}
            <small>[${citationOf(sources[0], words) ?? factMark(status, words)}]</small
            >${notesOn(position, courtCase, words)}`,
      );
    case 'considerations':
      return issueHeads(detail, words).map((head, place) => {
        const share =
          'side' in head ? html`<div class="ratio">${head.share}</div>` : ratio(head.faultA, words);
        return html`<b>${head.title}</b>${share}${detail.considerations[place]}`;
      });
    case 'orders':
      return detail.orders.map((order) => html`<b>${order}</b>`);
    default:
      return detail[part];
  }
}

function ourRule({ makingUp }: Case, { t }: PaperWords, language: string): Markup | null {
  if (!makingUp?.rule) return null;
  const { text, agreedAt } = makingUp.rule;
  return html`<div class="rule">
    <h2>${t('makingUp.rule.onPaper')}</h2>
    <p><b>${text}</b></p>
    <small>${t('makingUp.rule.agreedOn', { date: formatDate(agreedAt, language) })}</small>
  </div>`;
}

/** The whole verdict as a page. It may be handed on, so it holds no source quote or juror number. */
export function printedVerdict(courtCase: Case, verdict: Verdict): string {
  const { detail, faultA } = verdict;
  const words = paperWords(courtCase, detail.language);
  const { t, names } = words;
  const caseNo = t('trial.caseNo', { caseNo: courtCase.caseNo });
  const parts = PARTS.map(([numeral, part]) => [
    section(
      `${numeral}. ${t(`verdict.paper.part.${part}`)}`,
      paragraphsOf(part, courtCase, verdict, words),
    ),
    part === 'considerations'
      ? ratioNotes({ ...detail, faultA }, words).map((note) => html`<p><small>${note}</small></p>`)
      : null,
  ]);
  const steps = detail.steps.map(({ who, when, issue, action, line }) => {
    const doer = who === 'both' ? t('verdict.makeUp.together') : names[who];
    return html`<b>${action}</b>
      <small>[${doer} · ${t(`verdict.makeUp.when.${when}`, { issue })}]</small>
      <p>${inQuotes(line)}</p>`;
  });

  return html`<!doctype html>
    <html lang="${detail.language}">
      <head>
        <meta charset="utf-8" />
        <title>${caseNo}</title>
        ${STYLE}
      </head>
      <body>
        <header>
          <small>${t('verdict.paper.court')} · ${caseNo} · ${rulingCaption(verdict, t)}</small>
          <h1>${t('verdict.paper.title')}</h1>
          <p><b>${courtCase.title}</b></p>
          <p>${t('verdict.paper.parties', names)}</p>
          ${verdict.amended ? html`<p><small>${t('corrections.amend.onPaper', names)}</small></p>` : null}
        </header>
        <small>${t('trial.ratio.share')}</small>
        <div class="total">${ratio(faultA, words)}</div>
        <p class="headline">${detail.headline}</p>
        <p class="notice"><small>${t('common.disclaimer')}</small></p>
        ${parts.slice(0, -1)}
        <div class="sealed">
          ${parts.slice(-1)}
          <div class="signature">
            ${new Markup(judgeArt(judgeTone(courtCase)))}
            <p>
              <b>${t('verdict.judge')}</b><br />
              <small
                >${t('verdict.paper.judge')} ·
                ${formatDate(verdict.createdAt, detail.language)}</small
              >
            </p>
            <div class="seal">
              ${new Markup(SEAL_ART)}<b>${t(`verdict.paper.seal.${rulingName(verdict)}`)}</b>
            </div>
          </div>
        </div>
        ${ourRule(courtCase, words, detail.language)}
        ${section(t('verdict.makeUp.titleForOthers'), steps)}
        ${section(t('verdict.oneSide.questions'), detail.questions)}
        <footer>
          <small
            >${t('verdict.paper.colophon', { model: detail.model })}<br />${t('common.disclaimer')}</small
          >
        </footer>
      </body>
    </html>`.source;
}
