import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Badge, createThemedStyles, Icon, radii, sizes, spacing, Text } from '../../../ui';
import { useLockState } from '../useLockState';

const IOS_TIP = {
  steps: [
    'Open Settings, then Accessibility, then Guided Access.',
    'Turn it on and set a passcode.',
    'Launch the kiosk and triple-click the top, side or Home button.',
  ],
  footnote:
    'On an iPad, also choose Full Screen Apps under Multitasking. Managed device? Ask your IT team for Single App Mode.',
};

const ANDROID_TIP = {
  steps: [
    'Open Settings and search for App pinning.',
    'Turn it on, with “Ask for PIN before unpinning”.',
    'Launch the kiosk and agree to pin the app.',
  ],
  footnote:
    'Also turn off your keyboard’s suggestions and clipboard history. Managed device? Ask your IT team for lock task mode.',
};

export function LockTip(): ReactNode {
  const styles = useStyles();
  const isLocked = useLockState() !== 'unlocked';
  const { steps, footnote } = Platform.OS === 'android' ? ANDROID_TIP : IOS_TIP;
  return (
    <View>
      <View style={[styles.row, styles.header]}>
        <View style={styles.iconTile}>
          <Icon name="lock-outline" color="onTertiaryContainer" />
        </View>
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <Text variant="titleMedium" headingLevel={2}>
              Tip: lock the device to this app
            </Text>
            <Badge
              label={isLocked ? 'Lock is on' : 'Lock is off'}
              tone={isLocked ? 'success' : 'neutral'}
            />
          </View>
          <Text color="onSurfaceVariant">
            The PIN guards your forms. The system lock guards the rest.
          </Text>
        </View>
      </View>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.row}>
          <Text variant="titleSmall" color="onSurfaceVariant" style={styles.stepNumber}>
            {index + 1}
          </Text>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
      <Text variant="bodySmall" color="onSurfaceVariant" style={styles.footnote}>
        {footnote}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
  header: { paddingTop: spacing.xxs },
  iconTile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.tertiaryContainer,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xxs,
    marginBottom: 2,
  },
  text: { flex: 1 },
  stepNumber: { width: sizes.touchTarget, textAlign: 'center' },
  footnote: { paddingTop: spacing.sm, paddingLeft: sizes.touchTarget + spacing.sm },
}));
