import type { PreviewApp } from './PreviewApp';

/** Signs in, opens Account, then taps each of `controlNames` in order. */
export async function openAccount(
  app: PreviewApp,
  login: Parameters<PreviewApp['signIn']>[0],
  ...controlNames: (string | RegExp)[]
): Promise<void> {
  await app.signIn(login);
  for (const name of ['Account', ...controlNames]) {
    await app.tap(name);
  }
}
