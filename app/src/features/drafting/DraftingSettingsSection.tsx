import type { ReactNode } from 'react';
import { usePreferences, useUpdatePreferences } from '../../queries/usePreferences';
import type { ModelAvailability } from '../../services/DraftEngine';
import { Badge, ListRow, ListSection, SwitchRow, useSnackbar } from '../../ui';
import type { Preferences } from '../../database/preferences';
import { AVAILABILITY_TEXTS } from './model/availabilityTexts';
import { useModelAvailability } from './model/useModelAvailability';

export function DraftingSettingsSection(): ReactNode {
  const preferences = usePreferences();
  const { data: availability } = useModelAvailability();
  const update = useUpdatePreferences();
  const showSnackbar = useSnackbar();
  // A native switch moves back unless its value changes without waiting for the write.
  const pendingChanges = update.isPending ? update.variables : {};
  const { isCloudAiEnabled, hasAndroidModelConsent } = { ...preferences, ...pendingChanges };

  function savePreferences(changes: Partial<Preferences>): void {
    update.mutate(changes, {
      onError: () => showSnackbar('Couldn’t save this setting. Try again.'),
    });
  }

  return (
    <ListSection title="AI drafting">
      <ModelStatusRow availability={availability} />
      {(hasAndroidModelConsent || availability === 'consent_required') && (
        <SwitchRow
          label="Allow on-device AI"
          description={AVAILABILITY_TEXTS.consent_required.message}
          value={hasAndroidModelConsent}
          onChange={(value) => savePreferences({ hasAndroidModelConsent: value })}
        />
      )}
      <SwitchRow
        label="Allow cloud AI"
        description="Sends only your description, never anyone’s responses."
        value={isCloudAiEnabled}
        onChange={(value) => savePreferences({ isCloudAiEnabled: value })}
      />
    </ListSection>
  );
}

function ModelStatusRow({ availability }: { availability?: ModelAvailability }): ReactNode {
  if (availability === 'available') {
    return (
      <ListRow
        title="On-device AI"
        trailing={<Badge label="Ready" icon="check" tone="success" />}
      />
    );
  }
  const text = availability && AVAILABILITY_TEXTS[availability];
  return (
    <ListRow
      title="On-device AI"
      description={text?.settingsHint}
      trailing={text && <Badge label={text.status} />}
    />
  );
}
