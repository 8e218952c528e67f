import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { FormSummary } from '../../../database/formSummaries';
import { useServices } from '../../../services/useServices';
import { Card, formatRelativeTime, useLayout } from '../../../ui';
import { CompactCardDetails, WideCardDetails } from './CardDetails';
import { FormCover } from './FormCover';
import { useFormActions } from './useFormActions';

interface FormCardProps {
  form: FormSummary;
  onDelete(): void;
}

export function FormCard({ form, onDelete }: FormCardProps): ReactNode {
  const { clock } = useServices();
  const actions = useFormActions(form, onDelete);
  const Details = useLayout().isCompact ? CompactCardDetails : WideCardDetails;
  return (
    <Card role="group" aria-label={form.title} style={styles.card}>
      <FormCover form={form} onPress={actions.openForm} />
      <Details
        form={form}
        actions={actions}
        editedLabel={`Edited ${formatRelativeTime(form.updatedAt, clock)}`}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
