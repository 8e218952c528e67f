import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { useResponseCounts } from '../../responseFilters/useResponseCounts';
import {
  AppBar,
  createThemedStyles,
  formatCount,
  Screen,
  spacing,
  StateView,
  Text,
  useLayout,
} from '../../ui';
import { ResponseBrowser } from './ResponseBrowser';
import { ResponsesMenu } from './ResponsesMenu';

/** The responses behind one bar of a chart. */
export function MatchingResponsesScreen({
  navigation,
  route,
}: ScreenProps<'MatchingResponses'>): ReactNode {
  const { query, chartTitle, barLabel } = route.params;
  const styles = useStyles();
  const { isExpanded, isShort } = useLayout();
  const counts = useResponseCounts(query).data;
  const lineCount = isShort ? 1 : 2;
  return (
    <Screen>
      <AppBar
        title={counts === undefined ? 'Responses' : formatCount(counts.totalCount, 'response')}
        onBack={navigation.goBack}
        actions={counts?.totalCount !== 0 && <ResponsesMenu query={query} isFiltered />}
      />
      {isExpanded && <View style={styles.divider} />}
      <ResponseBrowser
        query={query}
        header={
          <View style={styles.header}>
            <Text color="onSurfaceVariant" numberOfLines={lineCount}>
              {chartTitle}
            </Text>
            <Text variant="headlineSmall" headingLevel={2} numberOfLines={lineCount}>
              {barLabel}
            </Text>
          </View>
        }
        emptyView={
          <StateView
            kind="empty"
            title="No responses left"
            message="The responses behind this bar have been deleted."
            action={{ label: 'Back to analytics', onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.outlineVariant },
  header: { gap: 2, paddingTop: spacing.xxs },
}));
