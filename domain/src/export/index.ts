export * from './buildAttachmentName';
export { buildFileName } from './buildFileName';
export * from './buildExportTable';
export * from './csv';
export * from './document/buildResponseHtml';
export * from './xlsx/buildSpreadsheetTable';
export * from './xlsx/workbookParts';
export * from './xlsx/WorksheetEncoder';
export * from './xlsx/xlsxLimits';
