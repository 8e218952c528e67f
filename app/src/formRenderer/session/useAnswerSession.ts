import { listFormLanguages, type FormDefinition, type KioskSettings } from '@form-kiosk/domain';
import { useState } from 'react';
import { useServices } from '../../services/useServices';
import { AnswerSession } from './AnswerSession';

export function hasWelcomePage(definition: FormDefinition, settings: KioskSettings): boolean {
  return settings.welcomeText.trim() !== '' || listFormLanguages(definition).length > 1;
}

/** Creates one session per mount. Later changes to the arguments have no effect. */
export function useAnswerSession(
  definition: FormDefinition,
  settings: KioskSettings,
): AnswerSession {
  const { deviceInfo } = useServices();
  const [session] = useState(
    () =>
      new AnswerSession({
        definition,
        deviceLocale: deviceInfo.getLocale(),
        hasWelcomePage: hasWelcomePage(definition, settings),
      }),
  );
  return session;
}
