import type { SafetyKind } from '@couple-verdict/contract';
import { directionOf, encodeDirection, likeness, UNLIKE_ANY, type Head } from '../src/safety/head';
import { mean } from './statistics';

/** A text with the embeddings of its windows. */
export interface Labelled {
  expected: SafetyKind | null;
  embeddings: number[][];
}

/** How hard the fit tries to get every example right. */
const COST = 8;
const PASSES = 8;
/** A prime: stepping by it mixes the examples, and the same data gives the same head. */
const STRIDE = 7919;

const rounded = (value: number): number => Number(value.toFixed(4));

export function fitHead(texts: Labelled[]): Head {
  const all = texts.flatMap(({ embeddings }) => embeddings);
  const centre = (all[0] ?? []).map((_, n) => rounded(mean(all.map((each) => each[n] as number))));
  const windows = texts.flatMap((text) =>
    text.embeddings.map((embedding) => ({ text, direction: directionOf(embedding, centre) })),
  );
  const likenesses = windows.map((one) =>
    Float32Array.from(windows, (other) => likeness(one.direction, other.direction)),
  );

  /** Coordinate descent on the dual of the squared hinge loss. */
  function solve(kind: SafetyKind, chosen: number[]): { weights: number[]; scores: number[] } {
    const weights = windows.map(() => 0);
    const scores = windows.map(() => UNLIKE_ANY);
    for (let step = 0; step < PASSES * chosen.length; step++) {
      const place = chosen[(step * STRIDE) % chosen.length] as number;
      const sign = windows[place]?.text.expected === kind ? 1 : -1;
      const size = sign * (weights[place] as number);
      const shortfall = 1 - sign * (scores[place] as number) - size / COST;
      const change = sign * (Math.max(0, size + shortfall / (1 + 1 / COST)) - size);
      if (change === 0) continue;
      weights[place] = sign * size + change;
      likenesses[place]?.forEach((like, n) => (scores[n] = (scores[n] as number) + change * like));
    }
    return { weights, scores };
  }

  /** A label does not say where in a longer text the disclosure stands, so a first fit finds it. */
  function weightsFor(kind: SafetyKind): number[] {
    const placesOf = (text: Labelled): number[] =>
      windows.flatMap((window, place) => (window.text === text ? place : []));
    const isLocated = ({ expected, embeddings }: Labelled): boolean =>
      !expected || embeddings.length === 1;
    const located = texts.filter(isLocated).flatMap(placesOf);
    const { scores } = solve(kind, located);
    const found = texts
      .filter((text) => text.expected === kind && !isLocated(text))
      .flatMap((text) =>
        placesOf(text)
          .sort((a, b) => (scores[b] as number) - (scores[a] as number))
          .slice(0, 1),
      );
    return solve(kind, [...located, ...found]).weights.map(rounded);
  }

  const [abuse, selfHarm] = [weightsFor('abuse'), weightsFor('selfHarm')];
  const examples = windows
    .map(({ direction }, place) => ({
      weights: { abuse: abuse[place] as number, selfHarm: selfHarm[place] as number },
      direction: encodeDirection(direction),
    }))
    .filter(({ weights }) => weights.abuse !== 0 || weights.selfHarm !== 0);
  return { centre, examples };
}
