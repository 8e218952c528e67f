import type { FormDefinition, KioskSettings } from '@form-kiosk/domain';
import { asyncNoop, noop } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  hasWelcomePage,
  QuestionPage,
  RendererProvider,
  ThankYouPage,
  useAnswerSession,
  WelcomePage,
} from '../../../formRenderer';
import { KIOSK_THEMES, SegmentedControl, spacing, Text, useLayout } from '../../../ui';
import { DeviceFrame } from './DeviceFrame';

const MIN_TAB_WIDTH = 92;

const PAGE_OPTIONS = [
  { value: 'welcome', label: 'Welcome' },
  { value: 'question', label: 'Question' },
  { value: 'thank_you', label: 'Thank you' },
] as const;

type PreviewPage = (typeof PAGE_OPTIONS)[number]['value'];

interface LivePreviewProps {
  definition: FormDefinition;
  settings: KioskSettings;
}

/** The kiosk's own pages at the size of this window, scaled down. */
export function LivePreview({ definition, settings }: LivePreviewProps): ReactNode {
  const windowSize = useWindowDimensions();
  const { isCompact } = useLayout();
  const session = useAnswerSession(definition, settings);
  const [selectedPage, setSelectedPage] = useState<PreviewPage>('welcome');

  const hasPage: Record<PreviewPage, boolean> = {
    welcome: hasWelcomePage(definition, settings),
    question: definition.questions.length > 0,
    thank_you: true,
  };
  const options = PAGE_OPTIONS.filter(({ value }) => hasPage[value]);
  const page = hasPage[selectedPage] ? selectedPage : (options[0]?.value ?? 'thank_you');

  return (
    <View style={styles.preview}>
      <View style={!isCompact && styles.header}>
        {!isCompact && (
          <Text variant="titleMedium" headingLevel={2}>
            Live preview
          </Text>
        )}
        <SegmentedControl
          role="tab"
          label="Live preview"
          options={options}
          value={page}
          onChange={setSelectedPage}
          style={!isCompact && { minWidth: options.length * MIN_TAB_WIDTH }}
        />
      </View>
      <DeviceFrame viewport={windowSize}>
        <RendererProvider
          theme={KIOSK_THEMES[settings.themeName]}
          textSize={settings.textSize}
          language={definition.language}
          viewport={windowSize}
        >
          {page === 'welcome' && <WelcomePage session={session} settings={settings} />}
          {page === 'question' && (
            <QuestionPage session={session} settings={settings} onSubmit={asyncNoop} />
          )}
          {page === 'thank_you' && (
            <ThankYouPage
              settings={settings}
              remainingSeconds={settings.thankYouSeconds}
              onRestart={noop}
            />
          )}
        </RendererProvider>
      </DeviceFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
