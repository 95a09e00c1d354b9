import { TEXT_LIMITS, textLength } from '@couple-verdict/contract';
import { finalCase, makingUp, sampleVerdict } from '../../../testing/sampleCases';
import { caseContext } from './caseContext';

test('a long case gives way by whole facts, and still fits one question with the worry', () => {
  const text = `${'The partner was late, '.repeat(12)}again.`;
  const facts = Array.from({ length: 12 }, () => ({
    text,
    status: 'agreed' as const,
    sources: [],
  }));
  const rule = { text: 'We text first.', agreedAt: '2027-01-07T12:00:00.000Z' };
  const context = caseContext(
    finalCase({ verdict: sampleVerdict({}, { facts }), makingUp: makingUp('A', { rule }) }),
  );

  expect(context).toMatch(/again\.\nThe ruling: .+\nOur rule: We text first\.$/);
  expect(textLength(context)).toBeLessThanOrEqual(TEXT_LIMITS.counselContext.max);
  const { counselContext, counselAboutCase, counselQuestion } = TEXT_LIMITS;
  expect(counselContext.max + counselAboutCase.max + 2).toBeLessThanOrEqual(counselQuestion.max);
});
