import { LANGUAGES } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay, radii, SheetPanel, spacing, useLayout } from '../../../ui';
import { DoneButton } from '../DoneButton';
import { useEditorSnapshot, useEditorStore } from '../state/EditorStoreContext';
import { TranslationList } from './TranslationList';

const MAX_WIDTH = 920;

/** A sheet that is wide enough, on a tablet, for each source text to be beside its translation. */
export function TranslationEditor(): ReactNode {
  const insets = useSafeAreaInsets();
  const { isShort } = useLayout();
  const { openOverlay } = useEditorStore();
  const { overlay } = useEditorSnapshot();
  const language = overlay?.kind === 'translation' ? overlay.language : undefined;
  const title = language ? `${LANGUAGES[language].englishName} translation` : 'Translation';
  const returnToLanguages = (): void => openOverlay({ kind: 'languages' });
  const safeAreaStyle = {
    paddingTop: insets.top + spacing.xs,
    paddingRight: insets.right,
    paddingLeft: insets.left,
  };

  return (
    <Overlay
      label={title}
      isVisible={language !== undefined}
      onDismiss={returnToLanguages}
      enterOffset={{ y: spacing.page }}
      containerStyle={[styles.container, safeAreaStyle]}
      panelStyle={[styles.panel, { paddingBottom: insets.bottom }]}
    >
      <SheetPanel
        title={title}
        isScrollable={false}
        onDismiss={returnToLanguages}
        footer={!isShort && <DoneButton onPress={returnToLanguages} />}
      >
        {language && <TranslationList language={language} />}
      </SheetPanel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  panel: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
