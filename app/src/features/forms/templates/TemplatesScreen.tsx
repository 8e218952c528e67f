import { listFormLanguages } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../../navigation/routes';
import {
  AppBar,
  createThemedStyles,
  formatCount,
  Icon,
  KIOSK_THEMES,
  radii,
  Screen,
  ScreenContent,
  ScreenIntro,
  spacing,
  Text,
} from '../../../ui';
import { CardGrid } from '../CardGrid';
import { TemplateButton } from './TemplateButton';
import { TEMPLATE_CATALOG, type CatalogEntry } from '../../../templates/templateCatalog';

export function TemplatesScreen({ navigation }: ScreenProps<'Templates'>): ReactNode {
  return (
    <Screen background="background">
      <AppBar onBack={navigation.goBack} />
      <ScreenContent>
        <ScreenIntro title="Templates" message="Pick one, then change anything you like." />
        <CardGrid>
          {TEMPLATE_CATALOG.map((entry) => (
            <TemplateCard key={entry.definition.title} {...entry} />
          ))}
        </CardGrid>
      </ScreenContent>
    </Screen>
  );
}

function TemplateCard({ definition, summary, icon, themeName }: CatalogEntry): ReactNode {
  const styles = useStyles();
  const { cover, accent } = KIOSK_THEMES[themeName];
  const languageCount = listFormLanguages(definition).length;
  return (
    <TemplateButton definition={definition} style={styles.card}>
      <View style={[styles.icon, { backgroundColor: cover }]}>
        <Icon name={icon} size={30} style={{ color: accent }} />
      </View>
      <View style={styles.texts}>
        <Text variant="headlineSmall">{definition.title}</Text>
        <Text color="onSurfaceVariant" style={styles.summary}>
          {summary}
        </Text>
        <Text variant="labelMedium" color="primary">
          {formatCount(definition.questions.length, 'question')}
          {languageCount > 1 && ` · ${formatCount(languageCount, 'language')}`}
        </Text>
      </View>
    </TemplateButton>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  icon: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderTopLeftRadius: 30,
  },
  texts: { flex: 1, gap: spacing.xxs },
  summary: { flexGrow: 1 },
}));
