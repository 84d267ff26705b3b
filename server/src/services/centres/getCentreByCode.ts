import { eq } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import type { Centre } from '../../models/schemas/centres.js';
import { centres } from '../../models/tables/centres.js';
import type { DataContext } from '../context.js';

export async function getCentreByCode({ db }: DataContext, code: string): Promise<Centre> {
  const [centre] = await db.select().from(centres).where(eq(centres.code, code.toUpperCase()));
  if (!centre) {
    throw new AppError('centre_code_unknown', `No centre has the code "${code}"`);
  }
  return centre;
}
