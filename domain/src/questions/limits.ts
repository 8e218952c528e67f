/** Lengths count code points. */
export const LIMITS = {
  titleLength: 120,
  descriptionLength: 1_000,
  questionCount: 200,
  labelLength: 300,
  helpLength: 1_000,
  sectionTitleLength: 120,
  optionCount: 200,
  optionLabelLength: 300,
  scaleLabelLength: 60,
  bodyLength: 20_000,
  patternLength: 300,
  pastedTextLength: 50_000,
  minRatingScale: 3,
  maxRatingScale: 10,
} as const;
