import { DEFAULT_KIOSK_SETTINGS } from '@form-kiosk/domain';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSnapshot } from 'valtio';
import { buildDefinition, buildPendingResponse, buildQuestion } from '../../domain/test/builders';
import { seedForm } from '../dev/sampleData/seedForm';
import { findResponse } from '../src/database/responses';
import { FormFlow, RendererProvider, useAnswerSession } from '../src/formRenderer';
import { createQueryClient } from '../src/queries/createQueryClient';
import { ServicesContext } from '../src/services/useServices';
import { deleteAttachments } from '../src/storage/attachments';
import { submitResponse } from '../src/storage/finishResponse';
import { KIOSK_THEMES } from '../src/ui';
import { createTestServices } from './createTestServices';
import { pressControl } from './renderApp';
import { PHONE_SIZE, simulateDevice } from './simulateDevice';

/**
 * Renders the respondent's pages on a real database, without the kiosk's timers.
 * Each element of `questionFields` is passed to `buildQuestion`.
 */
export async function renderFormFlow(questionFields, options = {}) {
  const { size = PHONE_SIZE, platform = 'ios', onActivity } = options;
  const services = options.services ?? (await createTestServices());
  const settings = { ...DEFAULT_KIOSK_SETTINGS, ...options.settings };
  const definition = buildDefinition({
    questions: questionFields.map(buildQuestion),
    ...options.definition,
  });
  const formIds = await seedForm(services, { definition });

  let session;

  function Host() {
    session = useAnswerSession(definition, settings);
    const { language } = useSnapshot(session.state);
    return (
      <RendererProvider theme={KIOSK_THEMES.pine} textSize="large" language={language}>
        <FormFlow
          session={session}
          settings={settings}
          onSubmit={() =>
            submitResponse(
              services,
              buildPendingResponse({ ...formIds, ...session.getPendingFields() }),
            )
          }
          onRestart={() => session.reset()}
          onActivity={onActivity}
          onPhotoDiscard={(attachmentPath) => deleteAttachments(services.files, [attachmentPath])}
        />
      </RendererProvider>
    );
  }

  await simulateDevice({ size, platform });
  const view = await render(
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <QueryClientProvider client={createQueryClient()}>
          <Host />
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>,
  );

  return {
    services,
    session,
    /** Presses `submitLabel`, waits for `thankYouText` and returns the stored answers. */
    async submitAnswers(submitLabel = 'Submit', thankYouText = 'Thank you!') {
      await pressControl(submitLabel);
      await view.findByText(thankYouText);
      return (await findResponse(services.database, 'response')).answers;
    },
  };
}
