import type { QuestionType } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, radii, useAppTheme, type ColorRole } from '../ui';
import { QUESTION_TYPE_LABELS, type QuestionTint } from './questionTypeLabels';

const TINT_COLORS: Record<QuestionTint | 'selected', { container: ColorRole; content: ColorRole }> =
  {
    text: { container: 'textInputContainer', content: 'onTextInputContainer' },
    choice: { container: 'primaryContainer', content: 'onPrimaryContainer' },
    scale: { container: 'tertiaryContainer', content: 'onTertiaryContainer' },
    attachment: { container: 'signatureContainer', content: 'onSignatureContainer' },
    neutral: { container: 'secondaryContainer', content: 'onSecondaryContainer' },
    selected: { container: 'primary', content: 'onPrimary' },
  };

interface QuestionTypeIconProps {
  type: QuestionType;
  isSelected?: boolean;
}

export function QuestionTypeIcon({ type, isSelected }: QuestionTypeIconProps): ReactNode {
  const { colors } = useAppTheme();
  const { icon, tint } = QUESTION_TYPE_LABELS[type];
  const { container, content } = TINT_COLORS[isSelected ? 'selected' : tint];
  return (
    <View style={[styles.square, { backgroundColor: colors[container] }]}>
      <Icon name={icon} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.icon,
  },
});
