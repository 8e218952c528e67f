import { sumBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { FormSummary } from '../../../database/formSummaries';
import { usePreferences } from '../../../queries/usePreferences';
import { getCurrentDate } from '../../../services/Clock';
import { useServices } from '../../../services/useServices';
import {
  ConfirmDialog,
  formatCount,
  ScreenContent,
  ScreenIntro,
  Select,
  spacing,
  SummaryCard,
} from '../../../ui';
import { buildBackupFileName } from '../files/shareBackup';
import { BackupActionBar } from './BackupActionBar';
import { PassphrasePanel } from './PassphrasePanel';
import { ProtectionField } from './ProtectionField';
import { useBackupTask } from './useBackupTask';
import { useProtection } from './useProtection';

interface BackupFormProps {
  allForms: FormSummary[];
  /** Null selects every form. */
  initialFormId: string | null;
}

export function BackupForm({ allForms, initialFormId }: BackupFormProps): ReactNode {
  const today = getCurrentDate(useServices().clock);
  const { deviceName } = usePreferences();
  const task = useBackupTask('Backup created');
  const protection = useProtection();
  const [formId, setFormId] = useState(initialFormId);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  const selectedForm = allForms.find(({ id }) => id === formId);
  const forms = selectedForm === undefined ? allForms : [selectedForm];
  const responseCount = sumBy(forms, (form) => form.responseCount);
  const fileName = buildBackupFileName(selectedForm?.title ?? '', deviceName, today);
  const { passphrase } = protection;

  function startBackup(): void {
    setIsDialogVisible(false);
    task.startTask({ kind: 'backup', forms, fileName, passphrase });
  }

  function requestBackup(): void {
    if (passphrase === undefined) {
      startBackup();
    } else if (protection.validate()) {
      Keyboard.dismiss();
      setIsDialogVisible(true);
    }
  }

  return (
    <>
      <ScreenContent isNarrow>
        <ScreenIntro
          title="Back up"
          message="This device holds the only copy. Save a second one somewhere else."
        />
        <View style={[styles.fields, task.isRunning && styles.inert]}>
          <Select
            label="What to back up"
            options={[
              { value: null, label: 'All forms' },
              ...allForms.map(({ id, title }) => ({ value: id, label: title })),
            ]}
            value={formId}
            onChange={setFormId}
          />
          <ProtectionField protection={protection} />
        </View>
        <SummaryCard
          shape="check"
          title={fileName}
          description={`${formatCount(forms.length, 'form')} · ${formatCount(responseCount, 'response')}`}
          note="Includes every version, kiosk setting, signature and photo. PINs and your sign-in stay on this device."
        />
      </ScreenContent>
      <BackupActionBar task={task} label="Create backup" onPress={requestBackup} />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title="Have you saved the passphrase?"
        message="Keep it somewhere other than this device. Without it, nobody can open this backup."
        confirmLabel="I’ve saved it"
        onConfirm={startBackup}
        onDismiss={() => setIsDialogVisible(false)}
      >
        {passphrase !== undefined && <PassphrasePanel passphrase={passphrase} />}
      </ConfirmDialog>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  inert: { pointerEvents: 'box-only' },
});
