import type * as z from 'zod';

function requirementOf(issue: z.core.$ZodIssue): string {
  const unit = 'origin' in issue && issue.origin === 'string' ? ' characters' : '';
  switch (issue.code) {
    case 'too_small':
      return unit && issue.minimum === 1
        ? 'must be at least 1 character'
        : `must be at least ${issue.minimum}${unit}`;
    case 'too_big':
      return `must be at most ${issue.maximum}${unit}`;
    case 'invalid_type':
      return `must be given, of type ${issue.expected}`;
    case 'invalid_value':
      return `must be ${issue.values.join(' or ')}`;
    case 'invalid_format':
      return issue.format === 'regex'
        ? `must match ${issue.pattern}`
        : `must be a valid ${issue.format}`;
    case 'custom':
      return issue.params?.mustDifferFrom
        ? `must differ from ${issue.params.mustDifferFrom}`
        : 'is not valid';
    default:
      return 'is not valid';
  }
}

/** One sentence per field, naming it and its limit, and never repeating its value. */
export function describeIssues(issues: z.core.$ZodIssue[]): Record<string, string> {
  return Object.fromEntries(
    issues.toReversed().map((issue) => {
      const field = issue.path.join('.') || 'body';
      return [field, `${field} ${requirementOf(issue)}.`];
    }),
  );
}
