import { BasePage } from './BasePage';

export class KioskSetupPage extends BasePage {
  getRecoveryCode() {
    return this.page.getByText(/^\d{4} \d{4} \d{4}$/);
  }

  async enterNewPin(pin, confirmation = pin) {
    await this.page.getByLabel('PIN, 4 to 8 digits').fill(pin);
    await this.page.getByLabel('Enter it again').fill(confirmation);
  }

  async setPin(pin) {
    await this.tapControl('Exit PIN', 'switch');
    await this.enterNewPin(pin);
    await this.tapControl('Save PIN');
    await this.tapControl('I wrote it down');
  }

  async addLogo(file) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapControl('Add logo');
    await (await fileChooser).setFiles(file);
  }
}
