import type { IconName } from './Icon';

export const ACTIVITY_ICONS = {
  swimming: 'swim',
  gymnastics: 'gymnastics',
  dance: 'dance-ballroom',
  football: 'soccer',
  tennis: 'tennis',
  martial_arts: 'karate',
  fitness: 'dumbbell',
  other: 'run',
} satisfies Record<string, IconName>;
