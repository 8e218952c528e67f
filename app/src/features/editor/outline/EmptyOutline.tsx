import { copyDefinition, type FormDefinition } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QuestionTypeIcon } from '../../../questions/QuestionTypeIcon';
import { useServices } from '../../../services/useServices';
import { TEMPLATE_CATALOG, type CatalogEntry } from '../../../templates/templateCatalog';
import {
  createThemedStyles,
  formatCount,
  Icon,
  KIOSK_THEMES,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  useLayout,
} from '../../../ui';
import { useEditorStore } from '../state/EditorStoreContext';
import { useQuestionActions } from './useQuestionActions';

const SAMPLE_TYPES = ['short_text', 'single_choice', 'rating', 'signature'] as const;
const TEMPLATE_WIDTHS = { compact: '100%', medium: '33.3%', expanded: '25%' } as const;

/** The two ways to start a form: a first question, or a template. */
export function EmptyOutline(): ReactNode {
  const styles = useStyles();
  const { gutter } = useLayout();
  const { openQuestionTypes } = useQuestionActions();
  return (
    <View style={[styles.container, { paddingHorizontal: gutter }]}>
      <Touchable
        label="Add your first question"
        style={styles.firstQuestion}
        onPress={() => openQuestionTypes()}
      >
        <View style={styles.sampleTypes}>
          {SAMPLE_TYPES.map((type) => (
            <QuestionTypeIcon key={type} type={type} />
          ))}
        </View>
        <Text variant="headlineSmall" style={styles.centered}>
          Add your first question
        </Text>
        <Text color="onSurfaceVariant" style={styles.centered}>
          Text, choices, ratings, signatures and more.
        </Text>
      </Touchable>
      <Text variant="titleMedium" headingLevel={2}>
        Or start from a template
      </Text>
      <View style={styles.templates}>
        {TEMPLATE_CATALOG.map((entry) => (
          <TemplateOption key={entry.definition.title} {...entry} />
        ))}
      </View>
    </View>
  );
}

function TemplateOption({ definition: template, icon, themeName }: CatalogEntry): ReactNode {
  const styles = useStyles();
  const { breakpoint } = useLayout();
  const { generateId } = useServices();
  const { editDefinition } = useEditorStore();
  const { cover, accent } = KIOSK_THEMES[themeName];

  /** A title or description that the admin has typed takes precedence over the template's. */
  function applyTemplate({ title, description }: FormDefinition): FormDefinition {
    return {
      ...copyDefinition(template, generateId),
      title: title.trim() || template.title,
      description: description.trim() || template.description,
    };
  }

  return (
    <Touchable
      label={`Use template: ${template.title}`}
      style={[styles.template, { width: TEMPLATE_WIDTHS[breakpoint] }]}
      onPress={() => editDefinition(applyTemplate)}
    >
      <View style={[styles.templateIcon, { backgroundColor: cover }]}>
        <Icon name={icon} size={24} style={{ color: accent }} />
      </View>
      <View style={styles.templateTexts}>
        <Text variant="labelLarge">{template.title}</Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {formatCount(template.questions.length, 'question')}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.xs },
  firstQuestion: {
    alignItems: 'center',
    gap: spacing.xxs,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxl,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  sampleTypes: { flexDirection: 'row', gap: spacing.xs, marginBottom: spacing.xs },
  centered: { textAlign: 'center' },
  templates: { flexDirection: 'row', flexWrap: 'wrap' },
  template: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingRight: spacing.sm,
  },
  templateIcon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.icon,
    borderTopLeftRadius: sizes.touchTarget / 2,
  },
  templateTexts: { flex: 1 },
}));
