import { summarizeResponse, type FormResponse } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, spacing, Text, useLayout } from '../../../ui';
import { formatResponseDuration, formatSubmissionDateTime } from '../formatResponseTime';
import type { LabelledVersion } from '../getResponseVersion';
import { StatusBadge } from '../StatusBadge';

const MAX_LARGE_TITLE_LENGTH = 28;

interface ResponseHeadingProps {
  response: FormResponse;
  version: LabelledVersion;
}

export function ResponseHeading({ response, version }: ResponseHeadingProps): ReactNode {
  const { isCompact } = useLayout();
  const { title } = summarizeResponse(version.definition.questions, response);
  const largeVariant = isCompact ? 'headlineMedium' : 'headlineLarge';
  return (
    <View style={styles.heading}>
      <Text
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'headlineSmall' : largeVariant}
        headingLevel={2}
        numberOfLines={2}
      >
        {title}
      </Text>
      <View style={styles.metadata}>
        <StatusBadge status={response.status} />
        <Badge label={version.label} />
        <Text color="onSurfaceVariant">
          {formatSubmissionDateTime(response)} · took {formatResponseDuration(response)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  metadata: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
});
