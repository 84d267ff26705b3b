import type { ProgramKey } from './pathways.js';

const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY] = [1, 2, 3, 4, 5, 6, 7];

const programDefaults = {
  swimming: { venue: 'Teaching Pool', durationMin: 30, capacity: 8, pricePerSession: '15.00' },
  adultSwim: { venue: 'Main Pool', durationMin: 45, capacity: 10, pricePerSession: '9.50' },
  gymnastics: { venue: 'Sports Hall', durationMin: 45, capacity: 12, pricePerSession: '11.25' },
  dance: {
    venue: 'Dame Beatrice Harrington Performance Studio',
    durationMin: 120,
    capacity: 16,
    pricePerSession: '123.45',
  },
};

function buildClass(
  programKey: ProgramKey,
  levelName: string,
  weekday: number,
  startTime: string,
  instructor: string,
) {
  return { programKey, levelName, weekday, startTime, instructor, ...programDefaults[programKey] };
}

export const classes = {
  stage1Wednesday: buildClass('swimming', 'Stage 1', WEDNESDAY, '16:00', 'Priya Nair'),
  // Ends as stage3Saturday starts, which gives that class a sibling hint.
  stage1Saturday: buildClass('swimming', 'Stage 1', SATURDAY, '10:00', 'Tom Ellis'),
  stage2Monday: buildClass('swimming', 'Stage 2', MONDAY, '16:30', 'Tom Ellis'),
  stage2Sunday: buildClass('swimming', 'Stage 2', SUNDAY, '10:00', 'Sofia Marín'),
  stage3Monday: buildClass('swimming', 'Stage 3', MONDAY, '16:00', 'Tom Ellis'),
  stage3Tuesday: buildClass('swimming', 'Stage 3', TUESDAY, '16:30', 'Priya Nair'),
  stage3Thursday: {
    ...buildClass('swimming', 'Stage 3', THURSDAY, '17:15', 'Priya Nair'),
    venue: 'Main Pool',
    capacity: 4,
  },
  stage3Friday: {
    ...buildClass('swimming', 'Stage 3', FRIDAY, '16:30', 'Sofia Marín'),
    capacity: 4,
  },
  stage3Saturday: buildClass('swimming', 'Stage 3', SATURDAY, '10:30', 'Sofia Marín'),
  stage4Tuesday: buildClass('swimming', 'Stage 4', TUESDAY, '17:00', 'Priya Nair'),
  stage5Monday: { ...buildClass('swimming', 'Stage 5', MONDAY, '18:00', 'Tom Ellis'), capacity: 1 },
  stage5Thursday: buildClass('swimming', 'Stage 5', THURSDAY, '18:00', 'Tom Ellis'),
  improverThursday: buildClass('adultSwim', 'Improver', THURSDAY, '19:30', 'Sofia Marín'),
  improverSunday: buildClass('adultSwim', 'Improver', SUNDAY, '08:30', 'Tom Ellis'),
  badge7Wednesday: buildClass('gymnastics', 'Badge 7', WEDNESDAY, '17:00', 'Jo Adeyemi'),
  badge7Friday: buildClass('gymnastics', 'Badge 7', FRIDAY, '17:00', 'Jo Adeyemi'),
  badge6Saturday: buildClass('gymnastics', 'Badge 6', SATURDAY, '11:30', 'Marcus Webb'),
  grade9Tuesday: buildClass('dance', 'Grade 9', TUESDAY, '18:00', 'Anastasia Vasilyeva-Lindqvist'),
  grade9Saturday: buildClass(
    'dance',
    'Grade 9',
    SATURDAY,
    '13:00',
    'Anastasia Vasilyeva-Lindqvist',
  ),
};

export type ClassKey = keyof typeof classes;
