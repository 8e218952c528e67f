import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { createThemedStyles } from '../theme/createThemedStyles';

const HEIGHT = 4;

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. Without it the bar is indeterminate. */
  fraction?: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <PaperProgressBar
        aria-label={label}
        indeterminate={fraction === undefined}
        progress={fraction}
        style={styles.track}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { height: HEIGHT, alignSelf: 'stretch' },
  track: { height: HEIGHT, borderRadius: HEIGHT / 2, backgroundColor: colors.surfaceVariant },
}));
