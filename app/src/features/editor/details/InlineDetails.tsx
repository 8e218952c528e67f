import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  FieldError,
  getHeadingFontFamily,
  spacing,
  TextInput,
  typography,
  useLayout,
} from '../../../ui';
import { useIsPhoneLayout } from '../useIsPhoneLayout';
import { useFormDetails } from './useFormDetails';

/** The form's title and description, edited where they are displayed. */
export function InlineDetails(): ReactNode {
  const styles = useStyles();
  const { gutter } = useLayout();
  const isPhoneLayout = useIsPhoneLayout();
  const details = useFormDetails();
  const { error: titleError, ...title } = details.title;
  const { error: descriptionError, ...description } = details.description;
  const titleStyle = [
    isPhoneLayout ? typography.headlineMedium : typography.headlineLarge,
    { fontFamily: getHeadingFontFamily(title.value) },
  ];

  return (
    <View
      style={{ paddingHorizontal: gutter, paddingTop: isPhoneLayout ? spacing.xxs : spacing.lg }}
    >
      <View style={styles.row}>
        <TextInput {...title} scrollEnabled={false} style={[styles.title, titleStyle]} />
      </View>
      {titleError !== undefined && <FieldError message={titleError} />}
      <View style={styles.row}>
        <TextInput {...description} scrollEnabled={false} style={styles.description} />
      </View>
      {descriptionError !== undefined && <FieldError message={descriptionError} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  title: { paddingHorizontal: 0, paddingTop: spacing.xs, paddingBottom: 0 },
  description: {
    ...typography.bodyLarge,
    paddingHorizontal: 0,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.sm,
    color: colors.onSurfaceVariant,
  },
}));
