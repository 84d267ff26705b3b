import type { PreviewApp } from './PreviewApp';

export const LONG_NAME = 'Henrietta Featherstonehaugh-Montgomery';

export function setLongHolderName(app: PreviewApp): Promise<void> {
  return app.editResponse('GET /v1/profile', (profile) => ({
    ...profile,
    memberships: profile.memberships.map((membership) => ({
      ...membership,
      holderName: LONG_NAME,
    })),
  }));
}
