import {
  countCodePoints,
  hasAnswerableQuestion,
  LIMITS,
  parseQuestionText,
  type ParsedQuestionText,
} from '@form-kiosk/domain';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { AppBar, formatNumber, Screen, useLayout } from '../../ui';
import { AcceptButton } from './layout/AcceptButton';
import { DiscardTextGuard } from './layout/DiscardTextGuard';
import { DraftButton } from './layout/DraftButton';
import { DraftInput, type DraftInputHandle } from './layout/DraftInput';
import { DraftLayout } from './layout/DraftLayout';
import { DraftPreview } from './preview/DraftPreview';
import { UnparsedLinesNotice } from './preview/UnparsedLinesNotice';
import { TextFormatGuide } from './TextFormatGuide';

const PLACEHOLDER = 'For example:\n1. Full name *\n2. T-shirt size: S / M / L\n3. Signature';

interface BuildResult {
  form?: ParsedQuestionText;
  error?: string;
}

export function BuildFromTextScreen({
  navigation,
  route,
}: ScreenProps<'BuildFromText'>): ReactNode {
  const initialText = route.params?.text ?? '';
  const [text, setText] = useState(initialText);
  const [{ form, error }, setResult] = useState<BuildResult>({});
  const { isExpanded } = useLayout();
  const inputRef = useRef<DraftInputHandle>(null);

  function changeText(newText: string): void {
    setText(newText);
    setResult({});
  }

  function editText(): void {
    setResult({});
    inputRef.current?.focus();
  }

  function submitText(): void {
    Keyboard.dismiss();
    setResult(buildForm(text));
  }

  const actions = form ? (
    <>
      <DraftButton label="Edit text" icon="pencil-outline" onPress={editText} />
      <AcceptButton form={form} />
    </>
  ) : (
    <DraftButton label="Build form" icon="playlist-check" variant="filled" onPress={submitText} />
  );

  return (
    <Screen>
      <AppBar title="Build from text" onBack={navigation.goBack} />
      <DraftLayout
        scrollKey={`${form !== undefined} ${error}`}
        input={
          (isExpanded || form === undefined) && (
            <DraftInput
              ref={inputRef}
              title="Paste your form"
              subtitle="From a document, a PDF or an email. Or list the fields in one sentence."
              placeholder={PLACEHOLDER}
              note="Works offline. Your text never leaves this device."
              value={text}
              maxLength={LIMITS.pastedTextLength}
              error={error}
              hasLongText

              onChange={changeText}
            />
          )
        }
        notice={form && <UnparsedLinesNotice form={form} />}
        actions={actions}
      >
        {form ? <DraftPreview form={form} /> : <TextFormatGuide />}
      </DraftLayout>
      <DiscardTextGuard hasUnsavedText={text.trim() !== '' && text !== initialText} />
    </Screen>
  );
}

function buildForm(text: string): BuildResult {
  if (text.trim() === '') {
    return { error: 'Paste or type your questions first.' };
  }
  if (countCodePoints(text.trim()) > LIMITS.pastedTextLength) {
    return {
      error: `Shorten the text to ${formatNumber(LIMITS.pastedTextLength)} characters or fewer.`,
    };
  }
  const form = parseQuestionText(text);
  return hasAnswerableQuestion(form)
    ? { form }
    : {
        error:
          'No questions found. Put each question on its own line, or separate them with commas.',
      };
}
