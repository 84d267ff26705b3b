import { fork } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

/**
 * Runs a TypeScript entry of the server, and resolves with its first IPC message. The entry ends
 * when the IPC channel closes, so it never outlives this process.
 */
export async function forkServer<Message>(entryPath: string, args: string[] = []) {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error("The server's packages are missing: run `npm ci --prefix server`.");
  }
  const child = fork(entryPath, args, {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  const exitCode = new Promise<number | null>((resolve) => child.once('exit', resolve));
  const message = await new Promise<Message | undefined>((resolve) => {
    child.once('message', (value) => resolve(value as Message));
    void exitCode.then(() => resolve(undefined));
  });

  async function stop(): Promise<void> {
    if (child.connected) {
      child.disconnect();
    }
    await exitCode;
  }

  /** `message` is undefined when the entry failed to start. It has printed the reason. */
  return { message, exitCode, stop };
}
