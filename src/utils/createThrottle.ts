/** Runs `action` at once, and once more after `intervalMs` if it was requested in the meantime. */
export function createThrottle(action: () => void, intervalMs: number) {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let isRequested = false;

  function runIfRequested(): void {
    timeoutId = undefined;
    if (isRequested) {
      isRequested = false;
      timeoutId = setTimeout(runIfRequested, intervalMs);
      action();
    }
  }

  return {
    request: () => {
      isRequested = true;
      if (timeoutId === undefined) {
        runIfRequested();
      }
    },
    cancel: () => clearTimeout(timeoutId),
  };
}
