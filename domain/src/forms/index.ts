export * from './conditionOperators';
export * from './copyDefinition';
export * from './evaluateQuestions';
export * from './findConditionProblem';
export * from './form';
export * from './formDefinition';
export * from './listPublishProblems';
