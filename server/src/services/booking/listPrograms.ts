import { eq } from 'drizzle-orm';
import { pathways, programs } from '../../models/tables/pathways.js';
import type { MemberActor } from '../actors.js';
import type { Context } from '../context.js';

export function listPrograms({ db }: Context, { centre }: MemberActor) {
  return db
    .select({
      id: programs.id,
      name: programs.name,
      activity: programs.activity,
      pathwayId: programs.pathwayId,
      pathwayName: pathways.name,
    })
    .from(programs)
    .innerJoin(pathways, eq(pathways.id, programs.pathwayId))
    .where(eq(programs.centreId, centre.id))
    .orderBy(programs.name);
}
