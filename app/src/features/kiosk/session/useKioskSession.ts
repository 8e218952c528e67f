import { useEffect, useState } from 'react';
import type { AnswerSession } from '../../../formRenderer';
import { useServices } from '../../../services/useServices';
import { useAppStateChange } from '../../../useAppStateChange';
import { useKioskMode } from '../useKioskMode';
import type { KioskForm } from './getKioskForm';
import { KioskSession } from './KioskSession';

/** Runs one `KioskSession` while the calling component is mounted. */
export function useKioskSession(
  { version, settings }: KioskForm,
  answerSession: AnswerSession,
): KioskSession {
  const services = useServices();
  const { responseWriter } = useKioskMode();
  const { idleResetSeconds } = settings;
  const [session] = useState(
    () => new KioskSession({ services, version, idleResetSeconds, answerSession, responseWriter }),
  );

  useEffect(() => {
    session.start();
    return () => session.stop();
  }, [session]);
  useAppStateChange((status) =>
    status === 'active' ? session.handleForeground() : session.handleBackground(),
  );
  return session;
}
