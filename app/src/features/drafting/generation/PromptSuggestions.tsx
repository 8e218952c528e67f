import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, Icon, radii, sizes, spacing, Text, Touchable } from '../../../ui';

const EXAMPLES = [
  {
    label: 'Visitor sign-in',
    sentence:
      'A visitor sign-in for our front desk. Ask for their name, company, host and signature.',
  },
  { label: 'Customer feedback', sentence: 'A short customer feedback survey for our shop.' },
  {
    label: 'Event check-in',
    sentence: 'An event check-in with name, email, ticket type and dietary needs.',
  },
  {
    label: 'Patient intake',
    sentence:
      'A patient intake form with contact details, allergies, medicines and consent to treatment.',
  },
];

const ADDITIONS = [
  { label: 'A friendly tone', sentence: 'Use a friendly tone.' },
  { label: 'A star rating', sentence: 'Include a star rating.' },
  { label: 'Emergency contact', sentence: 'Ask for an emergency contact.' },
  { label: 'Car registration', sentence: 'Ask for their car registration.' },
];

interface PromptSuggestionsProps {
  prompt: string;
  onChange(prompt: string): void;
}

/** Offers example descriptions while the prompt is empty, and then sentences to append. */
export function PromptSuggestions({ prompt, onChange }: PromptSuggestionsProps): ReactNode {
  const styles = useStyles();
  const isEmpty = prompt.trim() === '';
  const suggestions = isEmpty
    ? EXAMPLES
    : ADDITIONS.filter(({ sentence }) => !prompt.includes(sentence));
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <Text variant="titleSmall">
        {isEmpty ? 'Start from an example' : 'Add to your description'}
      </Text>
      <View style={styles.chips}>
        {suggestions.map(({ label, sentence }) => (
          <Touchable
            key={label}
            label={label}
            style={styles.chip}
            onPress={() => onChange(appendSentence(prompt, sentence))}
          >
            {!isEmpty && <Icon name="plus" color="onSurface" />}
            <Text variant="labelMedium" style={styles.chipLabel}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

function appendSentence(prompt: string, sentence: string): string {
  const text = prompt.trimEnd();
  const separator = text === '' || /[.!?]$/.test(text) ? ' ' : '. ';
  return `${text}${separator}${sentence}`.trimStart();
}

const useStyles = createThemedStyles(({ colors, dark }) => ({
  section: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  chip: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: dark ? colors.surfaceVariant : colors.background,
  },
  chipLabel: { flexShrink: 1 },
}));
