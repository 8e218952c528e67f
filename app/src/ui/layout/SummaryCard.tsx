import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../display/Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import { KIOSK_THEMES } from '../theme/kioskThemes';
import { radii, spacing } from '../theme/tokens';
import { Tiles, type TileShape } from '../tiles/Tiles';

const ICON_SIZE = 44;

interface SummaryCardProps extends PropsWithChildren {
  shape: TileShape;
  title: string;
  description: string;
  /** A sentence below `children`. */
  note?: string;
}

/** A tinted card that describes the object of a screen's action, such as a file. */
export function SummaryCard(props: SummaryCardProps): ReactNode {
  const { shape, title, description, note, children } = props;
  const styles = useStyles();
  const { tile0, tile2 } = KIOSK_THEMES.pine;
  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.icon}>
          <Tiles rows={[[{ shape, color: tile2, background: tile0 }]]} tileSize={ICON_SIZE} />
        </View>
        <View style={styles.texts}>
          <Text variant="labelLarge">{title}</Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {description}
          </Text>
        </View>
      </View>
      {children}
      {note !== undefined && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  icon: { overflow: 'hidden', borderRadius: radii.control },
  texts: { flex: 1 },
}));
