import { BasePage } from './BasePage';

/** The server's checkout page. */
export class CheckoutPage extends BasePage {
  /** Returns the payment reference. */
  async confirmSubscription() {
    await this.tapControl('Confirm subscription');
    return this.getText(/^FK-/).innerText();
  }
}
