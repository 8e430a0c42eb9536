import { customType, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../db/columns';
import { users } from '../accounts/tables';

const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (value) => Buffer.from(value),
});

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    uploaderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    large: bytes().notNull(),
    small: bytes().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.uploaderId)],
);
