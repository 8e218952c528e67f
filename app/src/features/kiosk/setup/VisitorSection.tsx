import {
  IDLE_RESET_SECONDS,
  MAX_KIOSK_MESSAGE_LENGTH,
  THANK_YOU_SECONDS,
} from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SwitchRow, TextField } from '../../../ui';
import { DurationRow } from './DurationRow';
import { SetupSection } from './SetupSection';
import type { SettingsEditor } from './useSettingsEditor';

const IDLE_RESET_STEP_SECONDS = 15;

export function VisitorSection({ editor }: { editor: SettingsEditor }): ReactNode {
  const { settings, updateSettings } = editor;
  return (
    <SetupSection title="Between visitors">
      <TextField
        label="Welcome message"
        placeholder="Optional. Adds a welcome page."
        maxLength={MAX_KIOSK_MESSAGE_LENGTH}
        value={settings.welcomeText}
        onChangeText={(welcomeText) => updateSettings({ welcomeText })}
      />
      <TextField
        label="Thank-you message"
        placeholder="Optional. Shown after Submit."
        maxLength={MAX_KIOSK_MESSAGE_LENGTH}
        value={settings.thankYouText}
        onChangeText={(thankYouText) => updateSettings({ thankYouText })}
      />
      <View>
        <DurationRow
          title="Show thank-you for"
          range={THANK_YOU_SECONDS}
          stepSeconds={1}
          seconds={settings.thankYouSeconds}
          onChange={(thankYouSeconds) => updateSettings({ thankYouSeconds })}
        />
        <DurationRow
          title="Reset when idle"
          description="Clears the form for the next person."
          range={IDLE_RESET_SECONDS}
          stepSeconds={IDLE_RESET_STEP_SECONDS}
          seconds={settings.idleResetSeconds}
          onChange={(idleResetSeconds) => updateSettings({ idleResetSeconds })}
        />
        <SwitchRow
          label="Keep unfinished answers"
          description={
            settings.shouldKeepPartialAnswers
              ? 'They are saved as a partial response.'
              : 'A partial response is counted, without its answers.'
          }
          value={settings.shouldKeepPartialAnswers}
          onChange={(shouldKeepPartialAnswers) => updateSettings({ shouldKeepPartialAnswers })}
        />
      </View>
    </SetupSection>
  );
}
