import { countCodePoints } from '@form-kiosk/domain';
import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { useWindowDimensions, View, type TextInput as NativeTextInput } from 'react-native';
import {
  Badge,
  createThemedStyles,
  Field,
  formatNumber,
  radii,
  spacing,
  Text,
  TextInput,
  typography,
  useFieldStyles,
  useLayout,
} from '../../../ui';

const LINE_COUNT = 5;
const COLLAPSED_LINE_COUNT = 2;

export type DraftInputHandle = ComponentRef<typeof NativeTextInput>;

interface DraftInputProps {
  ref: Ref<DraftInputHandle>;
  /** The heading, and the accessible name of the input. */
  title: string;
  subtitle: string;
  placeholder: string;
  note: string;
  value: string;
  /** Shown in the counter. Longer text is kept, so that a paste is never truncated. */
  maxLength: number;
  error?: string;
  isSentToCloud?: boolean;
  /** Uses the body text size on a wide screen too, for a whole questionnaire. */
  hasLongText?: boolean;
  /** Gives the space to the draft below. It has no effect on a wide screen. */
  isCollapsed?: boolean;
  isReadOnly?: boolean;
  onChange(value: string): void;
}

export function DraftInput(props: DraftInputProps): ReactNode {
  const { title, error } = props;
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { isExpanded, isShort } = useLayout();
  const [isFocused, setIsFocused] = useState(false);
  const isCollapsed = isShort || (props.isCollapsed && !isExpanded && !isFocused);
  const lineHeight = typography.bodyLarge.lineHeight * useWindowDimensions().fontScale;
  const lineCount = isCollapsed ? COLLAPSED_LINE_COUNT : LINE_COUNT;

  return (
    <View style={[styles.section, isExpanded && styles.growing]}>
      {!isCollapsed && <InputHeading {...props} />}
      <Field
        label={title}
        isLabelHidden
        help={isCollapsed ? undefined : props.note}
        error={error}
        style={styles.growing}
      >
        <View
          style={[
            fieldStyles.box,
            styles.box,
            isFocused && fieldStyles.focusedBox,
            error !== undefined && fieldStyles.invalidBox,
          ]}
        >
          <View style={[styles.textArea, { height: lineCount * lineHeight }]}>
            <TextInput
              ref={props.ref}
              label={title}
              multiline
              placeholder={props.placeholder}
              readOnly={props.isReadOnly}
              value={props.value}
              style={[styles.input, isExpanded && !props.hasLongText && styles.largeInput]}
              onChangeText={props.onChange}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
            />
          </View>
          <InputStatus {...props} />
        </View>
      </Field>
    </View>
  );
}

function InputHeading({ title, subtitle }: Pick<DraftInputProps, 'title' | 'subtitle'>): ReactNode {
  const styles = useStyles();
  const { isCompact } = useLayout();
  return (
    <View style={styles.heading}>
      <Text variant={isCompact ? 'headlineMedium' : 'headlineLarge'} headingLevel={2}>
        {title}
      </Text>
      <Text variant="bodyLarge" color="onSurfaceVariant">
        {subtitle}
      </Text>
    </View>
  );
}

function InputStatus(
  props: Pick<DraftInputProps, 'value' | 'maxLength' | 'isSentToCloud'>,
): ReactNode {
  const styles = useStyles();
  const length = countCodePoints(props.value.trim());
  return (
    <View style={styles.status}>
      {props.isSentToCloud ? (
        <Badge label="Cloud AI" icon="cloud-outline" />
      ) : (
        <Badge label="On this device" icon="shield-check" tone="success" />
      )}
      <Text variant="bodySmall" color={length > props.maxLength ? 'error' : 'onSurfaceVariant'}>
        {`${formatNumber(length)} / ${formatNumber(props.maxLength)}`}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  section: { gap: spacing.lg },
  growing: { flexGrow: 1 },
  textArea: { flexGrow: 1, marginTop: spacing.md },
  heading: { gap: spacing.xxs },
  box: { flexGrow: 1, flexDirection: 'column', alignItems: 'stretch', borderRadius: radii.card },

  input: {
    ...typography.bodyLarge,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
  },
  largeInput: { ...typography.prompt, paddingHorizontal: spacing.lg },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.md,
    paddingTop: spacing.xs,
  },
}));
