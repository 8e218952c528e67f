import { parse } from 'csv-parse/sync';
import { readDownload } from '../support/readDownload';
import { BasePage } from './BasePage';

export class ExportPage extends BasePage {
  getExportButton() {
    return this.getControl(/^Export [\d,]+ responses?$/);
  }

  /** `format` is `CSV`, `Excel` or `ZIP`. Returns the file's `name`, `path` and `bytes`. */
  async downloadExport(format) {
    await this.tapControl(format, 'radio');
    return readDownload(this.page, () => this.getExportButton().tap());
  }

  /** Returns the header row, then one row of cells per response, newest first. */
  async downloadCsvRows() {
    const { bytes } = await this.downloadExport('CSV');
    return parse(bytes, { bom: true });
  }

  /** Taps "Share PDF" on any screen that has it. The preview downloads the PDF's HTML. */
  async downloadPdfHtml() {
    const { name, bytes } = await readDownload(this.page, () => this.tapControl('Share PDF'));
    return { name, html: bytes.toString() };
  }
}
