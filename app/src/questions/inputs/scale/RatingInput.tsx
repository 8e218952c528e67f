import { listScaleValues, type QuestionByType } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Grid } from '../../../formRenderer/controls/Grid';
import { KioskText } from '../../../formRenderer/controls/KioskText';
import { KioskTouchable } from '../../../formRenderer/controls/KioskTouchable';
import { useRenderer } from '../../../formRenderer/RendererContext';
import { spacing } from '../../../ui';
import { ClearAnswerButton } from '../ClearAnswerButton';
import type { InputProps } from '../InputProps';
import { ScaleLabels } from './ScaleLabels';

const STAR_PATH =
  'M50 12L62 37.5L90 41.5L69.5 61L74.5 88.5L50 75.5L25.5 88.5L30.5 61L10 41.5L38 37.5Z';
const WRAPPED_COLUMN_COUNT = 5;
/** The largest size of a star, as a multiple of the height of an option. */
const MAX_STAR_SIZE_RATIO = 1.3;

export function RatingInput(props: InputProps<QuestionByType['rating']>): ReactNode {
  const { question, input, onChange } = props;
  const { theme, metrics, layout, isStaffMode, translate } = useRenderer();
  const total = question.ratingMax;
  const rating = input?.kind === 'scale' ? input.value : 0;
  const columnCount = layout.isExpanded ? total : Math.min(total, WRAPPED_COLUMN_COUNT);
  return (
    <View style={{ maxWidth: columnCount * metrics.optionHeight * MAX_STAR_SIZE_RATIO }}>
      <View role="radiogroup" aria-label={question.label} style={styles.stars}>
        <Grid columnCount={columnCount} gap={0}>
          {listScaleValues(question).map((value) => (
            <KioskTouchable
              key={value}
              role="radio"
              label={translate('position', { position: value, total })}
              aria-checked={value === rating}
              hasHaptic
              onPress={() => onChange({ kind: 'scale', value })}
              style={styles.star}
            >
              <Svg width="100%" height="100%" viewBox="0 0 100 100">
                <Path
                  d={STAR_PATH}
                  fill={value <= rating ? theme.accent : theme.surface}
                  stroke={value <= rating ? theme.accent : theme.border}
                  strokeWidth={3.5}
                  strokeLinejoin="round"
                />
              </Svg>
            </KioskTouchable>
          ))}
        </Grid>
      </View>
      <ScaleLabels question={question} columnCount={columnCount}>
        {(rating > 0 || !isStaffMode) && (
          <KioskText
            aria-hidden
            variant="input"
            face="semiBold"
            style={rating === 0 && styles.hidden}
          >
            {translate('position', { position: rating, total })}
          </KioskText>
        )}
      </ScaleLabels>
      <ClearAnswerButton {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the points of the outer stars with the text, and fits five targets in 320 pt.
  stars: { marginHorizontal: -spacing.xxs },
  star: { aspectRatio: 1 },
  hidden: { opacity: 0 },
});
