import { z } from 'zod';
import { SIBLING_TIMINGS } from '../../rules/siblingHints.js';

export const siblingHintSchema = z
  .object({
    timing: z.enum(SIBLING_TIMINGS).describe("The option relative to the sibling's session"),
    firstName: z.string().describe('Another student of the same account'),
  })
  .meta({ id: 'SiblingHint' });
