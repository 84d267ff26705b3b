import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { format, nextTuesday } from 'date-fns';
import { fromZonedTime } from 'date-fns-tz';
import sirv from 'sirv';
import { startTestStack } from '../../stack/startTestStack';
import { buildPreview } from './buildPreview';
import type { Preview } from './fixtures';

/**
 * A Tuesday afternoon, so that the seeded week looks the same on every run. It is in the future
 * because PostgreSQL's clock decides when a delayed job is due.
 */
function getPreviewTime(): Date {
  return fromZonedTime(`${format(nextTuesday(new Date()), 'yyyy-MM-dd')}T14:30`, 'Europe/London');
}

export default async function startPreview() {
  const time = getPreviewTime();
  // The server starts and seeds in its own process while the preview builds.
  const pendingStack = startTestStack(time);
  const fileServer = createServer(sirv(buildPreview(), { single: true }));
  const stack = await pendingStack;
  await once(fileServer.listen(0, '127.0.0.1'), 'listening');

  const preview: Preview = {
    url: `http://127.0.0.1:${(fileServer.address() as AddressInfo).port}`,
    time: time.toISOString(),
    stackUrls: stack.urls,
  };
  process.env.LAPWING_PREVIEW = JSON.stringify(preview);

  return async () => {
    fileServer.close();
    await stack.stop();
  };
}
