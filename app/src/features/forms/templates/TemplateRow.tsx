import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useAppNavigation } from '../../../navigation/routes';
import { Button, createThemedStyles, formatCount, Icon, radii, spacing, Text } from '../../../ui';
import { TemplateButton } from './TemplateButton';
import { TEMPLATE_CATALOG } from '../../../templates/templateCatalog';

const FEATURED_TEMPLATE_COUNT = 5;

export function TemplateRow(): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text variant="titleMedium" headingLevel={2}>
          Start from a template
        </Text>
        <Button
          label="All templates"
          variant="text"
          onPress={() => navigation.navigate('Templates')}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {TEMPLATE_CATALOG.slice(0, FEATURED_TEMPLATE_COUNT).map(({ definition, icon }) => (
          <TemplateButton key={definition.title} definition={definition} style={styles.template}>
            <View style={styles.icon}>
              <Icon name={icon} size={24} color="primary" />
            </View>
            <View>
              <Text variant="labelLarge">{definition.title}</Text>
              <Text variant="bodySmall" color="onSurfaceVariant">
                {formatCount(definition.questions.length, 'question')}
              </Text>
            </View>
          </TemplateButton>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.sm,
  },
  row: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.xxl },
  template: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  icon: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
}));
