import type { AnswerError, AnswerInput, KioskSettings, Question } from '@form-kiosk/domain';
import { useContext, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSnapshot } from 'valtio';
import { logError } from '../../logError';
import { QuestionInput } from '../../questions/inputs/QuestionInput';
import { isTypedQuestion } from '../../questions/inputs/TextAnswerInput';
import { spacing, type ScrollAreaHandle } from '../../ui';
import { ErrorMessage } from '../controls/ErrorMessage';
import { FormHostContext } from '../FormHostContext';
import { formatAnswerError } from '../i18n/formatAnswerError';
import { createRendererStyles, useRenderer } from '../RendererContext';
import type { AnswerSession } from '../session/AnswerSession';
import { PageScrollArea } from './PageScrollArea';
import { PageTransition } from './PageTransition';
import { QuestionFooter } from './QuestionFooter';
import { QuestionHeader } from './QuestionHeader';
import { QuestionTitle } from './QuestionTitle';
import { useRepeatTapGuard } from './useRepeatTapGuard';

/** With less height above the keyboard, the header gives its space to the field. */
const MIN_HEIGHT_FOR_HEADER = 320;

interface QuestionPageProps {
  session: AnswerSession;
  settings: KioskSettings;
  onSubmit(): Promise<void>;
}

export function QuestionPage({ session, settings, onSubmit }: QuestionPageProps): ReactNode {
  const renderer = useRenderer();
  const styles = useStyles();
  const state = useSnapshot(session.state, { sync: true });
  const { isInteractive } = useContext(FormHostContext);
  const keyboardHeight = useKeyboardState(({ isVisible, height }) =>
    isInteractive && isVisible ? height : 0,
  );
  const repeatTapGuard = useRepeatTapGuard(state.currentQuestionId);
  const scrollRef = useRef<ScrollAreaHandle>(null);

  const index = state.visibleQuestions.findIndex(({ id }) => id === state.currentQuestionId);
  const question = state.visibleQuestions[index];
  if (question === undefined) {
    return null;
  }
  const total = state.visibleQuestions.length;
  const isKeyboardOpen = keyboardHeight > 0;
  const isErrorInFooter = isKeyboardOpen && renderer.isTablet && renderer.layout.isExpanded;
  const hasSubmitFailed = state.submitStatus === 'failed';
  const forwardAction = index === total - 1 ? 'submit' : 'next';
  const error = state.errors[question.id];
  const saveErrorMessage = hasSubmitFailed ? renderer.translate('saveFailed') : undefined;
  const errorMessage = error ? formatAnswerError(error, question, renderer) : saveErrorMessage;

  const changeInput = (input: AnswerInput | undefined): void => {
    repeatTapGuard.release();
    session.setInput(question.id, input);
  };

  const goNext = (): void => {
    if (!repeatTapGuard.isActive && session.goNext() === 'complete') {
      session.submit(onSubmit).catch((cause: unknown) => logError('Submit failed', cause));
    }
  };

  // The scroll area shrinks when the keyboard opens or an error appears.
  const revealControl = (): void => {
    if ((isKeyboardOpen && isTypedQuestion(question)) || isErrorAtEnd(question, error)) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isInteractive}
      automaticOffset
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-renderer.insets.bottom}
      style={styles.fill}
    >
      <View style={styles.safeArea}>
        {renderer.viewport.height - keyboardHeight >= MIN_HEIGHT_FOR_HEADER && (
          <QuestionHeader
            settings={settings}
            title={state.definition.title}
            position={index + 1}
            total={total}
          />
        )}
        <View style={styles.body}>
          <PageTransition key={question.id} move={state.lastMove} style={styles.question}>
            <PageScrollArea
              ref={scrollRef}
              contentContainerStyle={styles.content}
              onLayout={revealControl}
            >
              <QuestionTitle question={question} isSectionVisible={!isKeyboardOpen} />
              <QuestionInput
                question={question}
                input={state.inputs[question.id]}
                error={error}
                shouldAutoFocus={isInteractive && state.lastMove !== 'none'}
                onChange={changeInput}
                onSubmitEditing={goNext}
              />
            </PageScrollArea>
            {!isErrorInFooter && <ErrorMessage message={errorMessage} style={styles.error} />}
          </PageTransition>
          <QuestionFooter
            action={hasSubmitFailed ? 'retry' : forwardAction}
            canGoBack={session.canGoBack()}
            isBusy={state.submitStatus === 'pending' || state.pendingInputCount > 0}
            isDisabled={repeatTapGuard.isActive}
            onBack={() => session.goBack()}
            onNext={goNext}
          >
            {isErrorInFooter && (
              <View style={styles.fill}>
                <ErrorMessage message={errorMessage} />
              </View>
            )}
          </QuestionFooter>
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

/** Returns true if the control that corrects `error` is the last one on the page. */
function isErrorAtEnd(question: Question, error: AnswerError | undefined): boolean {
  const isOptionMissing = 'options' in question && error?.code === 'required';
  return error !== undefined && !isOptionMissing && question.type !== 'date';
}

const useStyles = createRendererStyles(({ layout, insets, isTablet }) => ({
  fill: { flex: 1 },
  safeArea: {
    flex: 1,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  },
  body: { flex: 1, flexDirection: layout.isShort ? 'row' : 'column' },
  question: { flex: 1, justifyContent: 'center' },
  content: {
    gap: (isTablet ? spacing.xxl : spacing.lg) / (layout.isShort || layout.isSmallPhone ? 2 : 1),
  },
  // The error is outside the scroll area, so it is visible however long the question is.
  error: { paddingHorizontal: layout.gutter, paddingBottom: spacing.sm },
}));
