import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { usePreferences } from '../../queries/usePreferences';
import { AppBar, QueryView, Screen } from '../../ui';
import { DraftComposer } from './generation/DraftComposer';
import { useAiDraft } from './generation/useAiDraft';
import { DiscardTextGuard } from './layout/DiscardTextGuard';
import { ModelUnavailableView } from './model/ModelUnavailableView';
import { useModelAvailability } from './model/useModelAvailability';

export function AiDraftScreen({ navigation }: ScreenProps<'AiDraft'>): ReactNode {
  const availabilityQuery = useModelAvailability();
  const { isCloudAiEnabled } = usePreferences();
  const [hasChosenCloud, setHasChosenCloud] = useState(false);
  const usesCloud = isCloudAiEnabled && hasChosenCloud && availabilityQuery.data !== 'available';
  const engine = usesCloud ? 'cloud' : 'on_device';
  const state = useAiDraft(engine);
  const prompt = state.prompt.trim();

  return (
    <Screen>
      <AppBar title="New with AI" onBack={navigation.goBack} />
      <QueryView query={availabilityQuery} subject="on-device AI">
        {(availability) =>
          availability === 'available' || usesCloud ? (
            <DraftComposer state={state} engine={engine} />
          ) : (
            <ModelUnavailableView
              reason={availability}
              prompt={prompt}
              isChecking={availabilityQuery.isFetching}
              onCheckAgain={availabilityQuery.refetch}
              onUseCloud={() => setHasChosenCloud(true)}
            />
          )
        }
      </QueryView>
      <DiscardTextGuard hasUnsavedText={prompt !== '' && prompt !== state.draft?.prompt} />
    </Screen>
  );
}
