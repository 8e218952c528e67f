import { RESPONSE_STATUSES } from '@form-kiosk/domain';
import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { formVersions } from './forms';

// The migration declares both tables `WITHOUT ROWID`, which drizzle cannot express.

const counterColumns = {
  versionId: text()
    .notNull()
    .references(() => formVersions.id, { onDelete: 'cascade' }),
  localDate: text().notNull(),
};

export const responseCounts = sqliteTable(
  'response_counts',
  {
    ...counterColumns,
    status: text({ enum: RESPONSE_STATUSES }).notNull(),
    count: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.versionId, table.localDate, table.status] })],
);

export const questionCounts = sqliteTable(
  'question_counts',
  {
    ...counterColumns,
    questionId: text().notNull(),
    metric: text().notNull(),
    count: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.versionId, table.questionId, table.metric, table.localDate] }),
  ],
);
