import {
  countCodePoints,
  listFormLanguages,
  translateText,
  type KioskSettings,
} from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { spacing, Tiles } from '../../ui';
import { KioskButton } from '../controls/KioskButton';
import { KioskText } from '../controls/KioskText';
import { createRendererStyles, useRenderer } from '../RendererContext';
import type { AnswerSession } from '../session/AnswerSession';
import { BottomTiles } from './BottomTiles';
import { Brand } from './Brand';
import { LanguagePicker } from './LanguagePicker';
import { PageHeading } from './PageHeading';
import { PageScrollArea } from './PageScrollArea';
import { PageTransition } from './PageTransition';
import { buildTileColumns } from './tilePatterns';

/** In the display style, a longer heading would push the start button off the page. */
const MAX_DISPLAY_HEADING_LENGTH = 100;

interface WelcomePageProps {
  session: AnswerSession;
  settings: KioskSettings;
}

export function WelcomePage({ session, settings }: WelcomePageProps): ReactNode {
  const { theme, viewport, language, isTablet, isLandscape, translate } = useRenderer();
  const styles = useStyles();
  const { definition, lastMove } = useSnapshot(session.state);
  const languages = listFormLanguages(definition);
  const message = translateText(
    settings.translations[language],
    'welcomeText',
    settings.welcomeText,
  ).trim();
  const heading = message || definition.title;
  const isHeadingLong = countCodePoints(heading) > MAX_DISPLAY_HEADING_LENGTH;
  // Without a message the title is the heading, and the brand does not repeat it.
  const hasBrand =
    message !== '' || settings.businessName.trim() !== '' || settings.logoPath !== null;
  const tileColumns = buildTileColumns(theme);

  return (
    <PageTransition move={lastMove} style={styles.page}>
      <PageScrollArea style={styles.scrollArea} contentContainerStyle={styles.content}>
        <View>
          {hasBrand && (
            <Brand settings={settings} title={definition.title} isProminent={isTablet} />
          )}
        </View>
        <View style={styles.introduction}>
          <PageHeading variant={isHeadingLong ? 'question' : 'display'} text={heading} />
          {definition.description.trim() !== '' && (
            <KioskText variant="help" color="textMuted">
              {definition.description}
            </KioskText>
          )}
          <KioskButton
            label={translate('start')}
            trailingIcon="arrow-right"
            isProminent={isTablet}
            onPress={() => session.start()}
            style={styles.startButton}
          />
        </View>
        <View>
          {languages.length > 1 && (
            <LanguagePicker languages={languages} onSelect={(code) => session.setLanguage(code)} />
          )}
        </View>
      </PageScrollArea>
      <Pressable
        accessible={false}
        tabIndex={-1}
        testID="welcome-tiles"
        onPress={() => session.start()}
      >
        {isLandscape ? (
          <Tiles rows={tileColumns} tileSize={Math.ceil(viewport.height / tileColumns.length)} />
        ) : (
          <BottomTiles />
        )}
      </Pressable>
    </PageTransition>
  );
}

const useStyles = createRendererStyles(({ insets, layout, isTablet, isLandscape }) => ({
  page: { flex: 1, flexDirection: isLandscape ? 'row' : 'column', overflow: 'hidden' },
  scrollArea: {
    flex: 1,
    marginTop: insets.top,
    marginStart: Math.max(insets.left, insets.right),
    marginBottom: isLandscape ? insets.bottom : 0,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: layout.isShort || layout.isSmallPhone ? spacing.sm : spacing.xl,
    paddingVertical: isTablet ? spacing.xxl : spacing.lg,
    paddingEnd: isTablet ? spacing.section : spacing.xl,
  },
  introduction: { gap: isTablet ? spacing.lg : spacing.sm },
  startButton: {
    minWidth: 240,
    alignSelf: layout.isCompact ? 'stretch' : 'flex-start',
    marginTop: layout.isShort ? 0 : spacing.sm,
  },
}));
