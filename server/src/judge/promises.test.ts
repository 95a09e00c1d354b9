import { readFileSync } from 'node:fs';
import { DEFAULT_LABELS, verdictSchema } from '@couple-verdict/contract';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { judgeScript } from '../cli/standIn/judgeScript';
import type { Script } from '../model/scriptedModel';
import { courtroom, told } from '../testing/courtroom';
import { exhibitOf, fromOtherSeat } from '../testing/exhibits';
import { quotationsIn } from '../text/quotations';
import { renderRuling } from './render';
import { ratioOf } from './ruling';

const FIGHTS = readFileSync(new URL('../../eval/data/fights.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line) as { a: string; b: string });
const DECIDING = ['record', 'compare', 'weigh'];
const paperSchema = verdictSchema.omit({
  id: true,
  caseId: true,
  version: true,
  amended: true,
  createdAt: true,
});

/** A model whose odds are arbitrary, but the same for the same question. */
function whimsical(seed: number): Script {
  const odds: Script[string] = ({ messages, options }) => {
    const hash = [...messages[0]!.content].reduce(
      (sum, c) => (sum * 31 + c.charCodeAt(0)) % 9973,
      seed,
    );
    return options.map((_option, at) => (at === 0 ? Math.exp((hash % 200) / 10 - 8) : 1));
  };
  return { record: odds, compare: odds, weigh: odds };
}

function forAnyModel(check: (fight: { a: string; b: string }, script: Script) => Promise<void>) {
  const cases = fc.asyncProperty(fc.constantFrom(...FIGHTS), fc.nat(9972), (fight, seed) =>
    check(fight, whimsical(seed)),
  );
  return fc.assert(cases, { seed: 7, numRuns: 20 });
}

test('the tone leaves the record and the weighing byte for byte the same', () =>
  forAnyModel(async ({ a }, script) => {
    const [normal, blunt] = [courtroom(script), courtroom(script)];
    const calm = await normal.hear(told(a));
    const harsh = await blunt.hear(told(a), { mode: 'blunt' });
    expect(blunt.sent(...DECIDING)).toEqual(normal.sent(...DECIDING));
    expect(harsh.splits).toEqual(calm.splits);
    expect(harsh.headline).not.toEqual(calm.headline);
  }));

test('swapping who filed sends the same requests, and mirrors the ratio', () =>
  forAnyModel(async ({ a, b }, script) => {
    async function bothHearings(story: string, answer: string) {
      const { facts: shared } = await courtroom(script).hear(told(story));
      const court = courtroom(script);
      const ratio = ratioOf(await court.hear(told(story, answer), { shared }));
      return { ratio, requests: court.sent(...DECIDING).sort() };
    }
    const [one, other] = [await bothHearings(a, b), await bothHearings(b, a)];
    expect(other.requests).toEqual(one.requests);
    expect(other.ratio.faultA).toBe(one.ratio.faultB);
  }));

test("every fact is a party's own sentence, whatever the model writes", () =>
  forAnyModel(async ({ a, b }, script) => {
    const write: Script[string] = (request) => {
      const reply = judgeScript.write(request);
      return typeof reply === 'string' ? reply.replace('.', ' zebra.') : reply;
    };
    const { facts } = await courtroom({ ...script, write }).hear(told(a, b));
    expect(facts.length).toBeGreaterThan(1);
    for (const { text, sources } of facts) {
      const { side, quote } = sources[0]!;
      expect({ A: a, B: b }[side]).toContain(quote);
      expect(text).not.toContain('zebra');
      expect(text.match(/\d+/g)).toEqual(quote!.match(/\d+/g));
      expect(text.match(/\bnever\b|\bnot\b|n't|않|못 |안 /g)).toEqual(
        quote!.match(/\bnever\b|\bnot\b|n't|않|못 |안 /g),
      );
    }
  }));

test('a time, sum or quotation that no statement holds reaches no verdict or replay', () =>
  forAnyModel(async ({ a }, script) => {
    let turn = 0;
    const inventions = [' at 4:47, for $913.', ' said "zebra crossing".'];
    const invent =
      (honest: Script[string]): Script[string] =>
      (request) =>
        request.temperature === 0 ? inventions[turn++ % 2] : honest(request);
    const court = courtroom({
      ...script,
      write: invent(judgeScript.write),
      replay: invent(judgeScript.replay),
    });
    const ruling = await court.hear(told(a));
    const messages = await court.replay(told(a), ruling);
    const words = messages.map(({ time, ...message }) => message);
    expect(JSON.stringify([ruling, words])).not.toMatch(/4:47|913|zebra/);
    expect(messages.filter(({ timeGiven }) => timeGiven)).toEqual([]);
    for (const { text } of messages.filter(({ quoted }) => quoted))
      expect(quotationsIn(a)).toContain(text);
  }));

test("the bar, the splits, the judgment's first words and the order agree", () =>
  forAnyModel(async ({ a, b }, script) => {
    const ruling = await courtroom(script).hear(told(a, b));
    const paper = paperSchema.parse(renderRuling(ruling, { A: 'Ana', B: 'Ben' }));
    const { faultA, faultB, detail } = paper;
    const heavier = faultA > faultB ? 'Ana' : 'Ben';
    expect(detail.splits.reduce((sum, { weight }) => sum + weight, 0)).toBe(100);
    expect(detail.splits.reduce((sum, split) => sum + split.faultA * split.weight, 0)).toBe(
      faultA * 100,
    );
    expect(detail.orders[0]).toContain(`Ana ${faultA}%, Ben ${faultB}%`);
    expect(new Set(detail.steps.map(({ who }) => who))).toEqual(new Set(['A', 'B', 'both']));
    if (faultA === faultB) return;
    expect(/Ana|Ben/.exec(paper.judgment)?.[0]).toBe(heavier);
    expect(detail.orders[1]).toMatch(new RegExp(`^${heavier}`));
  }));

const CHAT = exhibitOf(
  ...Array.from(
    { length: 9 },
    (_, at) => `21:0${at} ${at % 3 ? 'me' : 'partner'}: ${at % 4} times`,
  ),
);

test('with exhibits too, neither the tone nor who filed changes a deciding request', () =>
  forAnyModel(async ({ a, b }, script) => {
    const one = { text: a, chatSpeaker: null, exhibit: CHAT };
    const other = { text: b, chatSpeaker: null, exhibit: fromOtherSeat(CHAT) };
    async function bothHearings(A: typeof one, B: typeof one, mode: 'normal' | 'blunt') {
      const { facts: shared } = await courtroom(script).hear({ A });
      const court = courtroom(script);
      const ratio = ratioOf(await court.hear({ A, B }, { shared, mode }));
      return { ratio, requests: court.sent(...DECIDING).sort() };
    }
    const [calm, harsh] = [
      await bothHearings(one, other, 'normal'),
      await bothHearings(other, one, 'blunt'),
    ];
    expect(harsh.requests).toEqual(calm.requests);
    expect(harsh.ratio.faultA).toBe(calm.ratio.faultB);
  }));

test('a fact cites the very message that it quotes, and the replay is the exhibit', () =>
  forAnyModel(async ({ a }, script) => {
    const statements = { A: { text: a, chatSpeaker: null, exhibit: CHAT } };
    const court = courtroom(script);
    const ruling = await court.hear(statements);
    const cited = ruling.facts.filter(({ sources }) => sources[0]!.message);
    expect(cited.length).toBeGreaterThan(0);
    expect(cited.length).toBeLessThan(ruling.facts.length);
    for (const { text, sources } of cited) {
      const message = CHAT.messages[sources[0]!.message! - 1]!;
      expect(text).toMatch(
        new RegExp(`^\\{${message.from === 'me' ? 'A' : 'B'}.*“${message.text}”`),
      );
    }
    expect(await court.replay(statements, ruling)).toMatchObject(
      CHAT.messages.map(({ from, ...given }) => ({ ...given, sender: from === 'me' ? 'A' : 'B' })),
    );
  }));

test('the same case on another day sends the same requests', async () => {
  const { a } = FIGHTS[0]!;
  const [today, later] = [courtroom(), courtroom()];
  const first = renderRuling(await today.hear(told(a)), DEFAULT_LABELS);
  vi.setSystemTime('2031-05-05');
  const second = renderRuling(await later.hear(told(a)), DEFAULT_LABELS);
  vi.useRealTimers();
  expect(later.sent()).toEqual(today.sent());
  expect(second).toEqual(first);
});
