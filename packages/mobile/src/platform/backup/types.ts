// Saving and choosing a backup file.

export type BackupFiles = object;
