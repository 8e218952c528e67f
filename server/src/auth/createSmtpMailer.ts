import { createTransport } from 'nodemailer';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@form-kiosk/domain';
import type { Config } from '../config';
import type { Mailer } from './Mailer';

const SMTP_TIMEOUT_MILLISECONDS = 8_000;
const LOOPBACK_HOSTNAMES = ['127.0.0.1', '[::1]', 'localhost'];

export function createSmtpMailer(config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    // A code is a credential, so it never leaves this host unencrypted.
    requireTLS: !LOOPBACK_HOSTNAMES.includes(new URL(config.SMTP_URL).hostname),
    connectionTimeout: SMTP_TIMEOUT_MILLISECONDS,
    greetingTimeout: SMTP_TIMEOUT_MILLISECONDS,
    socketTimeout: SMTP_TIMEOUT_MILLISECONDS,
  });
  return {
    async sendSignInCode(email, code) {
      await transport.sendMail({
        from: config.MAIL_FROM,
        to: { name: '', address: email },
        subject: 'Your Form Kiosk sign-in code',
        text: [
          `Your Form Kiosk sign-in code is ${code}`,
          `Enter it in the app within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. It works once.`,
          "If you didn't ask for this code, you can ignore this email.",
        ].join('\n\n'),
      });
    },
  };
}
