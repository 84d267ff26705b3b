import { randomUUID } from 'node:crypto';
import type supertest from 'supertest';
import type { AccessScenario } from './accessScenario.js';
import { type JsonSchema, type Operation, resolveSchema } from './operations.js';

export type Client = ReturnType<typeof supertest.agent>;
export type Input = Partial<Record<'path' | 'query' | 'body', Record<string, unknown>>>;

/** Ids that the caller chooses, so no row has them yet. */
const GENERATED_ID_NAMES = ['clientId', 'id'];

function buildString(name: string, { format, pattern }: JsonSchema): string {
  if (format === 'date' || format === 'date-time') {
    return format === 'date' ? '2027-06-01' : '2027-02-10T16:00:00Z';
  }
  if (format === 'email') {
    return `${randomUUID()}@example.com`;
  }
  if ((format || pattern) && !GENERATED_ID_NAMES.includes(name)) {
    throw new Error(
      `No valid value for "${name}". In test/access/accessScenario.ts, add the id of a real row ` +
        'to familyIds or centreIds, or any other value to values.',
    );
  }
  return randomUUID();
}

/** An object gets its required properties, and each optional one that `values` names. */
export function buildValue(
  name: string,
  unresolvedSchema: JsonSchema,
  values: Record<string, unknown>,
): unknown {
  if (name in values) {
    return values[name];
  }
  const schema = resolveSchema(unresolvedSchema);
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(([key]) => schema.required?.includes(key) || toSingular(key) in values)
          .map(([key, property]) => [key, buildValue(key, property, values)]),
      );
    case 'array':
      return [buildValue(toSingular(name), schema.items ?? {}, values)];
    case 'boolean':
      return true;
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    default:
      return schema.const ?? schema.enum?.[0] ?? buildString(name, schema);
  }
}

function toSingular(name: string): string {
  return name.replace(/Ids$/, 'Id');
}

/** Valid input that refers to the rows of `scenario`. */
export function buildInput(operation: Operation, scenario: AccessScenario, overrides = {}): Input {
  const values = {
    ...scenario.familyIds,
    ...scenario.centreIds,
    ...scenario.values,
    ...scenario.valuesByOperation[operation.operationId],
    ...overrides,
  };
  return Object.fromEntries(
    Object.entries(operation.schemas).map(([part, schema]) => [
      part,
      buildValue(part, schema, values),
    ]),
  );
}

export function sendRequest(client: Client, operation: Operation, input: Input) {
  const path = operation.pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(String(input.path?.[name])),
  );
  const request = client[operation.method](path).query(input.query ?? {});
  if (operation.mediaType !== 'multipart/form-data') {
    return request.send(input.body);
  }
  for (const [name, value] of Object.entries(input.body ?? {})) {
    if (Buffer.isBuffer(value)) {
      request.attach(name, value, 'upload');
    } else {
      request.field(name, String(value));
    }
  }
  return request;
}

/** The holder, or the centre's key for a staff operation. */
export function getOwnerClient({ access }: Operation, { centre, family }: AccessScenario): Client {
  return access === 'staff' ? centre.staff : family.api;
}

/** The names in `ids` whose value occurs anywhere in `data`. */
export function findIdNames(data: unknown, ids: Record<string, unknown>): string[] {
  const text = JSON.stringify(data) ?? '';
  return Object.keys(ids).filter((name) => text.includes(String(ids[name])));
}
