import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from '../../navigation/routes';
import { useKioskSettings } from '../../queries/formQueries';
import { AppBar, Button, createThemedStyles, QueryView, StateView } from '../../ui';
import { buildPreviewDefinition } from './buildPreviewDefinition';
import { PreviewFlow } from './PreviewFlow';

export function PreviewScreen({ navigation, route }: ScreenProps<'Preview'>): ReactNode {
  const { formId, definition: workingCopy } = route.params;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const settingsQuery = useKioskSettings(formId);
  const definition = useMemo(() => buildPreviewDefinition(workingCopy), [workingCopy]);
  const [restartCount, setRestartCount] = useState(0);
  const restartPreview = (): void => setRestartCount(restartCount + 1);
  const hasQuestions = definition.questions.length > 0;

  return (
    <View style={styles.screen}>
      <View
        style={[
          styles.bar,
          { paddingTop: insets.top, paddingRight: insets.right, paddingLeft: insets.left },
        ]}
      >
        <AppBar
          isModal
          title="Preview"
          subtitle="Answers aren’t saved"
          onBack={navigation.goBack}
          actions={
            hasQuestions && (
              <Button variant="text" icon="restart" label="Restart" onPress={restartPreview} />
            )
          }
        />
      </View>
      {hasQuestions ? (
        <QueryView query={settingsQuery} subject="the preview">
          {(settings) => (
            <PreviewFlow
              key={restartCount}
              definition={definition}
              settings={settings}
              onRestart={restartPreview}
            />
          )}
        </QueryView>
      ) : (
        <StateView
          kind="empty"
          title="Nothing to preview yet"
          message="Add a question, then try it here."
          action={{ label: 'Back to the editor', onPress: navigation.goBack }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  bar: { borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
}));
