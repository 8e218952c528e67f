export * from './buildDraftInstruction';
export * from './buildDraftJsonSchema';
export * from './createFormDefinition';
export * from './draftRequest';
export * from './generatedForm';
export * from './limitQuestions';
export * from './modelOutput/parseModelOutput';
export * from './questionText/parseQuestionText';
