import { readDownload } from '../support/readDownload';
import { FormsPage } from './FormsPage';

/** Unless noted, each method starts and ends on the Forms list. */
export class BackupPage extends FormsPage {
  async nameDevice(name) {
    await this.tapControl('Settings');
    await this.tapControl(/^Device name/);
    await this.enterText('Device name', name);
    await this.tapControl('Save');
    await this.goBack();
  }

  async downloadSharedForm(title) {
    await this.selectFormAction(title, 'Share form');
    const file = await readDownload(this.page, () => this.tapControl('Share form'));
    await this.tapControl('Close');
    return file;
  }

  /** Starts and ends on the Backup screen. Returns the file with its suggested `passphrase`. */
  async createBackup() {
    const passphrase = await this.getText(/^(\w{4}-){4}\w{4}$/).textContent();
    await this.tapControl('Create backup');
    const file = await readDownload(this.page, () => this.tapControl('I’ve saved it'));
    return { ...file, passphrase };
  }

  async downloadBackup(title) {
    await this.selectFormAction(title, 'Back up');
    const file = await this.createBackup();
    await this.tapControl('Close');
    return file;
  }
}
