import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { ActionBar } from '../layout/ActionBar';
import { ScrollArea } from '../layout/ScrollArea';
import { useLayout } from '../layout/useLayout';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/tokens';
import { Overlay, type DismissibleProps } from './Overlay';

const SLIDE_DISTANCE = 160;

interface SheetPanelProps extends PropsWithChildren {
  title: string;
  onDismiss(): void;
  /** Icon buttons before Close. */
  actions?: ReactNode;
  /** Buttons for the fixed `ActionBar`. */
  footer?: ReactNode;
  /** Set it to false if `children` is a list that scrolls and pads itself. */
  isScrollable?: boolean;
}

interface SheetProps extends SheetPanelProps, DismissibleProps {
  /** By default a bottom sheet is as tall as its content. */
  isFullHeight?: boolean;
}

/** A bottom sheet at the compact breakpoint, and a side sheet at wider ones. */
export function Sheet({ isVisible, isFullHeight, ...panelProps }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isCompact } = useLayout();
  const bottomSheetProps = {
    enterOffset: { y: SLIDE_DISTANCE },
    containerStyle: [styles.bottomContainer, { paddingTop: insets.top + spacing.xs }],
    panelStyle: [
      styles.bottomPanel,
      isFullHeight && styles.fullHeight,
      { paddingBottom: insets.bottom },
    ],
  };
  const sideSheetProps = {
    enterOffset: { x: SLIDE_DISTANCE },
    containerStyle: styles.sideContainer,
    panelStyle: {
      width: sizes.sideSheetWidth + insets.right,
      paddingTop: insets.top,
      paddingRight: insets.right,
      paddingBottom: insets.bottom,
    },
  };
  return (
    <Overlay
      label={panelProps.title}
      isVisible={isVisible}
      onDismiss={panelProps.onDismiss}
      {...(isCompact ? bottomSheetProps : sideSheetProps)}
    >
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

/** The header, body and footer of a sheet. A docked side sheet renders it without the overlay. */
export function SheetPanel(props: SheetPanelProps): ReactNode {
  const { title, onDismiss, actions, footer, isScrollable = true, children } = props;
  const styles = useStyles();
  return (
    <>
      <View style={styles.header}>
        <Text variant="titleLarge" headingLevel={2} numberOfLines={2} style={styles.fill}>
          {title}
        </Text>
        {actions}
        <IconButton icon="close" label="Close" onPress={onDismiss} />
      </View>
      {isScrollable ? (
        <ScrollArea contentContainerStyle={styles.body}>{children}</ScrollArea>
      ) : (
        children
      )}
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  fill: { flex: 1 },
  fullHeight: { flexGrow: 1 },
  bottomContainer: { justifyContent: 'flex-end' },
  bottomPanel: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.menu,
  },
  sideContainer: { flexDirection: 'row', justifyContent: 'flex-end' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingRight: spacing.xs,
    paddingLeft: spacing.lg,
  },
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
}));
