import { normalizeSearchText } from '@form-kiosk/domain';
import { sortBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import type { FormSummary } from '../../database/formSummaries';
import { ScreenContent, spacing, StateView, useLayout } from '../../ui';
import { FormCard } from './card/FormCard';
import { CardGrid } from './CardGrid';
import { DeleteFormDialog } from './DeleteFormDialog';
import { EMPTY_FORM_FILTER, FormFilterBar, type FormFilter } from './FormFilterBar';
import { TemplateRow } from './templates/TemplateRow';

interface FormGridProps {
  forms: FormSummary[];
  notices: ReactNode;
}

export function FormGrid({ forms, notices }: FormGridProps): ReactNode {
  const { isCompact } = useLayout();
  const [filter, setFilter] = useState(EMPTY_FORM_FILTER);
  const [formToDelete, setFormToDelete] = useState<FormSummary>();
  const matchingForms = filterForms(forms, filter);

  return (
    <ScreenContent style={{ gap: isCompact ? spacing.sm : spacing.lg }}>
      <FormFilterBar filter={filter} onChange={setFilter} />
      {notices}
      {matchingForms.length === 0 ? (
        <StateView
          kind="empty"
          title="No matching forms"
          message="Try another word or another status."
          action={{
            label: 'Clear filters',
            variant: 'outlined',
            onPress: () => setFilter(EMPTY_FORM_FILTER),
          }}
        />
      ) : (
        <CardGrid>
          {matchingForms.map((form) => (
            <FormCard key={form.id} form={form} onDelete={() => setFormToDelete(form)} />
          ))}
        </CardGrid>
      )}
      {!isCompact && <TemplateRow />}
      <DeleteFormDialog form={formToDelete} onDismiss={() => setFormToDelete(undefined)} />
    </ScreenContent>
  );
}

/** Archived forms come last. */
function filterForms(forms: FormSummary[], { searchText, status }: FormFilter): FormSummary[] {
  const terms = normalizeSearchText(searchText).split(' ');
  const matchingForms = forms.filter(
    (form) =>
      (status === 'all' || form.status === status) &&
      terms.every((term) => normalizeSearchText(form.title).includes(term)),
  );
  return sortBy(matchingForms, [(form) => form.status === 'archived']);
}
