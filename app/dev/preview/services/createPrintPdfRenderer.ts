import type { FileSystem } from '../../../src/services/FileSystem';
import type { PdfRenderer } from '../../../src/services/system';

export function createPrintPdfRenderer(files: FileSystem): PdfRenderer {
  return { renderPdf: (html, outputPath) => files.writeFile(outputPath, html, 'utf8') };
}
