export * from './buildFileName';
export * from './document/buildResponseHtml';
