import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  ActionBar,
  createThemedStyles,
  ScrollArea,
  SidePane,
  sizes,
  spacing,
  useLayout,
  type ScrollAreaHandle,
} from '../../../ui';

const INPUT_PANE_WIDTH = 440;

interface DraftLayoutProps extends PropsWithChildren {
  input: ReactNode;
  inputFooter?: ReactNode;
  notice: ReactNode;
  actions: ReactNode;
  /** A change scrolls back to the top, where a new draft or an error appears. */
  scrollKey: string;
}

/** Puts the input above the draft in `children`, or beside it on a wide screen. */
export function DraftLayout(props: DraftLayoutProps): ReactNode {
  const { input, inputFooter, notice, actions, scrollKey, children } = props;
  const styles = useStyles();
  const { isExpanded, gutter } = useLayout();
  const scrollRef = useRef<ScrollAreaHandle>(null);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollKey]);

  if (!isExpanded) {
    return (
      <>
        <ScrollArea
          ref={scrollRef}
          contentContainerStyle={[styles.columnContainer, { paddingHorizontal: gutter }]}
        >
          <View style={styles.column}>
            {input}
            {notice}
            {inputFooter}
            {children}
          </View>
        </ScrollArea>
        <ActionBar>{actions}</ActionBar>
      </>
    );
  }
  return (
    <View style={styles.panes}>
      <View style={styles.inputPane}>
        <ScrollArea contentContainerStyle={styles.inputContent}>
          {input}
          {inputFooter}
        </ScrollArea>
      </View>
      <SidePane>
        <ScrollArea ref={scrollRef} contentContainerStyle={styles.outputContent}>
          {notice}
          {children}
        </ScrollArea>
        <View style={styles.actions}>{actions}</View>
      </SidePane>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  columnContainer: { alignItems: 'center', paddingTop: spacing.xxs, paddingBottom: spacing.xl },
  column: { width: '100%', maxWidth: sizes.narrowContentWidth, gap: spacing.lg },
  panes: { flex: 1, flexDirection: 'row', borderTopWidth: 1, borderColor: colors.outlineVariant },
  inputPane: { width: INPUT_PANE_WIDTH },
  inputContent: { flexGrow: 1, gap: spacing.xl, padding: spacing.xxl, paddingBottom: spacing.md },
  outputContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xxs,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.md,
  },
}));
