import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { TONE_COLORS, type Tone } from '../display/tones';
import { useAppTheme } from '../theme/theme';
import { radii, sizes, spacing } from '../theme/tokens';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  success: 'check-circle',
  warning: 'alert-outline',
  error: 'alert-circle',
};

const MIN_INLINE_TEXT_WIDTH = 400;

interface NoticeAction {
  label: string;
  onPress(): void;
}

interface NoticeProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  actions?: NoticeAction[];
  onDismiss?(): void;
  style?: StyleProp<ViewStyle>;
}

/** A tinted message beside its cause. The screen reader announces an error. */
export function Notice(props: NoticeProps): ReactNode {
  const {
    title,
    message,
    tone = 'neutral',
    icon = DEFAULT_ICONS[tone],
    actions,
    onDismiss,
  } = props;
  const { colors } = useAppTheme();
  const { container, content } = TONE_COLORS[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? [title, message].join(' ').trim() : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: colors[container] }, props.style]}>
      <Icon name={icon} color={isError ? 'error' : content} />
      <View style={styles.body}>
        <View accessible role={isError ? 'alert' : undefined} style={styles.texts}>
          <Text variant="titleSmall" color={content}>
            {title}
          </Text>
          {message !== undefined && (
            <Text color={tone === 'neutral' ? 'onSurfaceVariant' : content}>{message}</Text>
          )}
        </View>
        {actions !== undefined && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <NoticeLink key={action.label} tone={tone} {...action} />
            ))}
          </View>
        )}
      </View>
      {onDismiss !== undefined && (
        <View style={styles.dismissButton}>
          <IconButton icon="close" label="Dismiss" color={content} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

function NoticeLink({ label, tone, onPress }: NoticeAction & { tone: Tone }): ReactNode {
  const isNeutral = tone === 'neutral';
  return (
    <Touchable label={label} onPress={onPress} style={styles.action}>
      <Text
        variant="titleSmall"
        color={isNeutral ? 'primary' : TONE_COLORS[tone].content}
        style={!isNeutral && styles.underlined}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.card },
  // The actions sit beside the texts in a wide notice, and wrap below them in a narrow one.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.xl,
    rowGap: spacing.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_INLINE_TEXT_WIDTH, gap: 2 },
  actions: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginVertical: -spacing.sm,
    paddingRight: spacing.xxs,
  },
  action: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
  dismissButton: { margin: -spacing.sm },
});
