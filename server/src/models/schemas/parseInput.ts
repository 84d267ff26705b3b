import type { z } from 'zod';
import { AppError } from '../AppError.js';

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  sourceName: string,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const fieldErrors = result.error.issues.map(({ path, message }) => ({
    path: path.join('.'),
    message,
  }));
  throw new AppError('invalid_input', `Invalid ${sourceName}`, fieldErrors);
}
