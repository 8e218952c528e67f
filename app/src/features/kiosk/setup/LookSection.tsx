import { MAX_BUSINESS_NAME_LENGTH } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, SegmentedControl, TextField } from '../../../ui';
import { LogoRow } from './LogoRow';
import { SetupSection } from './SetupSection';
import { ThemePicker } from './ThemePicker';
import type { SettingsEditor } from './useSettingsEditor';

const TEXT_SIZE_OPTIONS = [
  { value: 'large', label: 'Large' },
  { value: 'extra_large', label: 'Extra large' },
] as const;

export function LookSection({ editor }: { editor: SettingsEditor }): ReactNode {
  const { settings, updateSettings } = editor;
  return (
    <SetupSection title="Look">
      <ThemePicker
        value={settings.themeName}
        onChange={(themeName) => updateSettings({ themeName })}
      />
      <TextField
        label="Business name"
        placeholder="Shown instead of the form’s title"
        autoCapitalize="words"
        maxLength={MAX_BUSINESS_NAME_LENGTH}
        value={settings.businessName}
        onChangeText={(businessName) => updateSettings({ businessName })}
      />
      <View>
        <LogoRow
          logoPath={settings.logoPath}
          onChange={(logoPath) => updateSettings({ logoPath })}
        />
        <ListRow
          title="Text size"
          trailing={
            <SegmentedControl
              label="Text size"
              options={TEXT_SIZE_OPTIONS}
              value={settings.textSize}
              onChange={(textSize) => updateSettings({ textSize })}
              style={styles.textSizeControl}
            />
          }
        />
      </View>
    </SetupSection>
  );
}

const styles = StyleSheet.create({ textSizeControl: { minWidth: 180 } });
