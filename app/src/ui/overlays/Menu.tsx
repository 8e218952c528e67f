import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWindowDimensions, type LayoutRectangle, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '../controls/Touchable';
import { ProBadge } from '../display/Badge';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { ScrollArea } from '../layout/ScrollArea';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/tokens';
import { Overlay, type DismissibleProps } from './Overlay';

const MIN_WIDTH = 248;
const WINDOW_MARGIN = spacing.sm;
const ANCHOR_GAP = spacing.xxs;

export interface MenuItem {
  label: string;
  onPress(): void;
  icon?: IconName;
  isSelected?: boolean;
  isDestructive?: boolean;
  /** Shows the Pro badge. */
  isLocked?: boolean;
}

interface MenuProps extends DismissibleProps {
  label: string;
  items: MenuItem[];
  anchor: LayoutRectangle;
}

export function Menu({ items, anchor, ...overlayProps }: MenuProps): ReactNode {
  const styles = useStyles();
  const position = useMenuPosition(anchor, items.length);
  return (
    <Overlay {...overlayProps} hasBackdrop={false} panelStyle={[styles.panel, position]}>
      <ScrollArea role="menu" aria-label={overlayProps.label} contentContainerStyle={styles.items}>
        {items.map(({ label, onPress, icon, isSelected, isDestructive, isLocked }, index) => (
          <Touchable
            key={index}
            role="menuitem"
            label={label}
            accessibilityHint={isSelected ? 'Selected' : undefined}
            style={[styles.item, isSelected && styles.selectedItem]}
            onPress={() => {
              overlayProps.onDismiss();
              onPress();
            }}
          >
            {icon !== undefined && <Icon name={icon} color={isDestructive ? 'error' : undefined} />}
            <Text
              variant="labelLarge"
              color={isDestructive ? 'error' : undefined}
              numberOfLines={3}
              style={styles.label}
            >
              {label}
            </Text>
            {isLocked && <ProBadge />}
            {isSelected && <Icon name="check" color="primary" />}
          </Touchable>
        ))}
      </ScrollArea>
    </Overlay>
  );
}

/** Opens below the anchor or above it. If the items fit on neither side, it covers the anchor. */
function useMenuPosition(anchor: LayoutRectangle, itemCount: number): ViewStyle {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = Math.max(anchor.width, MIN_WIDTH);
  const isAnchorOnLeft = anchor.x + anchor.width / 2 < windowSize.width / 2;
  const left = clamp(
    isAnchorOnLeft ? anchor.x : anchor.x + anchor.width - width,
    insets.left + WINDOW_MARGIN,
    windowSize.width - insets.right - WINDOW_MARGIN - width,
  );
  const top = anchor.y + anchor.height + ANCHOR_GAP;
  const minY = insets.top + WINDOW_MARGIN;
  const maxY = windowSize.height - insets.bottom - WINDOW_MARGIN;
  const spaceBelow = maxY - top;
  const spaceAbove = anchor.y - ANCHOR_GAP - minY;
  const contentHeight = itemCount * sizes.touchTarget + spacing.md;

  if (contentHeight > Math.max(spaceBelow, spaceAbove)) {
    const overlappingTop = Math.max(minY, maxY - contentHeight);
    return { left, width, top: overlappingTop, maxHeight: maxY - overlappingTop };
  }
  if (spaceBelow >= contentHeight) {
    return { left, width, top, maxHeight: spaceBelow };
  }
  return { left, width, bottom: windowSize.height - anchor.y + ANCHOR_GAP, maxHeight: spaceAbove };
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  panel: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.card,
    boxShadow: shadows.menu,
  },
  items: { padding: 6 },
  item: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.icon,
  },
  selectedItem: { backgroundColor: colors.primaryContainer },
  label: { flex: 1 },
}));
