import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../navigation/routes';
import { useOpenNewForm } from '../../../navigation/useOpenNewForm';
import { usePreferences } from '../../../queries/usePreferences';
import { ActionBar, Button, Notice } from '../../../ui';
import { ModelStatusView } from './ModelStatusView';

interface ModelUnavailableViewProps extends ComponentProps<typeof ModelStatusView> {
  prompt: string;
  onUseCloud(): void;
}

export function ModelUnavailableView({
  prompt,
  onUseCloud,
  ...statusProps
}: ModelUnavailableViewProps): ReactNode {
  const navigation = useAppNavigation();
  const openNewForm = useOpenNewForm();
  const { isCloudAiEnabled } = usePreferences();
  return (
    <>
      <ModelStatusView {...statusProps}>
        {isCloudAiEnabled ? (
          <Button
            label="Use cloud AI"
            icon="cloud-outline"
            isProminent
            style={styles.cloudButton}
            onPress={onUseCloud}
          />
        ) : (
          <Notice
            icon="cloud-off-outline"
            title="Cloud AI is off"
            message="If you turn it on, only your description is sent. Responses never are."
            actions={[{ label: 'Open Settings', onPress: () => navigation.navigate('Settings') }]}
            style={styles.notice}
          />
        )}
      </ModelStatusView>
      <ActionBar>
        <Button
          label="Templates"
          icon="view-grid-outline"
          shouldGrow
          onPress={() => navigation.navigate('Templates')}
        />
        <Button label="Start blank" icon="plus" shouldGrow onPress={openNewForm} />
        <Button
          label="Build from text"
          icon="clipboard-text-outline"
          variant="filled"
          isProminent
          shouldGrow
          onPress={() => navigation.navigate('BuildFromText', { text: prompt })}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  cloudButton: { minWidth: 200 },
  notice: { alignSelf: 'stretch' },
});
