export * from './formTexts';
export * from './languages';
export * from './translations';
