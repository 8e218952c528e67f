interface PatternPreset {
  name: string;
  /** RE2 syntax. It must match the whole answer. */
  pattern: string;
  example: string;
}

export const PATTERN_PRESETS: PatternPreset[] = [
  { name: 'Digits only', pattern: '[0-9]+', example: '004217' },
  { name: 'Letters only', pattern: "[\\p{L}\\p{M} .'’-]+", example: 'Zoë O’Neil' },
  { name: 'Letters and digits', pattern: '[\\p{L}\\p{M}0-9]+', example: 'AB1234' },
  { name: 'US ZIP code', pattern: '[0-9]{5}(-[0-9]{4})?', example: '02138' },
  {
    name: 'UK postcode',
    pattern: '(?i)[A-Z]{1,2}[0-9][A-Z0-9]? ?[0-9][A-Z]{2}',
    example: 'SW1A 1AA',
  },
  {
    name: 'Canadian postal code',
    pattern: '(?i)[A-Z][0-9][A-Z][ -]?[0-9][A-Z][0-9]',
    example: 'K1A 0B1',
  },
  {
    name: 'Web address',
    pattern: '(?i)(https?://)?([\\p{L}0-9-]+\\.)+\\p{L}{2,}([:/?#]\\S*)?',
    example: 'example.com',
  },
  { name: '24-hour time', pattern: '([01]?[0-9]|2[0-3])[:.][0-5][0-9]', example: '14:30' },
];
