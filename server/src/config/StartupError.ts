/** A problem that the operator can fix. Its message is all that they need. */
export class StartupError extends Error {}

/** Any other error is a defect, and keeps its stack trace. */
export function exitOnStartupError(error: unknown): never {
  if (!(error instanceof StartupError)) {
    throw error;
  }
  console.error(error.message);
  process.exit(1);
}
