import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ProGate } from '../../entitlement/ProGate';
import { useProAccess } from '../../entitlement/useProAccess';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/useServices';
import { AppBar, QueryView, Screen } from '../../ui';
import { EntryForm } from './EntryForm';
import { createBlankEntry, getUnfinishedEntry } from './entryRecords';

export function FillInScreen({ navigation, route }: ScreenProps<'FillIn'>): ReactNode {
  const { formId, entryId } = route.params;
  const services = useServices();
  const { hasProAccess } = useProAccess();
  const recordQuery = useQuery({
    queryKey: ['staffEntry', route.key, entryId],
    queryFn: () =>
      entryId === undefined
        ? createBlankEntry(services, formId)
        : getUnfinishedEntry(services, entryId),
    // A refetch would replace the entry that is being edited.
    staleTime: 'static',
  });
  const isFormVisible = hasProAccess && recordQuery.data !== undefined;

  return (
    <Screen background="background">
      {!isFormVisible && <AppBar title="Fill in" onBack={navigation.goBack} />}
      <ProGate
        title="Fill in forms with Pro"
        message="Complete checklists and inspections on one page, with photos and no time limit."
      >
        <QueryView query={recordQuery} subject="this form">
          {(record) => <EntryForm key={record.pendingResponse.id} record={record} />}
        </QueryView>
      </ProGate>
    </Screen>
  );
}
