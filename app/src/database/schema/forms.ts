import { FORM_STATUSES, formDefinitionSchema, kioskSettingsSchema } from '@form-kiosk/domain';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { defineJsonColumn } from './defineJsonColumn';

const definitionJson = defineJsonColumn(formDefinitionSchema);
const kioskSettingsJson = defineJsonColumn(kioskSettingsSchema);

export const forms = sqliteTable('forms', {
  id: text().primaryKey(),
  title: text().notNull(),
  status: text({ enum: FORM_STATUSES }).notNull(),
  currentVersionId: text(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
  draft: definitionJson('draft_json').notNull(),
});

export const formVersions = sqliteTable(
  'form_versions',
  {
    id: text().primaryKey(),
    formId: text()
      .notNull()
      .references(() => forms.id, { onDelete: 'cascade' }),
    number: integer().notNull(),
    publishedAt: integer().notNull(),
    deviceName: text().notNull(),
    definition: definitionJson('definition_json').notNull(),
  },
  (table) => [index('form_versions_by_form').on(table.formId)],
);

export const kioskConfigs = sqliteTable('kiosk_configs', {
  formId: text()
    .primaryKey()
    .references(() => forms.id, { onDelete: 'cascade' }),
  settings: kioskSettingsJson('settings_json').notNull(),
});

/** Separate from `kioskConfigs`, so that backups and copies of a form never contain a hash. */
export const kioskPins = sqliteTable('kiosk_pins', {
  formId: text()
    .primaryKey()
    .references(() => forms.id, { onDelete: 'cascade' }),
  pinHash: text().notNull(),
  pinSalt: text().notNull(),
  recoveryCodeHash: text().notNull(),
  recoveryCodeSalt: text().notNull(),
  failedAttemptCount: integer().notNull(),
});

export const retentionPolicies = sqliteTable('retention_policies', {
  formId: text()
    .primaryKey()
    .references(() => forms.id, { onDelete: 'cascade' }),
  retentionDays: integer().notNull(),
  lastRunAt: integer().notNull(),
});

/** The time of the last backup that holds a form's responses. */
export const formBackups = sqliteTable('form_backups', {
  formId: text()
    .primaryKey()
    .references(() => forms.id, { onDelete: 'cascade' }),
  backedUpAt: integer().notNull(),
});

/** The editor's recovery copy. It has no foreign key, because a new form has no row until Save. */
export const unsavedEdits = sqliteTable('unsaved_edits', {
  formId: text().primaryKey(),
  updatedAt: integer().notNull(),
  definition: definitionJson('definition_json').notNull(),
});
