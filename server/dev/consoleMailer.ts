import type { Mailer } from '../src/auth/Mailer';

export const consoleMailer: Mailer = {
  async sendSignInCode(email, code) {
    console.log(`Sign-in code for ${email}: ${code}`);
  },
};
