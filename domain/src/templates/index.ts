export * from './formTemplates';
export type { FormTemplate } from './defineTemplate';
