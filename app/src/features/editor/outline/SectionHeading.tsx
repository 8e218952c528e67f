import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, Icon, sizes, spacing, Text, Touchable, useLayout } from '../../../ui';
import { useEditorStore } from '../state/EditorStoreContext';

interface SectionHeadingProps {
  /** Empty for questions that follow a section without belonging to one. */
  title: string;
  firstQuestionId: string;
}

export function SectionHeading({ title, firstQuestionId }: SectionHeadingProps): ReactNode {
  const styles = useStyles();
  const { gutter } = useLayout();
  const { openOverlay } = useEditorStore();
  const displayTitle = title || 'No section';
  return (
    <Touchable
      label={`Edit section: ${displayTitle}`}
      style={[styles.heading, { marginHorizontal: gutter }]}
      onPress={() => openOverlay({ kind: 'section', title, firstQuestionId })}
    >
      <Text
        variant="titleSmall"
        color={title === '' ? 'onSurfaceVariant' : 'onSurface'}
        numberOfLines={2}
        style={styles.title}
      >
        {displayTitle}
      </Text>
      <View style={styles.rule} />
      <Icon name="pencil-outline" size={16} color="outline" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  title: { flexShrink: 1, marginVertical: spacing.xs },
  rule: { flexGrow: 1, height: 1, backgroundColor: colors.outlineVariant },
}));
