import type { FormResponse, FormVersion } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, createThemedStyles, ScrollArea, spacing } from '../../../ui';
import { getResponseVersion } from '../getResponseVersion';
import { AnswerList } from './AnswerList';
import { ResponseActions } from './ResponseActions';
import { ResponseHeading } from './ResponseHeading';
import { ResponseOrigin } from './ResponseOrigin';

interface ResponseDetailPaneProps {
  response: FormResponse;
  versions: FormVersion[];
  stepper: ReactNode;
  onDelete(): void;
}

/** The card beside the list. Its answers scroll between a fixed header and footer. */
export function ResponseDetailPane(props: ResponseDetailPaneProps): ReactNode {
  const { response, versions, stepper, onDelete } = props;
  const styles = useStyles();
  const version = getResponseVersion(response, versions);
  return (
    <Card testID="response-detail" style={styles.card}>
      <View style={styles.header}>
        <View style={styles.fill}>
          <ResponseHeading response={response} version={version} />
        </View>
        {stepper}
      </View>
      <ScrollArea key={response.id} contentContainerStyle={styles.answers}>
        <AnswerList response={response} definition={version.definition} />
      </ScrollArea>
      <View style={styles.footer}>
        <View style={styles.origin}>
          <ResponseOrigin response={response} versionLabel={version.label} />
        </View>
        <View>
          <ResponseActions responseId={response.id} onDelete={onDelete} />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexShrink: 1 },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    gap: spacing.xs,
    marginHorizontal: spacing.xxl,
    paddingVertical: spacing.xl,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
  answers: { paddingHorizontal: spacing.xxl },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  origin: { flexGrow: 1, flexBasis: 180 },
}));
