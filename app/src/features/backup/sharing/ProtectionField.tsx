import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field, Notice, SegmentedControl, spacing } from '../../../ui';
import { PassphraseField } from '../PassphraseField';
import { PassphrasePanel } from './PassphrasePanel';
import type { Protection, ProtectionMode } from './useProtection';

const MODE_OPTIONS: { value: ProtectionMode; label: string }[] = [
  { value: 'generated', label: 'Suggested' },
  { value: 'custom', label: 'My own' },
  { value: 'none', label: 'None' },
];

export function ProtectionField({ protection }: { protection: Protection }): ReactNode {
  return (
    <Field label="Passphrase">
      <View style={styles.controls}>
        <SegmentedControl
          label="Passphrase"
          options={MODE_OPTIONS}
          value={protection.mode}
          onChange={protection.setMode}
        />
        <ModeDetails protection={protection} />
      </View>
    </Field>
  );
}

function ModeDetails({ protection }: { protection: Protection }): ReactNode {
  if (protection.passphrase === undefined) {
    return <Notice tone="warning" title="Anyone who gets the file can read every response." />;
  }
  if (protection.mode === 'custom') {
    return (
      <PassphraseField
        label="Your passphrase"
        isLabelHidden
        placeholder="Five unrelated words work well"
        help="You’ll need it to restore. It can’t be recovered."
        error={protection.error}
        value={protection.customText}
        onChangeText={protection.setCustomText}
        autoFocus
      />
    );
  }
  return (
    <Field
      label="Suggested passphrase"
      isLabelHidden
      help="Write it down. You’ll need it to restore."
    >
      <PassphrasePanel passphrase={protection.passphrase} />
    </Field>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.xs } });
