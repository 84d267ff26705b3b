/** The users of server/dev/seed, as dev/README.md lists them. */
export const seededEmails = {
  family: 'anna@example.com',
  overdue: 'tom@example.com',
  new: 'nadia@example.com',
  relative: 'margaret@example.com',
  waiting: 'helen@example.com',
  large: 'henrietta@example.com',
};

export const SEEDED_PASSWORD = 'lapwing-demo-2468';
