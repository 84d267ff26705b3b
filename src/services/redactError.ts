const STACK_FRAME_PATTERN = /^\s+at .*:\d+:\d+\)?$/;

/**
 * Keeps an error's name and stack frames. A message can quote what a user typed, so it is kept
 * only for the engine's own errors, which name identifiers rather than values.
 */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Thrown value of type ${typeof error}`);
  }
  const isEngineError = error instanceof TypeError || error instanceof ReferenceError;
  const redactedError = new Error(isEngineError ? error.message : error.name);
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  redactedError.name = error.name;
  redactedError.stack = [String(redactedError), ...frames].join('\n');
  return redactedError;
}
