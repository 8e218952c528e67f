import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../controls/Button';
import { ProBadge } from '../display/Badge';
import { Text } from '../display/Text';
import { ScreenContent } from '../layout/ScreenContent';
import { useLayout } from '../layout/useLayout';
import { spacing } from '../theme/tokens';
import { StateIllustration, type StateKind } from '../tiles/StateIllustration';
import { useAnnouncement } from './useAnnouncement';

interface StateViewProps extends PropsWithChildren {
  kind: StateKind;
  title: string;
  message: string;
  action?: ButtonProps;
  /** Use 1 if the screen has no other title. */
  headingLevel?: 1 | 2;
}

/** The body of an empty, failed or locked screen: tiles, a headline, one sentence and one action. */
export function StateView(props: StateViewProps): ReactNode {
  const { kind, title, message, action, headingLevel = 2, children } = props;
  const { isCompact, isShort, isSmallPhone } = useLayout();
  useAnnouncement(kind === 'error' ? title : undefined);
  return (
    <ScreenContent
      isNarrow
      style={[styles.content, (isShort || isSmallPhone) && styles.denseContent]}
    >
      {!isShort && <StateIllustration kind={kind} />}
      <View style={styles.texts}>
        {kind === 'locked' && <ProBadge />}
        <Text variant="headlineMedium" headingLevel={headingLevel} style={styles.title}>
          {title}
        </Text>
        <Text
          variant="bodyLarge"
          color="onSurfaceVariant"
          style={[styles.message, !isCompact && styles.wideMessage]}
        >
          {message}
        </Text>
      </View>
      {action !== undefined && (
        <Button variant="filled" isProminent style={styles.action} {...action} />
      )}
      {children}
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingTop: spacing.md,
  },
  denseContent: { gap: spacing.md, paddingTop: spacing.xxs },
  texts: { maxWidth: '100%', alignItems: 'center', gap: spacing.xs },
  title: { textAlign: 'center' },
  message: { maxWidth: 340, textAlign: 'center' },
  wideMessage: { maxWidth: 380 },
  action: { minWidth: 200 },
});
