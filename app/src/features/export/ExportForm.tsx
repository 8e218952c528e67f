import type { ResponseFilter } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FormSummary } from '../../database/formSummaries';
import { ScreenContent, ScreenIntro, Select, spacing } from '../../ui';
import { ExportActionBar } from './ExportActionBar';
import { DateRangeField } from './fields/DateRangeField';
import { FormatField } from './fields/FormatField';
import { VersionField } from './fields/VersionField';
import { ExportPreview } from './preview/ExportPreview';
import { useExport } from './useExport';

interface ExportFormProps {
  forms: FormSummary[];
  initialFilter: ResponseFilter;
}

export function ExportForm({ forms, initialFilter }: ExportFormProps): ReactNode {
  const { options, updateOptions, updateFilter, planQuery, task } = useExport(initialFilter);
  const { filter } = options;
  const formOptions = forms
    .filter((form) => form.responseCount > 0 || form.id === initialFilter.formId)
    .map((form) => ({ value: form.id, label: form.title }));

  return (
    <>
      <ScreenContent isNarrow>
        <ScreenIntro title="Export responses" />
        <View style={[styles.fields, task.isRunning && styles.inert]}>
          <Select
            label="Form"
            options={formOptions}
            value={filter.formId}
            onChange={(formId) => updateFilter({ formId, versionId: undefined })}
          />
          <VersionField filter={filter} onChange={updateFilter} />
          <DateRangeField range={filter} onChange={updateFilter} />
          <FormatField options={options} onChange={updateOptions} />
        </View>
        <ExportPreview
          planQuery={planQuery}
          onClearFilters={() => updateOptions({ filter: { formId: filter.formId } })}
        />
      </ScreenContent>
      <ExportActionBar options={options} rowCount={planQuery.data?.rowCount ?? 0} task={task} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  inert: { pointerEvents: 'box-only' },
});
