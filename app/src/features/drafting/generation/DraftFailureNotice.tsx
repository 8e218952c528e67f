import type { ReactNode } from 'react';
import type { EngineName } from '../../../database/aiDraftSessions';
import { useAppNavigation } from '../../../navigation/routes';
import type { DraftErrorCode } from '../../../services/DraftEngine';
import { Notice } from '../../../ui';

interface FailureText {
  title: string;
  message: string;
}

const FAILURE_TEXTS: Record<DraftErrorCode, FailureText> = {
  invalid_output: {
    title: 'Couldn’t build a draft, try rephrasing',
    message: 'It helps to say who the form is for and list what you need to know.',
  },
  refused: {
    title: 'Couldn’t build a draft',
    message: 'The AI declined this description. Reword it, or list your questions instead.',
  },
  context_overflow: {
    title: 'That’s too much for one draft',
    message: 'Shorten your description or ask for fewer questions.',
  },
  unsupported_language: {
    title: 'The AI doesn’t support this language',
    message: 'Describe the form in English, or list your questions in any language instead.',
  },
  busy: {
    title: 'On-device AI is busy, try again',
    message: 'Wait a moment and keep the app open.',
  },
  cancelled: { title: 'Drafting was interrupted', message: 'Keep the app open and try again.' },
  unavailable: {
    title: 'On-device AI isn’t available right now',
    message: 'The system may be updating its model. Try again later.',
  },
  unreachable: { title: 'Can’t reach cloud AI', message: 'Check your connection and try again.' },
  unauthorized: {
    title: 'Sign in to use cloud AI',
    message: 'Your description stays here while you do.',
  },
  unknown: { title: 'Couldn’t build a draft', message: 'Something went wrong. Try again.' },
};

const CLOUD_BUSY_TEXT = {
  title: 'Cloud AI busy, try again',
  message: 'Your description is still here.',
};

const CLOUD_FAILURE_TEXTS: Record<DraftErrorCode, FailureText> = {
  ...FAILURE_TEXTS,
  busy: CLOUD_BUSY_TEXT,
  // A request that the admin cancels shows no failure, so this code means the timeout.
  cancelled: CLOUD_BUSY_TEXT,
  unavailable: {
    title: 'Cloud AI isn’t set up',
    message: 'The server has no AI model. Ask whoever runs it to add one.',
  },
};

interface DraftFailureNoticeProps {
  code: DraftErrorCode;
  engine: EngineName;
  prompt: string;
  onDismiss(): void;
}

export function DraftFailureNotice({
  code,
  engine,
  prompt,
  onDismiss,
}: DraftFailureNoticeProps): ReactNode {
  const navigation = useAppNavigation();
  const texts = engine === 'cloud' ? CLOUD_FAILURE_TEXTS : FAILURE_TEXTS;

  function openSignIn(): void {
    onDismiss();
    navigation.navigate('SignIn');
  }

  const action =
    code === 'unauthorized'
      ? { label: 'Sign in', onPress: openSignIn }
      : {
          label: 'Build from text',
          onPress: () => navigation.navigate('BuildFromText', { text: prompt }),
        };
  return <Notice tone="error" {...texts[code]} actions={[action]} />;
}
