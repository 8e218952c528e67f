import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../display/Icon';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/tokens';
import { TextInput } from './TextInput';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  label: string;
  /** Defaults to `label`. */
  placeholder?: string;
  value: string;
  onChangeText(text: string): void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { label, placeholder = label, value, onChangeText, style } = props;
  const styles = useStyles();
  return (
    <View style={[styles.box, style]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  input: { paddingHorizontal: spacing.xs },
}));
