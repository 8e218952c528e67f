import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing, useAnnouncement } from '../../ui';
import { createRendererStyles } from '../RendererContext';
import { KioskIcon } from './KioskIcon';
import { KioskText } from './KioskText';

interface ErrorMessageProps {
  message: string | undefined;
  /** Set it to false if several errors appear at once and a summary is announced. */
  isAnnounced?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ErrorMessage({ message, isAnnounced = true, style }: ErrorMessageProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(isAnnounced ? message : undefined);
  if (message === undefined) {
    return null;
  }
  return (
    <View accessible role="alert" aria-label={message} style={[styles.row, style]}>
      <View style={styles.icon}>
        <KioskIcon name="alert-circle" color="error" />
      </View>
      <KioskText variant="error" color="error" style={styles.text}>
        {message}
      </KioskText>
    </View>
  );
}

const useStyles = createRendererStyles(({ metrics }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  icon: { height: metrics.typeScale.error[1], justifyContent: 'center' },
  text: { flexShrink: 1 },
}));
