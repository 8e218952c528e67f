export * from './buildDraftInstruction';
export * from './buildDraftJsonSchema';
export * from './draftRequest';
