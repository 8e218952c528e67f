export * from './getTranslationStatus';
