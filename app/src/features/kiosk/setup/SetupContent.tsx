import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  Notice,
  radii,
  ScreenContent,
  SidePane,
  spacing,
  useLayout,
} from '../../../ui';
import { ExitPinSection } from './ExitPinSection';
import { FillInRow } from './FillInRow';
import { LivePreview } from './LivePreview';
import { LockTip } from './LockTip';
import { LookSection } from './LookSection';
import { MessageTranslations } from './MessageTranslations';
import type { KioskSetup } from './useKioskSetup';
import { useSettingsEditor } from './useSettingsEditor';
import { VisitorSection } from './VisitorSection';

export function SetupContent({ setup }: { setup: KioskSetup }): ReactNode {
  const { form, hasPin } = setup;
  const styles = useStyles();
  const { isExpanded, isShort, gutter } = useLayout();
  const editor = useSettingsEditor(form.id, setup.settings);
  const preview = <LivePreview definition={form.draft} settings={editor.settings} />;

  return (
    <View style={styles.panes}>
      <View style={styles.settingsPane}>
        {editor.hasSaveFailed && (
          <Notice
            tone="error"
            title="Couldn’t save these settings"
            message="Free some storage, then try again."
            actions={[{ label: 'Try again', onPress: () => editor.updateSettings({}) }]}
            style={[styles.saveError, { marginHorizontal: gutter }]}
          />
        )}
        <ScreenContent style={(isExpanded || isShort) && styles.paneContent}>
          {!isExpanded && <View style={styles.card}>{preview}</View>}
          <LookSection editor={editor} />
          <VisitorSection editor={editor} />
          <ExitPinSection formId={form.id} hasPin={hasPin} />
          <MessageTranslations editor={editor} definition={form.draft} />
          {!isExpanded && (
            <View style={styles.card}>
              <LockTip />
            </View>
          )}
          {form.status === 'published' && <FillInRow formId={form.id} />}
        </ScreenContent>
      </View>
      {isExpanded && (
        <SidePane>
          <ScreenContent style={[styles.paneContent, styles.previewContent]}>
            {preview}
            <LockTip />
          </ScreenContent>
        </SidePane>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  settingsPane: { flex: 1.1 },
  paneContent: { paddingTop: spacing.md },
  previewContent: { gap: spacing.xl, paddingBottom: spacing.xs },
  card: {
    padding: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  saveError: { marginVertical: spacing.xs },
}));
