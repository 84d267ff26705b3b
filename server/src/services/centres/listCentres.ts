import type { Centre } from '../../models/schemas/centres.js';
import { centres } from '../../models/tables/centres.js';
import type { DataContext } from '../context.js';

export function listCentres({ db }: DataContext): Promise<Centre[]> {
  return db.select().from(centres).orderBy(centres.code);
}
