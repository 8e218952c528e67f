import { evaluateQuestions, getDisplayTitle } from '@form-kiosk/domain';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useProAccess } from '../../entitlement/useProAccess';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/useServices';
import { discardResponse } from '../../storage/finishResponse';
import { formatRelativeTime, Notice } from '../../ui';
import { DiscardEntryDialog } from './DiscardEntryDialog';
import { measureProgress } from './entryProgress';
import { listUnfinishedEntries, UNFINISHED_ENTRIES_QUERY_KEY } from './entryRecords';
import type { EntryRecord } from './StaffEntry';

/** One notice for each unfinished entry, of the form `formId` or of every form. */
export function UnfinishedEntriesNotice({ formId }: { formId?: string }): ReactNode {
  const services = useServices();
  const { data: entries = [] } = useQuery({
    queryKey: UNFINISHED_ENTRIES_QUERY_KEY,
    queryFn: () => listUnfinishedEntries(services),
  });
  return entries
    .filter(({ pendingResponse }) => formId === undefined || pendingResponse.formId === formId)
    .map((entry) => <EntryNotice key={entry.pendingResponse.id} {...entry} />);
}

function EntryNotice({ definition, pendingResponse }: EntryRecord): ReactNode {
  const { id: entryId, formId, inputs, locale, lastActivityAt } = pendingResponse;
  const services = useServices();
  const navigation = useAppNavigation();
  const { runWithProAccess } = useProAccess();
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const progress = measureProgress(evaluateQuestions(definition.questions, inputs, locale));
  const resumeEntry = (): void => navigation.navigate('FillIn', { formId, entryId });
  return (
    <>
      <Notice
        tone="warning"
        icon="clipboard-edit-outline"
        title={`Unfinished entry: ${getDisplayTitle(definition)}`}
        message={`${progress.text} answered · Edited ${formatRelativeTime(lastActivityAt, services.clock)}`}
        actions={[
          { label: 'Resume', onPress: () => runWithProAccess(resumeEntry) },
          { label: 'Discard', onPress: () => setIsDiscardVisible(true) },
        ]}
      />
      <DiscardEntryDialog
        isVisible={isDiscardVisible}
        onDiscard={() => discardResponse(services, pendingResponse)}
        onDiscarded={() => setIsDiscardVisible(false)}
        onDismiss={() => setIsDiscardVisible(false)}
      />
    </>
  );
}
