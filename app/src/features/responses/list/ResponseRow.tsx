import { summarizeResponse } from '@form-kiosk/domain';
import type { FormResponse, FormVersion, SummaryOptions } from '@form-kiosk/domain';
import { compact } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing, Text, Touchable, useLayout } from '../../../ui';
import { formatSubmissionTime } from '../formatResponseTime';
import { getResponseVersion } from '../getResponseVersion';
import { StatusBadge } from '../StatusBadge';
import { HighlightedText } from './HighlightedText';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface ResponseRowProps {
  response: FormResponse;
  versions: FormVersion[];
  summaryOptions: SummaryOptions;
  isSelected: boolean;
  hasDivider: boolean;
  onOpen(): void;
  /** The screen reader's alternative to the swipe. */
  onDelete(): void;
}

export function ResponseRow(props: ResponseRowProps): ReactNode {
  const { response, versions, summaryOptions, isSelected, hasDivider } = props;
  const { searchTerms } = summaryOptions;
  const styles = useStyles();
  const { gutter } = useLayout();
  const { definition, label: versionLabel } = getResponseVersion(response, versions);
  const { title, subtitle } = useMemo(
    () => summarizeResponse(definition.questions, response, summaryOptions),
    [definition, response, summaryOptions],
  );
  const time = formatSubmissionTime(response);
  const isComplete = response.status === 'complete';
  const statusLabel = isComplete ? 'Complete' : 'Partial';

  return (
    <Touchable
      testID="response-row"
      label={compact([title, subtitle, time, statusLabel, versionLabel]).join(', ')}
      accessibilityHint={isSelected ? 'Shown beside the list' : undefined}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={props.onDelete}
      onPress={props.onOpen}
      style={[styles.row, { marginHorizontal: gutter - spacing.sm }, isSelected && styles.selected]}
    >
      <View style={[styles.lines, hasDivider && styles.divided]}>
        <View style={styles.line}>
          <Text variant="labelLarge" numberOfLines={1} style={styles.leading}>
            <HighlightedText text={title} searchTerms={searchTerms} />
          </Text>
          {!isComplete && <StatusBadge status={response.status} />}
          <Text variant="labelMedium" style={styles.trailing}>
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant="bodySmall"
            color="onSurfaceVariant"
            numberOfLines={1}
            style={styles.leading}
          >
            <HighlightedText text={subtitle} searchTerms={searchTerms} />
          </Text>
          <Text
            variant="bodySmall"
            color="onSurfaceVariant"
            numberOfLines={1}
            style={styles.trailing}
          >
            {isComplete ? `${statusLabel} · ${versionLabel}` : versionLabel}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.sm, borderRadius: radii.control },
  selected: { backgroundColor: colors.primaryContainer },
  lines: {
    minHeight: 64,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: 'transparent',
  },
  divided: { borderBottomColor: colors.outlineVariant },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  leading: { flexShrink: 1 },
  trailing: { flexShrink: 0, maxWidth: '60%', marginLeft: 'auto' },
}));
