export * from './buildDropOffSteps';
export * from './buildTimeline';
export * from './counts';
export * from './listQuestionStatistics';
export * from './scores';
