export * from './backupFormat';
export * from './inspectArchive';
export * from './isBackupReminderDue';
export * from './mergeForm';
export * from './parseManifest';
export * from './parseResponsePage';
export * from './passphrase';
export * from './retention';
