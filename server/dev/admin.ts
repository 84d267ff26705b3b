import { DEV_DATABASE_URL } from './databases.js';
import { getNetworkHost } from './getNetworkHost.js';

// Runs the admin CLI from source, with the addresses that `npm run dev` uses.
process.env.DATABASE_URL = DEV_DATABASE_URL;
process.env.PUBLIC_URL ??= `http://${getNetworkHost()}:${process.env.PORT ?? 4000}`;

await import('../src/cli/admin.js');
