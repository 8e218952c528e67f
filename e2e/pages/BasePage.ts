/** What every page object shares. Names match exactly unless they are regular expressions. */
export class BasePage {
  constructor(page) {
    this.page = page;
  }

  /** An overlay's control is preferred to one with the same name behind it. */
  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async tapControl(name, role = 'button') {
    await this.getControl(name, role).tap();
  }

  async enterText(label, text) {
    await this.getControl(label, 'textbox').fill(text);
  }

  async selectOption(fieldLabel, optionLabel) {
    await this.tapControl(new RegExp(`^${fieldLabel}: `));
    await this.tapControl(optionLabel, 'menuitem');
  }

  async selectSegment(name) {
    await this.tapControl(name, 'tab');
  }

  async goBack() {
    await this.tapControl('Back');
  }
}
