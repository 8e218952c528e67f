import { diffDefinitions, type FormDefinition } from '@form-kiosk/domain';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, Icon, sizes, spacing, Text, Touchable, useLayout } from '../../../ui';
import { useEditorSnapshot, useEditorStore } from '../state/EditorStoreContext';
import { useStoredForm } from '../state/StoredFormContext';
import { ChangesSheet } from './ChangesSheet';
import { summarizeDiff } from './summarizeDiff';

/** Appears while the working copy differs from the published version. */
export function ChangesBanner(): ReactNode {
  const { publishedVersion } = useStoredForm();
  return (
    publishedVersion && (
      <VersionChanges versionName={publishedVersion.name} published={publishedVersion.definition} />
    )
  );
}

interface VersionChangesProps {
  versionName: string;
  published: FormDefinition;
}

function VersionChanges({ versionName, published }: VersionChangesProps): ReactNode {
  const styles = useStyles();
  const { gutter, isCompact } = useLayout();
  const { openOverlay } = useEditorStore();
  // The diff reads every question, so a keystroke does not wait for it.
  const definition = useDeferredValue(useEditorSnapshot().definition);
  const diff = useMemo(() => diffDefinitions(published, definition), [published, definition]);
  const summary = summarizeDiff(diff, { isBrief: isCompact });
  if (summary === '') {
    return null;
  }

  const title = `Changes since v${versionName}`;
  return (
    <View style={[styles.banner, { paddingHorizontal: gutter }]}>
      <Icon name="history" color="onTertiaryContainer" />
      <Text color="onTertiaryContainer" numberOfLines={2} style={styles.text}>
        <Text variant="titleSmall" color="onTertiaryContainer">
          {title}
        </Text>
        {` · ${summary}`}
        {!isCompact && `. The kiosk shows v${versionName} until you publish.`}
      </Text>
      <Touchable
        label="Review"
        style={styles.link}
        onPress={() => openOverlay({ kind: 'changes' })}
      >
        <Text variant="titleSmall" color="onTertiaryContainer" style={styles.linkLabel}>
          Review
        </Text>
      </Touchable>
      <ChangesSheet title={title} diff={diff} published={published} definition={definition} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    backgroundColor: colors.tertiaryContainer,
  },
  text: { flex: 1, paddingVertical: spacing.xxs },
  link: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  linkLabel: { textDecorationLine: 'underline' },
}));
