import { z } from 'zod';

export const moveOfferSchema = z
  .object({
    enrolmentId: z.string(),
    firstName: z.string(),
    levelName: z.string().describe("The student's new level"),
  })
  .meta({ id: 'MoveOffer' });

export type MoveOffer = z.output<typeof moveOfferSchema>;
