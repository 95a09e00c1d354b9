import { gradeOptions, type JsonSchema } from '../jsonSchema';

/** A reply that is known in advance but for its grades. */
export interface GradeForm {
  blanks: { textBefore: string; options: string[] }[];
  ending: string;
}

/** Null when the schema leaves the model anything else to choose. */
export function toGradeForm(root: JsonSchema): GradeForm | null {
  const blanks: GradeForm['blanks'] = [];
  let text = '';

  function addAll(open: string, entries: [string, JsonSchema][], close: string): boolean {
    text += open;
    const known = entries.every(([label, schema], index) => {
      text += index === 0 ? label : `,${label}`;
      return add(schema);
    });
    text += close;
    return known;
  }

  function add(schema: JsonSchema): boolean {
    const { properties, items, minItems = 0, maxItems } = schema;
    const options = gradeOptions(schema);
    if (options) {
      blanks.push({ textBefore: `${text}"`, options });
      text = '"';
      return true;
    }
    if ('const' in schema) {
      text += JSON.stringify(schema.const);
      return true;
    }
    if (properties) {
      const fields = Object.entries(properties);
      return addAll(
        '{',
        fields.map(([key, value]) => [`${JSON.stringify(key)}:`, value]),
        '}',
      );
    }
    return minItems === maxItems && addAll('[', Array(minItems).fill(['', items]), ']');
  }

  return add(root) ? { blanks, ending: text } : null;
}
