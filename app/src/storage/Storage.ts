import type { Database } from '../database/createDatabase';
import type { FileSystem } from '../services/FileSystem';

/** What an operation on both rows and files needs. `AppServices` satisfies it. */
export interface Storage {
  database: Database;
  files: FileSystem;
}
