import type { ReactNode } from 'react';
import { usePreferences, useUpdatePreferences } from '../../queries/usePreferences';
import { Field, SegmentedControl } from '../../ui';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceSection(): ReactNode {
  const preferences = usePreferences();
  const update = useUpdatePreferences();
  return (
    <Field
      label="Appearance"
      error={update.isError ? 'Couldn’t save this setting. Try again.' : undefined}
    >
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={preferences.appearance}
        onChange={(appearance) => update.mutate({ appearance })}
      />
    </Field>
  );
}
