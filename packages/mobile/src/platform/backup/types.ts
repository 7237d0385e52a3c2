// Saving a backup file where the user wants it, and choosing one to restore.

export interface ChosenFile {
  /** In bytes; 0 where the file's provider does not say. */
  size: number;
  read(): Promise<Uint8Array>;
  /** Removes any copy that choosing made. The user's own file is left alone. */
  release(): void;
}

export interface BackupFiles {
  /** Resolves to false if the user cancelled. */
  save(name: string, bytes: Uint8Array): Promise<boolean>;
  /** Resolves to null if the user cancelled. */
  choose(): Promise<ChosenFile | null>;
}
