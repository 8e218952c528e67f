import { getCenter } from '../support/dragTouch';
import { RespondentPage } from './RespondentPage';

const HOLD_DURATION_MILLISECONDS = 3_000;

export class KioskPage extends RespondentPage {
  getExitCorner() {
    return this.getControl('Staff exit');
  }

  getPinPrompt() {
    return this.getControl('Staff exit', 'dialog');
  }

  getIdleWarning() {
    return this.page.getByRole('alertdialog');
  }

  getFormsHeading() {
    return this.getControl('Forms', 'heading');
  }

  /** Launches a form that has no PIN, from the Forms list or from Kiosk Setup. */
  async launchWithoutPin() {
    await this.tapControl(/^Launch kiosk/);
    await this.tapControl('Launch without PIN');
    await this.getExitCorner().waitFor();
  }

  /** Launches a form that already has a PIN. */
  async launchWithPin() {
    await this.tapControl(/^Launch kiosk/);
    await this.getExitCorner().waitFor();
  }

  /** Holds the hidden corner until the PIN prompt or, without a PIN, the Forms list appears. */
  async holdExitCorner({ hasFakeClock = false } = {}) {
    const session = await this.page.context().newCDPSession(this.page);
    const touchPoints = [await getCenter(this.getExitCorner())];
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
    if (hasFakeClock) {
      await this.page.clock.runFor(HOLD_DURATION_MILLISECONDS);
    }
    await this.getPinPrompt().or(this.getFormsHeading()).waitFor();
    // Unlike a device, a browser turns `touchEnd` into a click on whatever is now under the finger.
    await session.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
    await session.detach();
  }

  async enterPin(digits) {
    await this.enterDigits(digits);
    await this.tapControl('Unlock');
  }

  async enterWrongPinFiveTimes(digits) {
    for (const response of [
      '4 tries left',
      '3 tries left',
      '2 tries left',
      '1 try left',
      'locked',
    ]) {
      await this.enterPin(digits);
      await this.getPinPrompt().getByText(response).waitFor();
    }
  }

  /** Returns to the Forms list. `pin` is absent for a form without one. */
  async exitKiosk(pin) {
    await this.holdExitCorner();
    if (pin !== undefined) {
      await this.enterPin(pin);
    }
    await this.getFormsHeading().waitFor();
  }
}
