import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const preferences = sqliteTable('preferences', {
  key: text().primaryKey(),
  valueJson: text().notNull(),
});

/** Holds at most one row. */
export const entitlements = sqliteTable('entitlements', {
  id: integer().primaryKey(),
  userId: text(),
  active: integer({ mode: 'boolean' }).notNull(),
  expiresAt: integer(),
  isPaymentPending: integer({ mode: 'boolean' }).notNull(),
  checkedAt: integer().notNull(),
  latestObservedTime: integer().notNull(),
  isSessionExpired: integer({ mode: 'boolean' }).notNull(),
});

export const aiDraftSessions = sqliteTable('ai_draft_sessions', {
  id: text().primaryKey(),
  prompt: text().notNull(),
  engine: text({ enum: ['on_device', 'cloud'] }).notNull(),
  resultJson: text().notNull(),
  createdAt: integer().notNull(),
});
