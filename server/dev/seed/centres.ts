import type { NewCentre } from '../../src/models/schemas/centres.js';
import { staffKeys } from '../../src/models/tables/centres.js';
import { hashSecretToken } from '../../src/services/auth/secretTokens.js';
import { createCentre } from '../../src/services/centres/createCentre.js';
import type { Context } from '../../src/services/context.js';
import { getDevStaffKey } from '../createApiClient.js';

export const riverside: NewCentre = {
  code: 'RIVERSIDE',
  name: 'Riverside Leisure Centre',
  town: 'Norwich',
  phone: '01632 960123',
  email: 'reception@riverside.example',
  timezone: 'Europe/London',
  currency: 'GBP',
  makeupWindowDays: 30,
  absenceCutoffHours: 24,
};

export const otherCentres: NewCentre[] = [
  {
    ...riverside,
    code: 'RIVER-PARK',
    name: 'River Park Aquatics',
    town: 'Winchester',
    phone: '01632 960456',
    email: 'hello@riverpark.example',
    absenceCutoffHours: 12,
  },
  {
    ...riverside,
    code: 'THREE-RIVERS',
    name: 'Three Rivers Sports Hub',
    town: 'Rickmansworth',
    phone: '01632 960789',
    email: 'team@threerivers.example',
    makeupWindowDays: 60,
  },
  {
    ...riverside,
    code: 'HARBOURSIDE',
    name: 'Harbourside Aquatic Centre',
    town: 'Sydney',
    phone: '+61 2 5550 1234',
    email: 'swim@harbourside.example',
    timezone: 'Australia/Sydney',
    currency: 'AUD',
  },
  {
    ...riverside,
    code: 'SAINT-REMI',
    name: 'Centre Sportif Saint-Rémi',
    town: 'Montréal',
    phone: '+1 514 555 0142',
    email: 'accueil@saintremi.example',
    timezone: 'America/Toronto',
    currency: 'CAD',
  },
];

/** The staff key is predictable, so that `npm run staff` and curl can use it. */
export async function createCentreWithDevKey(context: Context, newCentre: NewCentre) {
  const centre = await createCentre(context, newCentre);
  await context.db.insert(staffKeys).values({
    centreId: centre.id,
    label: 'Development',
    keyHash: hashSecretToken(getDevStaffKey(centre.code)),
    createdAt: context.clock.now(),
  });
  return centre;
}
