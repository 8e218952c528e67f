import { BasePage } from './BasePage';

/** The Paywall and the sign-in screens. */
export class SubscriptionPage extends BasePage {
  getPaywallHeading() {
    return this.getControl('What you get with Pro', 'heading');
  }

  async requestCode(email) {
    await this.enterText('Email', email);
    await this.tapControl('Send code');
    await this.getControl('Check your email', 'heading').waitFor();
  }

  async enterCode(code) {
    await this.enterText('Sign-in code', code);
  }
}
