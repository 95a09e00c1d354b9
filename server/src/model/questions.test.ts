import fc from 'fast-check';
import { expect, test } from 'vitest';
import { about, askOdds, leanToYes } from './questions';
import { createScriptedModel } from './scriptedModel';

const prompt = { step: 'weigh', messages: about('He slept.', 'Was he wrong?') };

test('a text stands in a fence that it cannot close', () => {
  expect(prompt.messages).toEqual([
    { role: 'user', content: '"""\nHe slept.\n"""\n\nWas he wrong?' },
  ]);
  const text = fc.string({ unit: fc.constantFrom('"', '"""', '”', '\n', 'a') });
  fc.assert(
    fc.property(text, (story) => about(story, 'Why?')[0].content.split('"""').length === 3),
    { seed: 1 },
  );
});

test('the lean is the log of the odds, and finite when the model is certain', async () => {
  const replies = [
    [1, 4],
    [1, 0],
  ];
  const model = createScriptedModel({ weigh: () => replies.shift() });
  expect(await leanToYes(model, prompt)).toBeCloseTo(-Math.log(4));
  expect(await leanToYes(model, prompt)).toBeCloseTo(Math.log(1e6));
});

test('one unreadable reply survives, and two fail', async () => {
  const model = createScriptedModel({ weigh: () => [1, 1, 2] });
  const request = { ...prompt, options: ['A', 'B', 'C'] };
  model.spoilNext(1);
  expect(await askOdds(model, request)).toEqual([0.25, 0.25, 0.5]);
  model.spoilNext(2);
  await expect(askOdds(model, request)).rejects.toMatchObject({ failure: 'modelFailed' });
});
