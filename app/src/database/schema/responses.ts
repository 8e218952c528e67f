import {
  answerInputsSchema,
  answerValueSchema,
  RESPONSE_SOURCES,
  RESPONSE_STATUSES,
  type LanguageCode,
} from '@form-kiosk/domain';
import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { defineJsonColumn } from './defineJsonColumn';
import { forms, formVersions } from './forms';

const answerValueJson = defineJsonColumn(answerValueSchema);
const answerInputsJson = defineJsonColumn(answerInputsSchema);

const captureColumns = {
  id: text().primaryKey(),
  formId: text()
    .notNull()
    .references(() => forms.id, { onDelete: 'cascade' }),
  versionId: text()
    .notNull()
    .references(() => formVersions.id, { onDelete: 'cascade' }),
  language: text().$type<LanguageCode>().notNull(),
  startedAt: integer().notNull(),
  utcOffsetMinutes: integer().notNull(),
};

export const responses = sqliteTable(
  'responses',
  {
    ...captureColumns,
    status: text({ enum: RESPONSE_STATUSES }).notNull(),
    submittedAt: integer().notNull(),
    /** The date of `submittedAt` at `utcOffsetMinutes`. */
    localDate: text().notNull(),
    deviceName: text().notNull(),
    dropOffQuestionId: text(),
    searchText: text().notNull(),
  },
  (table) => [
    index('responses_by_time').on(table.formId, table.localDate, table.submittedAt, table.id),
  ],
);

/** The migration declares this table `WITHOUT ROWID`, which drizzle cannot express. */
export const answers = sqliteTable(
  'answers',
  {
    responseId: text()
      .notNull()
      .references(() => responses.id, { onDelete: 'cascade' }),
    questionId: text().notNull(),
    value: answerValueJson().notNull(),
    attachmentPath: text(),
  },
  (table) => [
    primaryKey({ columns: [table.responseId, table.questionId] }),
    index('answers_by_attachment')
      .on(table.attachmentPath)
      .where(sql`attachment_path is not null`),
  ],
);

export const pendingResponses = sqliteTable('pending_responses', {
  ...captureColumns,
  source: text({ enum: RESPONSE_SOURCES }).notNull(),
  locale: text().notNull(),
  lastActivityAt: integer().notNull(),
  currentQuestionId: text(),
  inputs: answerInputsJson('inputs_json').notNull(),
});
