import type { PathwayInput, ProgramInput } from '../../src/models/schemas/pathways.js';

function buildPathway(name: string, skillsByLevel: Record<string, string[]>): PathwayInput {
  const levels = Object.entries(skillsByLevel).map(([levelName, skillNames], levelIndex) => ({
    externalId: `level-${levelIndex + 1}`,
    name: levelName,
    skills: skillNames.map((skillName, skillIndex) => ({
      externalId: `skill-${skillIndex + 1}`,
      name: skillName,
    })),
  }));
  return { name, levels };
}

const learnToSwim = buildPathway('Learn to Swim', {
  'Stage 1': ['Enter the water safely', 'Blow bubbles', 'Float on the back', 'Climb out unaided'],
  'Stage 2': ['Jump in from the side', 'Float without support', 'Kick 5 metres on the front'],
  'Stage 3': [
    'Jump in and submerge',
    'Push and glide on the front',
    'Log roll from front to back',
    'Pick up an object from the floor',
    'Swim 10 metres on the back',
  ],
  'Stage 4': ['Scull head first', 'Kick 10 metres of breaststroke', 'Kick 10 metres of butterfly'],
  'Stage 5': ['Tread water for 30 seconds', 'Do a handstand', 'Swim 10 metres of each stroke'],
  'Stage 6': ['Surface dive', 'Swim 10 metres in clothes', 'Swim 25 metres of any stroke'],
  'Stage 7': ['Sitting dive', 'Swim 100 metres without stopping', 'Complete an obstacle course'],
});

const adultSwim = buildPathway('Adult Swim', {
  Beginner: ['Float and stand up', 'Breathe out under water', 'Swim a width'],
  Improver: ['Breathe to both sides', 'Swim 50 metres of front crawl', 'Tread water for a minute'],
  Advanced: ['Tumble turn', 'Racing dive', 'Swim 400 metres without stopping'],
});

const gymnasticsBadges = buildPathway('Gymnastics Badges', {
  'Badge 8': ['Balance on one leg', 'Bunny hops', 'Rock and roll to sit'],
  'Badge 7': ['Forward roll', 'Star jump from a bench', 'Front support', 'Walk the low beam'],
  'Badge 6': ['Backward roll', 'Tucked headstand', 'Half-turn jump'],
  'Badge 5': ['Cartwheel', 'Bridge', 'Squat on to the vault'],
  'Badge 4': ['Handstand', 'Round-off', 'Full-turn jump'],
});

const danceSkills = [
  'Demi-plié in first and second position',
  'Grand plié',
  'Battement tendu',
  'Battement glissé',
  'Rond de jambe à terre',
  'Développé to the front',
  'Grand battement',
  'Port de bras',
  'Arabesque',
  'Pas de bourrée',
  'Single pirouette from fourth position, finishing in balance without a hop',
  'Échappé sauté',
  'Glissade and assemblé',
  'Waltz step in time with the music',
  'Perform a solo',
];

const danceGrades = buildPathway(
  'Classical Ballet and Contemporary Dance Grades',
  Object.fromEntries(Array.from({ length: 12 }, (_, index) => [`Grade ${index + 1}`, danceSkills])),
);

export const programs = {
  swimming: { name: 'Swimming', activity: 'swimming', pathway: learnToSwim },
  adultSwim: { name: 'Adult Swim', activity: 'swimming', pathway: adultSwim },
  gymnastics: { name: 'Gymnastics', activity: 'gymnastics', pathway: gymnasticsBadges },
  dance: { name: 'Ballet and Contemporary Academy', activity: 'dance', pathway: danceGrades },
} satisfies Record<string, Omit<ProgramInput, 'pathwayId'> & { pathway: PathwayInput }>;

export type ProgramKey = keyof typeof programs;
