import type { SafetyKind } from '@couple-verdict/contract';
import { directionOf, encodeDirection, likeness, UNLIKE_ANY, type Head } from '../src/safety/head';
import { mean, seededDraws } from './statistics';

/** A text with the embeddings of its windows. */
export interface Labelled {
  expected: SafetyKind | null;
  embeddings: number[][];
}

/** How hard the fit tries to get every example right. */
const COST = 8;
const PASSES = 15;

const rounded = (value: number): number => Number(value.toFixed(4));

export function fitHead(texts: Labelled[]): Head {
  const all = texts.flatMap(({ embeddings }) => embeddings);
  const centre = (all[0] ?? []).map((_, n) => rounded(mean(all.map((each) => each[n] as number))));
  const windows = texts.flatMap((text) =>
    text.embeddings.map((embedding) => ({ text, direction: directionOf(embedding, centre) })),
  );
  const likenesses = windows.map(() => new Float32Array(windows.length));
  windows.forEach((one, row) =>
    windows.slice(0, row + 1).forEach((other, column) => {
      const like = likeness(one.direction, other.direction);
      (likenesses[row] as Float32Array)[column] = like;
      (likenesses[column] as Float32Array)[row] = like;
    }),
  );

  /** Coordinate descent on the dual of the squared hinge loss. In a fixed order it barely converges. */
  function solve(kind: SafetyKind, chosen: number[]): { weights: number[]; scores: Float64Array } {
    const weights = windows.map(() => 0);
    const scores = new Float64Array(windows.length).fill(UNLIKE_ANY);
    const draw = seededDraws(chosen);
    for (let step = 0; step < PASSES * chosen.length; step++) {
      const place = draw();
      const sign = windows[place]?.text.expected === kind ? 1 : -1;
      const size = sign * (weights[place] as number);
      const shortfall = 1 - sign * (scores[place] as number) - size / COST;
      const change = sign * (Math.max(0, size + shortfall / (1 + 1 / COST)) - size);
      if (change === 0) continue;
      weights[place] = sign * size + change;
      const row = likenesses[place] as Float32Array;
      for (let n = 0; n < row.length; n++)
        scores[n] = (scores[n] as number) + change * (row[n] as number);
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
