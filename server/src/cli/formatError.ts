import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { AppError } from '../models/AppError.js';

const UNDEFINED_TABLE_SQLSTATE = '42P01';

export function formatError(error: unknown): string {
  if (error instanceof AppError) {
    const details = error.fieldErrors?.map(({ path, message }) => `  ${path}: ${message}`) ?? [];
    return [error.message, ...details].join('\n');
  }
  // Drizzle's own message quotes the query's parameters, which can be personal data.
  if (error instanceof DrizzleQueryError) {
    return `Database query failed: ${formatError(error.cause)}`;
  }
  if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE_SQLSTATE) {
    return `${error.message}. Run "npm run db:migrate" first`;
  }
  if (error instanceof AggregateError) {
    return error.errors.map(formatError).join(', ');
  }
  return error instanceof Error ? error.message : String(error);
}
