export * from './codePoints';
export * from './normalizeDigits';
export * from './normalizeSearchText';
export * from './parseEmail';
export * from './parseNumber';
export * from './parsePhone';
export * from './pattern';
