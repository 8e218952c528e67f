import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../ui';

interface RatingStarsProps {
  /** Rounded to the nearest half star. */
  rating: number;
  ratingMax: number;
}

/** Decorative: the text beside it states the rating. */
export function RatingStars({ rating, ratingMax }: RatingStarsProps): ReactNode {
  return (
    <View aria-hidden style={styles.stars}>
      {range(ratingMax).map((index) => (
        <Icon key={index} name={getStarIcon(rating - index)} color="chartWarning" />
      ))}
    </View>
  );
}

function getStarIcon(filledFraction: number): IconName {
  if (filledFraction >= 0.75) {
    return 'star';
  }
  return filledFraction >= 0.25 ? 'star-half-full' : 'star-outline';
}

const styles = StyleSheet.create({ stars: { flexDirection: 'row', flexWrap: 'wrap' } });
