import {
  bigint,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

/** Holds no address, because anyone can request a code for an address that is not theirs. */
export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

const userReference = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    ...userReference,
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export const checkouts = pgTable(
  'checkouts',
  {
    idHash: text().primaryKey(),
    ...userReference,
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [uniqueIndex().on(table.userId)],
);

export const subscriptionStatus = pgEnum('subscription_status', ['pending', 'active', 'cancelled']);

export const subscriptions = pgTable(
  'subscriptions',
  {
    /** Short enough for a customer to quote in a bank transfer. */
    subscriptionId: text().primaryKey(),
    ...userReference,
    status: subscriptionStatus().notNull(),
    currentPeriodEnd: timestamp({ withTimezone: true }),
    requestedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [uniqueIndex().on(table.userId)],
);

export const payments = pgTable(
  'payments',
  {
    paymentId: text().primaryKey(),
    subscriptionId: text()
      .notNull()
      .references(() => subscriptions.subscriptionId, { onDelete: 'cascade' }),
    monthCount: integer().notNull(),
    recordedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index().on(table.subscriptionId)],
);

/** rate-limiter-flexible requires these column names in this order. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
