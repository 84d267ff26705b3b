export const TEST_PASSWORD = 'lapwing-demo-2468';

const descriptionsByEmail = {
  'anna@example.com': 'Mid-term family with history',
  'tom@example.com': 'Overdue payment',
  'hana@example.com': 'Waiting for a make-up spot',
  'nadia@example.com': 'New account with no students',
  'margaret@example.com': 'Relative who follows Mia and Leo',
  'helen@example.com': 'On a waiting list, and has an offer',
  'henrietta@example.com': 'Family of six with long names and a level-up',
};

export function formatTestLogins(): string {
  const rows = Object.entries(descriptionsByEmail).map(
    ([email, description]) => `  ${email.padEnd(24)}${description}`,
  );
  return [`Logins at Riverside Leisure Centre, password ${TEST_PASSWORD}`, ...rows].join('\n');
}
