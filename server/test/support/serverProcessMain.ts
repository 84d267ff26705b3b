// The entry point of `startServerProcess`. It receives its settings over IPC and replies with its URL.
// Each later message is a time for its clock.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createApp } from '../../src/app.js';
import type { Config } from '../../src/config/config.js';
import { createDependencies } from '../../src/createDependencies.js';
import { FakeClock } from './FakeClock.js';

process.on('disconnect', () => process.exit());

const [config] = (await once(process, 'message')) as [Config];
const clock = new FakeClock();
const { httpServer } = createApp({ ...createDependencies(config), clock });
await once(httpServer.listen(0, '127.0.0.1'), 'listening');
process.send?.(`http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`);

process.on('message', (isoTime: string) => {
  clock.setTime(isoTime);
  process.send?.(isoTime);
});
