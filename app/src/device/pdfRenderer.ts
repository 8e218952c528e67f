import { moveFile } from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { getCountry } from 'react-native-localize';
import type { PdfRenderer } from '../services/system';
import { files } from './files';
import { getPaperSize } from './getPaperSize';

/** Applies on iOS. Android takes its margins from the document's `@page` rule. */
const PAGE_MARGIN_PT = 48;

export const pdfRenderer: PdfRenderer = {
  async renderPdf(html, outputPath) {
    // On iOS, `moveFile` fails if the target exists.
    await files.deletePath(outputPath);
    const { filePath } = await generatePDF({
      html,
      ...getPaperSize(getCountry()),
      padding: PAGE_MARGIN_PT,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
    try {
      await moveFile(filePath, outputPath);
    } finally {
      await files.deletePath(filePath);
    }
  },
};
