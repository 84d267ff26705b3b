import { DEV_DATABASE_URL } from './databases.js';

function getAdvice({ code, port, message }: NodeJS.ErrnoException & { port?: number }) {
  const { host } = new URL(DEV_DATABASE_URL);
  switch (code) {
    case 'ECONNREFUSED':
    case 'ENOTFOUND':
    case 'EAI_AGAIN':
    case 'ETIMEDOUT':
      return `PostgreSQL does not answer at ${host}: start it, or set DATABASE_URL.`;
    // SQLSTATE: invalid authorization, invalid password, insufficient privilege.
    case '28000':
    case '28P01':
    case '42501':
      return `PostgreSQL at ${host} refused (${message}): set DATABASE_URL to a role that can create databases.`;
    case 'EADDRINUSE':
      return `Port ${port} is in use: stop the other process, or set PORT to the first of four free ports.`;
    default:
      return undefined;
  }
}

/** Prints one line for a start-up failure with a known remedy, and the whole error otherwise. */
export function exitWithAdvice(error: Error): never {
  console.error(getAdvice(error) ?? error);
  process.exit(1);
}
