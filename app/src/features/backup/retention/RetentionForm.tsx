import { MAX_RETENTION_GAP_DAYS } from '@form-kiosk/domain';
import { useState, type ReactNode } from 'react';
import type { FormSummary } from '../../../database/formSummaries';
import { getCurrentDate } from '../../../services/Clock';
import { useServices } from '../../../services/useServices';
import {
  ActionBar,
  Badge,
  Button,
  formatDate,
  Notice,
  radii,
  ScreenContent,
  ScreenIntro,
  Skeleton,
  SkeletonBlock,
} from '../../../ui';
import { ConfirmRetentionDialog } from './ConfirmRetentionDialog';
import { RetentionDaysField } from './RetentionDaysField';
import { RetentionPreviewCard } from './RetentionPreviewCard';
import { useRetentionForm, type RetentionPreview } from './useRetentionForm';
import type { RetentionState } from './useRetentionStates';

const STATUS_TEXTS = {
  off: { badge: { label: 'Off', tone: 'neutral' }, actionLabel: 'Turn on auto-delete' },
  on: { badge: { label: 'On', tone: 'success', icon: 'check' }, actionLabel: 'Save' },
  paused: { badge: { label: 'Paused', tone: 'warning', icon: 'pause' }, actionLabel: 'Resume' },
} as const;

interface RetentionFormProps {
  form: FormSummary;
  state: RetentionState | undefined;
}

export function RetentionForm({ form, state }: RetentionFormProps): ReactNode {
  const { daysText, setDaysText, isDaysTextValid, previewQuery, deactivation } = useRetentionForm(
    form.id,
    state?.retentionDays,
  );
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  // A refetch must not change the count while the admin reads it.
  const [dialogPreview, setDialogPreview] = useState<RetentionPreview>();
  const { badge, actionLabel } = STATUS_TEXTS[state?.status ?? 'off'];
  const preview = isDaysTextValid ? previewQuery.data : undefined;

  function openDialog(): void {
    setDialogPreview(preview);
    setIsDialogVisible(true);
  }

  return (
    <>
      <ScreenContent isNarrow>
        <ScreenIntro
          title="Auto-delete"
          badge={<Badge {...badge} />}
          message={`Keep the responses to “${form.title}” only as long as you need them.`}
        />
        {state?.status === 'paused' && <DateCheckNotice />}
        <RetentionDaysField text={daysText} isValid={isDaysTextValid} onChange={setDaysText} />
        {preview && <RetentionPreviewCard preview={preview} responseCount={form.responseCount} />}
        {previewQuery.isLoading && (
          <Skeleton>
            <SkeletonBlock height={200} borderRadius={radii.card} />
          </Skeleton>
        )}
        {previewQuery.isError && (
          <Notice
            tone="error"
            title="Couldn’t count the responses"
            actions={[{ label: 'Try again', onPress: previewQuery.refetch }]}
          />
        )}
        {deactivation.isError && <Notice tone="error" title="Couldn’t turn it off. Try again." />}
      </ScreenContent>
      <ActionBar>
        {state !== undefined && (
          <Button
            label="Turn off"
            isProminent
            shouldGrow
            isBusy={deactivation.isPending}
            onPress={() => deactivation.mutate()}
          />
        )}
        <Button
          label={actionLabel}
          variant="filled"
          isProminent
          shouldGrow
          isDisabled={preview === undefined}
          isBusy={preview !== undefined && previewQuery.isPlaceholderData}
          onPress={openDialog}
        />
      </ActionBar>
      {dialogPreview && (
        <ConfirmRetentionDialog
          preview={dialogPreview}
          isVisible={isDialogVisible}
          onDismiss={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}

function DateCheckNotice(): ReactNode {
  const today = formatDate(getCurrentDate(useServices().clock), 'd MMMM yyyy');
  return (
    <Notice
      tone="warning"
      title={`Is today ${today}?`}
      message={`Auto-delete last ran more than ${MAX_RETENTION_GAP_DAYS} days ago. If this device’s date is wrong, correct it before you resume.`}
    />
  );
}
