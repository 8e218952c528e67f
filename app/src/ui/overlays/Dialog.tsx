import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type ButtonProps } from '../controls/Button';
import { Text } from '../display/Text';
import { Notice } from '../feedback/Notice';
import { ScrollArea } from '../layout/ScrollArea';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/tokens';
import { Overlay, type DismissibleProps } from './Overlay';

const MAX_WIDTH = 440;
const MAX_INLINE_ACTION_COUNT = 2;

export interface DialogProps extends DismissibleProps, PropsWithChildren {
  title: string;
  message?: string;
  /** Reports a failed action above the buttons. */
  error?: string;
  /** The main action comes last. */
  actions: ButtonProps[];
}

export function Dialog(props: DialogProps): ReactNode {
  const { title, message, error, actions, isVisible, onDismiss, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top + spacing.xs,
    paddingBottom: insets.bottom + spacing.xs,
  };
  return (
    <Overlay
      label={title}
      isVisible={isVisible}
      onDismiss={onDismiss}
      enterOffset={{ y: spacing.xl }}
      containerStyle={[styles.container, safeAreaStyle]}
      panelStyle={styles.panel}
    >
      <ScrollArea alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Text variant="headlineSmall" headingLevel={2}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="bodyLarge" color="onSurfaceVariant">
            {message}
          </Text>
        )}
        {children}
        {error !== undefined && <Notice tone="error" title={error} />}
        <View
          style={actions.length > MAX_INLINE_ACTION_COUNT ? styles.actionColumn : styles.actionRow}
        >
          {actions.map((action) => (
            <Button key={action.label} shouldGrow {...action} />
          ))}
        </View>
      </ScrollArea>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  container: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.lg },
  panel: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    borderRadius: radii.sheet,
    boxShadow: shadows.dialog,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  actionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
  actionColumn: { flexDirection: 'column-reverse', gap: spacing.xs, marginTop: spacing.sm },
}));
