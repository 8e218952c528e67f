import { DEFAULT_FORM_TITLE } from '@form-kiosk/domain';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import type { AiDraftSession } from '../../../database/aiDraftSessions';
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
import { DRAFT_RETENTION_DAYS, purgeDrafts } from './purgeExpiredDrafts';

interface RecentDraftsProps {
  query: UseQueryResult<AiDraftSession[]>;
  onOpen(draft: AiDraftSession): void;
}

export function RecentDrafts({ query, onOpen }: RecentDraftsProps): ReactNode {
  const { data: drafts = [], isError, refetch } = query;
  const { clock } = useServices();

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
    <ListSection title="Recent drafts" isOutlined>
      {drafts.map((draft) => (
        <ListRow
          key={draft.id}
          title={draft.form.title ?? DEFAULT_FORM_TITLE}
          description={`${formatCount(draft.form.questions.length, 'question')} · ${formatRelativeTime(draft.createdAt, clock)}`}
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
