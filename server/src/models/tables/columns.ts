import { customType, numeric, timestamp, uuid } from 'drizzle-orm/pg-core';

export const idColumn = () => uuid().primaryKey().defaultRandom();

export const instantColumn = () => timestamp({ withTimezone: true });

/** Read and written as a decimal string, so that no amount passes through a binary float. */
export const moneyColumn = () => numeric({ precision: 12, scale: 2 });

export const binaryColumn = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
