import { succeeded, type Client } from './client';

export interface Schema {
  type?: string;
  enum?: unknown[];
  properties?: Record<string, Schema>;
  items?: Schema;
  minLength?: number;
  maxLength?: number;
}

export interface Operation {
  method: string;
  /** Such as `/cases/{id}`. */
  path: string;
  parameters?: { name: string; in: 'path' | 'query' | 'header'; schema: Schema }[];
  requestBody?: { content: { 'application/json'?: { schema: Schema } } };
}

/** Every route that the server documents. */
export async function listOperations(client: Client): Promise<Operation[]> {
  const { paths } = await succeeded(
    client.get<{ paths: Record<string, Record<string, Operation>> }>('/openapi.json'),
  );
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, details]) => ({
      ...details,
      path,
      method: method.toUpperCase(),
    })),
  );
}
