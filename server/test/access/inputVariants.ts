import { type JsonSchema, resolveSchema } from './operations.js';

interface Variant {
  label: string;
  value: unknown;
}

/** Lists replacements for one value. `isJson` is false where every value is sent as text. */
export type ListValues = (schema: JsonSchema, isJson: boolean) => unknown[];

/** Above every field's limit, and below Node's limit on a URL. */
const OVERSIZED_TEXT = 'x'.repeat(10_000);

const INVALID_VALUES_BY_FORMAT: Record<string, unknown[]> = {
  uuid: ['1', '00000000-0000-4000-8000-00000000000g'],
  email: ['name@', 'name@example.com\r\nBcc: other@example.com'],
  date: ['2027-02-30', '0000-01-01', '9999-12-31'],
  'date-time': ['2027-02-30T10:00:00Z', '2027-02-01T25:00:00Z', '0000-01-01T00:00:00Z'],
};

const EXTREME_VALUES_BY_FORMAT: Record<string, unknown[]> = {
  uuid: ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF'],
  date: ['1900-01-01', '2199-12-31'],
  'date-time': [
    '1900-01-01T00:00:00Z',
    '2199-12-31T23:59:59Z',
    '1900-01-01T00:00:00+23:59',
    '2199-12-31T23:59:59.999999999-23:59',
  ],
};

export const listInvalidValues: ListValues = ({ type, format = '', minimum, maximum }, isJson) => {
  if (format === 'binary') {
    return [Buffer.alloc(0), Buffer.from('\0'), Buffer.alloc(11 * 1024 * 1024), 'text'];
  }
  switch (type) {
    case 'object':
      return isJson ? ['text', []] : [];
    case 'array':
      return ['text', {}, [null]];
    case 'integer':
    case 'number':
      return ['text', 1e30, -1e30, (minimum ?? -1e30) - 1, (maximum ?? 1e30) + 1];
    case 'boolean':
      return ['text', {}];
    default:
      return [
        'a\0b',
        OVERSIZED_TEXT,
        ...(isJson ? ['a\ud800b', 1, {}, ['text']] : []),
        ...(INVALID_VALUES_BY_FORMAT[format] ?? []),
      ];
  }
};

/** Values at the edge of what the schema allows, which reach the services and the database. */
export const listExtremeValues: ListValues = (schema, isJson) => {
  const { type, format, pattern, minimum, maximum, maxLength } = schema;
  if (type === 'integer' || type === 'number') {
    return [minimum ?? 0, maximum ?? 2 ** 31 - 1];
  }
  if (type === 'array') {
    return [[]];
  }
  if (type !== 'string') {
    return [];
  }
  if (format) {
    return EXTREME_VALUES_BY_FORMAT[format] ?? [];
  }
  const texts = pattern
    ? ['0.00', '99999999.99', '23:59']
    : ['%_\\\'"', 'é'.repeat(maxLength ?? 1)];
  return isJson ? [...texts, null] : texts;
};

/** Copies of `validValue`, each with one value at any depth replaced. */
export function listVariants(
  unresolvedSchema: JsonSchema,
  validValue: unknown,
  listValues: (schema: JsonSchema) => unknown[],
): Variant[] {
  const schema = resolveSchema(unresolvedSchema);
  const ownVariants = listValues(schema).map((value) => ({
    label: ` = ${Buffer.isBuffer(value) ? `${value.length} bytes` : JSON.stringify(value).slice(0, 40)}`,
    value,
  }));
  const validItem = (validValue as unknown[] | undefined)?.[0];
  const itemVariants = schema.items ? listVariants(schema.items, validItem, listValues) : [];
  const validObject = validValue as Record<string, unknown> | undefined;

  return [
    ...ownVariants,
    ...itemVariants.map(({ label, value }) => ({ label: `[0]${label}`, value: [value] })),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, property]) =>
      listVariants(property, validObject?.[name], listValues).map(({ label, value }) => ({
        label: `.${name}${label}`,
        value: { ...validObject, [name]: value },
      })),
    ),
  ];
}
