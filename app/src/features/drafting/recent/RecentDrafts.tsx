import { DEFAULT_FORM_TITLE } from '@form-kiosk/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { listAiDraftSessions, type AiDraftSession } from '../../../database/aiDraftSessions';
import { logError } from '../../../logError';
import { useServices } from '../../../services/useServices';
import {
  ConfirmDialog,
  formatCount,
  formatRelativeTime,
  Icon,
  ListRow,
  ListSection,
  Notice,
} from '../../../ui';
import { DRAFT_RETENTION_DAYS, purgeDrafts, purgeExpiredDrafts } from './purgeExpiredDrafts';

const MAX_LISTED_DRAFT_COUNT = 10;

export function RecentDrafts({ onOpen }: { onOpen(draft: AiDraftSession): void }): ReactNode {
  const services = useServices();
  const {
    data: drafts = [],
    isError,
    refetch,
  } = useQuery({
    queryKey: ['recentDrafts'],
    async queryFn() {
      // The app can run for weeks without the restart that also purges.
      await purgeExpiredDrafts(services).catch((error: unknown) =>
        logError('Purging drafts failed', error),
      );
      return listAiDraftSessions(services.database, MAX_LISTED_DRAFT_COUNT);
    },
  });

  if (isError) {
    return (
      <Notice
        tone="error"
        title="Couldn’t load recent drafts"
        actions={[{ label: 'Try again', onPress: refetch }]}
      />
    );
  }
  if (drafts.length === 0) {
    return null;
  }
  return (
    <ListSection title="Recent drafts">
      {drafts.map((draft) => (
        <ListRow
          key={draft.id}
          title={draft.form.title ?? DEFAULT_FORM_TITLE}
          description={`${formatCount(draft.form.questions.length, 'question')} · ${formatRelativeTime(draft.createdAt, services.clock)}`}
          leading={<Icon name="history" />}
          onPress={() => onOpen(draft)}
        />
      ))}
      <ClearDraftsRow />
    </ListSection>
  );
}

function ClearDraftsRow(): ReactNode {
  const { database } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({ mutationFn: () => purgeDrafts(database) });
  return (
    <>
      <ListRow
        title="Clear recent drafts"
        description={`Drafts are deleted after ${DRAFT_RETENTION_DAYS} days.`}
        leading={<Icon name="trash-can-outline" color="error" />}
        trailing={false}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Clear recent drafts?"
        message="This deletes the drafts and their descriptions. Forms you saved stay."
        confirmLabel="Clear drafts"
        isDestructive
        isBusy={deletion.isPending}
        error={deletion.isError ? 'Couldn’t clear the drafts. Try again.' : undefined}
        onConfirm={deletion.mutate}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
