import type { FileSystem } from '../../../src/services/FileSystem';
import type { PdfRenderer } from '../../../src/services/system';

/** Shows the document as a sheet of paper below an instruction. Neither affects the print. */
const SCREEN_STYLES = `<style media="screen">
html { background: #E9EEEC; }
body { max-width: 595pt; margin: 24pt auto; padding: 48pt; background: #FFFFFF; }
html::before {
  content: "On a phone or tablet, Form Kiosk shares this page as a PDF. In a browser, print it and choose Save as PDF.";
  display: block; padding: 12pt; background: #FFF1C7; font: 11pt sans-serif; text-align: center;
}
</style>`;

/** Returns the path of the page that stands in for a PDF. Other paths are unchanged. */
export function resolvePrintablePath(path: string): string {
  return path.replace(/\.pdf$/, '.html');
}

/** A web page cannot write a PDF, so the preview writes the document as HTML for printing. */
export function createPrintPdfRenderer(files: FileSystem): PdfRenderer {
  return {
    renderPdf(html, outputPath) {
      const page = html.replace('</head>', `${SCREEN_STYLES}</head>`);
      return files.writeFile(resolvePrintablePath(outputPath), page, 'utf8');
    },
  };
}
