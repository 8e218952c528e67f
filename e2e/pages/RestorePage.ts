import { BasePage } from './BasePage';

export class RestorePage extends BasePage {
  async openFromFormsList() {
    await this.tapControl('Settings');
    await this.tapControl(/^Restore from a file/);
  }

  async chooseFile({ name, bytes }) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapControl(/^Choose (a|another) file$/),
    ]);
    await fileChooser.setFiles({ name, mimeType: 'application/zip', buffer: bytes });
  }

  async submitPassphrase(passphrase) {
    await this.enterText('Passphrase', passphrase);
    await this.tapControl('Open file');
  }

  async openFile(file) {
    await this.chooseFile(file);
    if (file.passphrase !== undefined) {
      await this.submitPassphrase(file.passphrase);
    }
  }

  /** Starts and ends on the Forms list. */
  async restoreFiles(files) {
    await this.openFromFormsList();
    for (const file of files) {
      await this.openFile(file);
      await this.tapControl(/^Add \d/);
    }
    await this.tapControl('Go to forms');
  }
}
