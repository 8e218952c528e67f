import type { ResponseFilter } from '@form-kiosk/domain';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../services/useServices';
import { shareTemporaryFile } from '../../storage/shareTemporaryFile';
import { useShareTask, type ShareTask } from '../../storage/useShareTask';
import { loadExportPlan, type ExportOptions, type ExportPlan } from './files/exportPlan';
import { writeExport } from './files/writeExport';

interface ExportState {
  options: ExportOptions;
  updateOptions(changes: Partial<ExportOptions>): void;
  updateFilter(changes: Partial<ResponseFilter>): void;
  planQuery: UseQueryResult<ExportPlan>;
  task: ShareTask<ExportOptions>;
}

export function useExport(initialFilter: ResponseFilter): ExportState {
  const services = useServices();
  const [options, setOptions] = useState<ExportOptions>({
    filter: initialFilter,
    format: 'csv',
    delimiter: ',',
  });
  const planQuery = useQuery({
    queryKey: ['exportPlan', options],
    queryFn: () => loadExportPlan(services, options),
    placeholderData: keepPreviousData,
  });
  const task = useShareTask('Responses exported', (taskOptions: ExportOptions, control) =>
    shareTemporaryFile(services, control.signal, (directory) =>
      writeExport(services, taskOptions, directory, control),
    ),
  );

  function updateOptions(changes: Partial<ExportOptions>): void {
    // The screen describes the running export until it ends.
    if (!task.isRunning) {
      task.clearError();
      setOptions({ ...options, ...changes });
    }
  }

  return {
    options,
    updateOptions,
    updateFilter: (changes) => updateOptions({ filter: { ...options.filter, ...changes } }),
    planQuery,
    task,
  };
}
