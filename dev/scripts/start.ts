import { spawn } from 'node:child_process';
import path from 'node:path';
import { forkServer } from './forkServer';

const PORT = process.env.PORT ?? '4000';
const EXPO_PORT = process.env.EXPO_PORT ?? '8081';

async function startDevelopment(): Promise<void> {
  const server = await forkServer<'ready'>('dev/main.ts');
  if (!server.message) {
    process.exit(1);
  }

  // Expo gets the terminal for its key commands, so it is the process that reads Ctrl-C.
  const expoArguments = ['start', '--dev-client', '--port', EXPO_PORT];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: path.resolve(__dirname, '..'),
    env: { ...process.env, EXPO_PUBLIC_API_PORT: PORT },
    stdio: 'inherit',
  });
  console.log(`Browser preview: http://localhost:${EXPO_PORT}\n`);

  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => expo.kill(signal));
  }
  expo.once('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    void server.stop();
  });
  process.exitCode ||= (await server.exitCode) ?? 0;
  expo.kill();
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
