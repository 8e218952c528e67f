import type { KioskSettings } from '@form-kiosk/domain';
import { noop } from 'es-toolkit';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { FormHostContext, type FormHost } from './FormHostContext';
import { QuestionPage } from './pages/QuestionPage';
import { ThankYouPage } from './pages/ThankYouPage';
import { WelcomePage } from './pages/WelcomePage';
import type { AnswerSession } from './session/AnswerSession';
import { useCountdown } from './useCountdown';

interface FormFlowProps {
  session: AnswerSession;
  settings: KioskSettings;
  /** Stores the response. If it rejects, the answers stay on screen for a retry. */
  onSubmit(): Promise<void>;
  /** Called when the Thank-You page ends. The host resets `session`. */
  onRestart(): void;
  /** Called once no input refers to `attachmentPath`. The host deletes the file. */
  onPhotoDiscard(attachmentPath: string): void;
  onActivity?: FormHost['onActivity'];
}

/** The welcome, question and Thank-You pages of `session`. */
export function FormFlow(props: FormFlowProps): ReactNode {
  const { session, settings, onSubmit, onRestart, onPhotoDiscard, onActivity = noop } = props;
  const { page, respondentIndex } = useSnapshot(session.state);
  const host = useMemo(
    (): FormHost => ({
      isInteractive: true,
      onActivity,
      onInputPending: (operation) => void session.trackPendingInput(operation),
      onPhotoDiscard(attachmentPath) {
        if (!session.hasPhoto(attachmentPath)) {
          onPhotoDiscard(attachmentPath);
        }
      },
    }),
    [session, onActivity, onPhotoDiscard],
  );
  useEffect(() => Keyboard.dismiss(), [respondentIndex]);

  return (
    // The key gives each respondent new native inputs, without the previous undo history.
    <FormHostContext key={respondentIndex} value={host}>
      <View role="main" style={styles.fill} onTouchStart={() => onActivity()}>
        {page === 'welcome' && <WelcomePage session={session} settings={settings} />}
        {page === 'question' && (
          <QuestionPage session={session} settings={settings} onSubmit={onSubmit} />
        )}
        {page === 'thank_you' && <TimedThankYouPage settings={settings} onRestart={onRestart} />}
      </View>
    </FormHostContext>
  );
}

function TimedThankYouPage(props: Pick<FormFlowProps, 'settings' | 'onRestart'>): ReactNode {
  const remainingSeconds = useCountdown(props.settings.thankYouSeconds, props.onRestart);
  return <ThankYouPage {...props} remainingSeconds={remainingSeconds} />;
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
