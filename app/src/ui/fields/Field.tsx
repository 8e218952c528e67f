import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { spacing } from '../theme/tokens';

export interface FieldProps {
  label: string;
  /** Uses `label` only as the control's accessible name. */
  isLabelHidden?: boolean;
  help?: string;
  /** A sentence that says what to enter. It replaces `help`. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** Puts a label above a control, and its help or error below. */
export function Field(props: PropsWithChildren<FieldProps>): ReactNode {
  const { label, isLabelHidden, help, error, style, children } = props;
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="labelMedium" color="onSurfaceVariant">
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && help !== undefined && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {help}
        </Text>
      )}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={18} color="error" />
      <Text role="alert" variant="labelMedium" color="error" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: spacing.xxs },
  errorText: { flex: 1 },
});
