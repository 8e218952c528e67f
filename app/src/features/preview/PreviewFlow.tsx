import { listPhotoPaths, type FormDefinition, type KioskSettings } from '@form-kiosk/domain';
import { asyncNoop } from 'es-toolkit';
import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnapshot } from 'valtio';
import { FormFlow, RendererProvider, useAnswerSession, type Viewport } from '../../formRenderer';
import { useServices } from '../../services/useServices';
import { deleteAttachments } from '../../storage/attachments';
import { KIOSK_THEMES } from '../../ui';

interface PreviewFlowProps {
  definition: FormDefinition;
  settings: KioskSettings;
  onRestart(): void;
}

/** One pass through the kiosk pages. It writes no row, and deletes its photos when it unmounts. */
export function PreviewFlow({ definition, settings, onRestart }: PreviewFlowProps): ReactNode {
  const { files } = useServices();
  const session = useAnswerSession(definition, settings);
  const { language } = useSnapshot(session.state);
  const [viewport, setViewport] = useState<Viewport>();
  const windowInsets = useSafeAreaInsets();
  // The app bar covers the top inset.
  const insets = useMemo(() => ({ ...windowInsets, top: 0 }), [windowInsets]);

  const deletePhoto = useCallback(
    (attachmentPath: string) => void deleteAttachments(files, [attachmentPath]),
    [files],
  );
  useEffect(
    () => () => listPhotoPaths(session.state.inputs).forEach(deletePhoto),
    [session, deletePhoto],
  );

  return (
    <View style={styles.fill} onLayout={(event) => setViewport(event.nativeEvent.layout)}>
      <RendererProvider
        theme={KIOSK_THEMES[settings.themeName]}
        textSize={settings.textSize}
        language={language}
        viewport={viewport}
        insets={insets}
      >
        <FormFlow
          session={session}
          settings={settings}
          onSubmit={asyncNoop}
          onRestart={onRestart}
          onPhotoDiscard={deletePhoto}
        />
      </RendererProvider>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
