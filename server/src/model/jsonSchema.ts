import * as z from 'zod';

/** The part of JSON Schema that every back end can enforce. */
export type JsonSchema = {
  type?: string | string[];
  const?: unknown;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
  minItems?: number;
  maxItems?: number;
  minLength?: number;
  maxLength?: number;
  pattern?: string;
  minimum?: number;
  maximum?: number;
};

/** Strict servers refuse a schema with an optional key, room for extra keys, or `oneOf`. */
export function toStrictJsonSchema(schema: z.ZodType): JsonSchema {
  const { $schema, ...strict } = z.toJSONSchema(schema, {
    io: 'input',
    override({ jsonSchema: node }) {
      if (node.oneOf) {
        node.anyOf = node.oneOf;
        delete node.oneOf;
      }
      delete node.default;
      if (node.type !== 'object') return;
      node.required = Object.keys(node.properties ?? {});
      node.additionalProperties = false;
    },
  });
  return strict as JsonSchema;
}

/** The options of a graded value, or null for any other schema. */
export function gradeOptions(schema: JsonSchema): string[] | null {
  const isDigit = (option: unknown): option is string =>
    typeof option === 'string' && /^\d$/.test(option);
  return schema.enum?.every(isDigit) ? schema.enum : null;
}
