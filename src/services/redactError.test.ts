import { redactError } from './redactError';

it('removes a message that may quote personal data', () => {
  const { message, stack } = redactError(new Error('No student named\nMia Clarke'));

  expect(`${message} ${stack}`).not.toContain('Mia');
});

it('keeps the stack frames', () => {
  expect(redactError(new Error('Failed')).stack).toContain('redactError.test.ts');
});

it("keeps the message of an engine's error", () => {
  expect(redactError(new TypeError('undefined is not a function')).message).toBe(
    'undefined is not a function',
  );
});

it('reports only the type of a thrown value that is not an error', () => {
  expect(redactError('anna@example.com').message).toBe('Thrown value of type string');
});
