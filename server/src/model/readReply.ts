import { cleanText } from '@couple-verdict/contract';

const STRING_OR_PUNCTUATION = /"(?:[^"\\]|\\[^]?)*"?|[{}[\],]/g;
const THINKING_END = '</think>';

/** The text from the answer's opening brace on, past any thinking, preamble or code fence. */
export function fromOpeningBrace(reply: string): string {
  let text = reply.trimStart();
  if (!/^[{`]/.test(text)) {
    // Some chat templates open the thinking in the prompt, so the reply holds only its end.
    const end = text.indexOf(THINKING_END);
    if (end >= 0) text = text.slice(end + THINKING_END.length);
    else if (text.startsWith('<think>')) return '';
  }
  const start = text.indexOf('{');
  return start < 0 ? '' : text.slice(start);
}

/** The outer object as far as its last finished field, and whether the model closed it. */
function outerObject(reply: string): { json: string; closed: boolean } {
  const text = fromOpeningBrace(reply);
  let depth = 0;
  let end = 0;
  for (const { 0: token, index } of text.matchAll(STRING_OR_PUNCTUATION)) {
    if (token === '{' || token === '[') depth++;
    else if (token === ',' && depth === 1) end = index;
    else if (token === '}' || token === ']') {
      depth--;
      if (depth === 0) return { json: text.slice(0, index + 1), closed: true };
      if (depth === 1) end = index + 1;
    }
  }
  return { json: end === 0 ? '{}' : `${text.slice(0, end)}}`, closed: false };
}

function parseCleaned(json: string): Record<string, unknown> | null {
  try {
    return JSON.parse(json, (_key, value: unknown) =>
      typeof value === 'string' ? cleanText(value) : value,
    );
  } catch {
    return null;
  }
}

/** The reply's JSON object with every string cleaned, or null unless it is whole. */
export function readObject(reply: string): Record<string, unknown> | null {
  const { json, closed } = outerObject(reply);
  return closed ? parseCleaned(json) : null;
}

/** The top-level fields that a reply in progress has finished. */
export function readFinishedFields(soFar: string): Record<string, unknown> {
  return parseCleaned(outerObject(soFar).json) ?? {};
}
