import { getIdleWarningSeconds } from '@form-kiosk/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSnapshot } from 'valtio';
import { FormFlow, RendererProvider, useAnswerSession } from '../../../formRenderer';
import { KIOSK_THEMES } from '../../../ui';
import { CoverableView } from '../CoverableView';
import { ExitGate } from '../exit/ExitGate';
import { useKioskMode } from '../useKioskMode';
import { AskStaffPage } from './AskStaffPage';
import { FormErrorBoundary } from './FormErrorBoundary';
import type { KioskForm } from './getKioskForm';
import { IdleWarning } from './IdleWarning';
import { useKioskSession } from './useKioskSession';

export function RunningKiosk({ kioskForm }: { kioskForm: KioskForm }): ReactNode {
  const { version, settings } = kioskForm;
  const { responseWriter, exitKiosk } = useKioskMode();
  const answerSession = useAnswerSession(version.definition, settings);
  const session = useKioskSession(kioskForm, answerSession);
  const { language, respondentIndex } = useSnapshot(answerSession.state);
  const { remainingWarningSeconds, isInBackground } = useSnapshot(session.state);
  const { unsavedResponseCount } = useSnapshot(responseWriter.state);
  const isWarningVisible = remainingWarningSeconds > 0;

  async function saveAndExit(): Promise<void> {
    await session.resetForm();
    await exitKiosk();
  }

  // The warning closes the keyboard, which scrolls the form without any respondent.
  function recordFormActivity(): void {
    if (!isWarningVisible) {
      session.recordActivity();
    }
  }

  function renderCover(): ReactElement | undefined {
    // A waking device shows its last frame before the idle deadline can be checked.
    if (isInBackground) {
      return <View />;
    }
    if (unsavedResponseCount > 0) {
      return <AskStaffPage />;
    }
    if (!isWarningVisible) {
      return undefined;
    }
    return (
      <IdleWarning
        remainingSeconds={remainingWarningSeconds}
        totalSeconds={getIdleWarningSeconds(settings.idleResetSeconds)}
        onContinue={() => session.recordActivity()}
        onStartOver={() => void session.resetForm()}
      />
    );
  }

  return (
    <ExitGate
      formId={version.formId}
      formTitle={version.definition.title}
      settings={settings}
      onExit={saveAndExit}
    >
      <RendererProvider
        theme={KIOSK_THEMES[settings.themeName]}
        textSize={settings.textSize}
        language={language}
      >
        <CoverableView cover={renderCover()}>
          <FormErrorBoundary session={session} respondentIndex={respondentIndex}>
            <FormFlow
              session={answerSession}
              settings={settings}
              onSubmit={() => session.submitAnswers()}
              onRestart={() => void session.resetForm()}
              onActivity={recordFormActivity}
              onPhotoDiscard={(photoPath) => void session.saveProgress([photoPath])}
            />
          </FormErrorBoundary>
        </CoverableView>
      </RendererProvider>
    </ExitGate>
  );
}
