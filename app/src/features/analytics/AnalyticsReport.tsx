import { getTotalCount, type ResponseFilter } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import type { Analytics } from '../../database/analytics';
import { FilterSelects } from '../../responseFilters/FilterSelects';
import { NoMatchesView } from '../../responseFilters/NoMatchesView';
import { createThemedStyles, useLayout } from '../../ui';
import { arrangeCharts, type Chart } from './arrangeCharts';
import { AnswerCountChart } from './charts/AnswerCountChart';
import { DropOffChart } from './charts/DropOffChart';
import { QuestionChart } from './charts/QuestionChart';
import { TimelineChart } from './charts/TimelineChart';
import { TotalsBand } from './TotalsBand';

const SIDE_COLUMN_WIDTH = 420;

interface AnalyticsReportProps {
  analytics: Analytics;
  onChangeFilter(filter: ResponseFilter): void;
}

export function AnalyticsReport({ analytics, onChangeFilter }: AnalyticsReportProps): ReactNode {
  const { filter, totals, questions } = analytics;
  const styles = useStyles();
  const { breakpoint, isExpanded } = useLayout();
  const secondCellStyle = [styles.dividedCell, isExpanded ? styles.sideCell : styles.cell];
  return (
    <FlatList
      data={getTotalCount(totals) === 0 ? [] : arrangeCharts(questions, breakpoint)}
      keyExtractor={(row) => row.map((chart) => chart.key).join()}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <TotalsBand totals={totals}>
          <FilterSelects filter={filter} onChange={onChangeFilter} />
        </TotalsBand>
      }
      ListEmptyComponent={
        <NoMatchesView
          message="Try another version or other dates."
          onClearFilters={() => onChangeFilter({ formId: filter.formId })}
        />
      }
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map((chart, index) => (
            <View key={chart.key} style={index === 0 ? styles.cell : secondCellStyle}>
              <ChartContent chart={chart} analytics={analytics} />
            </View>
          ))}
        </View>
      )}
    />
  );
}

function ChartContent({ chart, analytics }: { chart: Chart; analytics: Analytics }): ReactNode {
  switch (chart.kind) {
    case 'timeline':
      return <TimelineChart analytics={analytics} />;
    case 'dropOff':
      return <DropOffChart analytics={analytics} />;
    case 'question':
      return <QuestionChart analytics={analytics} statistics={chart.statistics} />;
    case 'answerCounts':
      return <AnswerCountChart analytics={analytics} questions={chart.questions} />;
  }
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
  cell: { flex: 1 },
  sideCell: { width: SIDE_COLUMN_WIDTH },
  dividedCell: { borderLeftWidth: 1, borderLeftColor: colors.outlineVariant },
}));
