import type { JsonSchema } from '../jsonSchema';

const WIDEST_LISTED_RANGE = 1000;
const QUOTE = String.raw`"\""`;
const BASE_RULES = String.raw`
escape ::= "\\" ["\\n]
char ::= [^"\\\x00-\x1f\x7f] | escape
first-char ::= [^"\\\x00-\x20\x7f] | "\\\""
rest ::= char* "\""
rest-0 ::= "\""
natural ::= "0" | [1-9] [0-9]{0,14}`;

const PATTERN_PIECE = /(\[(?:\\.|[^\]\\])*\]|\{\d+,\d+\}|[()|])|[^[{()|]+/g;

const literal = (text: string): string => JSON.stringify(text);
const oneOf = (options: string[]): string => `(${options.join(' | ')})`;
const listed = (values: unknown[]): string =>
  oneOf(values.map((value) => literal(JSON.stringify(value))));

/** Our patterns hold only plain text, classes, groups and counts. A grammar quotes the first. */
function fromPattern(pattern: string): string {
  const pieces = pattern.slice(1, -1).matchAll(PATTERN_PIECE);
  return Array.from(pieces, ([text, syntax]) => syntax ?? literal(text)).join(' ');
}

function integer({ minimum = -Infinity, maximum = Infinity }: JsonSchema): string {
  if (maximum - minimum > WIDEST_LISTED_RANGE) return minimum >= 0 ? 'natural' : '"-"? natural';
  return listed(Array.from({ length: maximum - minimum + 1 }, (_, step) => minimum + step));
}

/**
 * A llama.cpp grammar for the schema's JSON with no whitespace, which would cost tokens.
 * node-llama-cpp's own converter ignores integer ranges and `anyOf`, and fails on long strings.
 */
export function toGrammar(root: JsonSchema): string {
  const names = new Map<string, string>();
  let longestRest = 0;

  function string({ minLength = 0, maxLength, pattern }: JsonSchema): string {
    if (pattern) return `${QUOTE} ${fromPattern(pattern)} ${QUOTE}`;
    const start = minLength > 0 ? `${QUOTE} first-char char{${minLength - 1}}` : QUOTE;
    if (maxLength === undefined) return `${start} rest`;
    longestRest = Math.max(longestRest, maxLength - minLength);
    return `${start} rest-${maxLength - minLength}`;
  }

  function array({ items = {}, minItems = 0, maxItems }: JsonSchema): string {
    if (maxItems === 0) return '"[]"';
    const item = rule(items);
    const most = maxItems === undefined ? '' : maxItems - 1;
    const list = `${item} ("," ${item}){${Math.max(0, minItems - 1)},${most}}`;
    return `"[" ${list} "]"${minItems === 0 ? ' | "[]"' : ''}`;
  }

  function object({ properties = {} }: JsonSchema): string {
    const fields = Object.entries(properties).map(
      ([key, value]) => `${literal(`${JSON.stringify(key)}:`)} ${rule(value)}`,
    );
    return `"{" ${fields.join(' "," ')} "}"`;
  }

  function body(schema: JsonSchema): string {
    if ('const' in schema) return listed([schema.const]);
    if (schema.enum) return listed(schema.enum);
    if (schema.anyOf) return oneOf(schema.anyOf.map(rule));
    if (Array.isArray(schema.type))
      return oneOf(schema.type.map((type) => rule({ ...schema, type })));
    switch (schema.type) {
      case 'object':
        return object(schema);
      case 'array':
        return array(schema);
      case 'string':
        return string(schema);
      case 'integer':
        return integer(schema);
      case 'number':
        return '"-"? natural ("." [0-9]{1,6})?';
      case 'boolean':
        return listed([true, false]);
      case 'null':
        return listed([null]);
      default:
        throw new Error('A reply schema must give the type of every value.');
    }
  }

  function rule(schema: JsonSchema): string {
    const text = body(schema);
    const name = names.get(text) ?? `value-${names.size}`;
    names.set(text, name);
    return name;
  }

  return [
    `root ::= ${rule(root)}`,
    ...Array.from(names, ([text, name]) => `${name} ::= ${text}`),
    // Spelled out, since llama.cpp refuses a repetition count near 2,000.
    ...Array.from({ length: longestRest }, (_, n) => `rest-${n + 1} ::= ${QUOTE} | char rest-${n}`),
    BASE_RULES,
  ].join('\n');
}
