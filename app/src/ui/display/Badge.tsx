import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { colors } = useAppTheme();
  const { container, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }]}>
      {icon !== undefined && <Icon name={icon} size={14} color={content} />}
      <Text variant="labelSmall" color={content} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function ProBadge(): ReactNode {
  return <Badge label="Pro" tone="warning" icon="lock" />;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
