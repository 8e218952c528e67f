import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { subscribeKey } from 'valtio/utils';
import { useServices } from '../../services/useServices';
import { UNFINISHED_ENTRIES_QUERY_KEY } from './entryRecords';
import { StaffEntry, type EntryRecord } from './StaffEntry';

/** Opens `record` once per mount, and saves each change. */
export function useStaffEntry(record: EntryRecord): StaffEntry {
  const services = useServices();
  const queryClient = useQueryClient();
  const [entry] = useState(() => new StaffEntry(services, record));

  useEffect(() => {
    const unsubscribe = subscribeKey(entry.session.state, 'inputs', () => void entry.saveChanges());
    return () => {
      unsubscribe();
      void entry
        .saveChanges()
        .then(() => queryClient.invalidateQueries({ queryKey: UNFINISHED_ENTRIES_QUERY_KEY }));
    };
  }, [entry, queryClient]);

  return entry;
}
