import { DrizzleQueryError } from 'drizzle-orm';
import { AppError } from '../models/AppError.js';
import { findDatabaseError } from '../models/databaseErrors.js';

export function formatError(error: unknown): string {
  if (error instanceof AppError) {
    const details = error.fieldErrors?.map(({ path, message }) => `  ${path}: ${message}`) ?? [];
    return [error.message, ...details].join('\n');
  }
  // Drizzle's own message quotes the query's parameters, which can be personal data.
  if (error instanceof DrizzleQueryError) {
    return `Database query failed: ${formatError(error.cause)}`;
  }
  const missingTableError = findDatabaseError(error, 'undefined_table');
  if (missingTableError) {
    return `${missingTableError.message}. Run "npm run db:migrate" first`;
  }
  if (error instanceof AggregateError) {
    return error.errors.map(formatError).join(', ');
  }
  return error instanceof Error ? error.message : String(error);
}
