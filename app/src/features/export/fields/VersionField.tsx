import { getVersionName, type ResponseFilter } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { useFormVersions } from '../../../queries/formQueries';
import { Field, SegmentedControl, Select } from '../../../ui';

const SCOPE_OPTIONS = [
  { value: 'all', label: 'All versions' },
  { value: 'one', label: 'One version' },
] as const;

interface VersionFieldProps {
  filter: ResponseFilter;
  onChange(changes: Pick<ResponseFilter, 'versionId'>): void;
}

export function VersionField({ filter, onChange }: VersionFieldProps): ReactNode {
  const versions = useFormVersions(filter.formId).data ?? [];
  const versionOptions = versions
    .map((version) => ({
      value: version.id,
      label: `Version ${getVersionName(version, versions)}`,
    }))
    .reverse();
  return (
    <Field label="Versions">
      <SegmentedControl
        label="Versions"
        options={SCOPE_OPTIONS}
        value={filter.versionId === undefined ? 'all' : 'one'}
        onChange={(scope) =>
          onChange({
            versionId: scope === 'one' ? (filter.versionId ?? versions.at(-1)?.id) : undefined,
          })
        }
      />
      {filter.versionId !== undefined && (
        <Select
          label="Version"
          isLabelHidden
          options={versionOptions}
          value={filter.versionId}
          onChange={(versionId) => onChange({ versionId })}
        />
      )}
    </Field>
  );
}
