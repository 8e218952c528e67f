import type { TaskControl } from '../../../queries/useCancellableTask';
import type { AppServices } from '../../../services/AppServices';
import type { ExportPlan } from './exportPlan';

export type ExportServices = Pick<AppServices, 'database' | 'files' | 'archiver' | 'clock'>;

/** The input of a writer. */
export interface ExportJob extends TaskControl {
  services: ExportServices;
  plan: ExportPlan;
  /** Must not exist. */
  outputPath: string;
  /** Called for each attachment that is omitted because its file is missing. */
  onMissingAttachment(): void;
}
