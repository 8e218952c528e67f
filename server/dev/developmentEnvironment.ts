/** Defaults for local work and tests. The production entry point has none of them. */
export const DEVELOPMENT_ENVIRONMENT = {
  DATABASE_URL: 'postgres://postgres:postgres@127.0.0.1:5432/form_kiosk',
  AUTH_SECRET: 'development-auth-secret-0123456789',
  ADMIN_TOKEN: 'development-admin-token-0123456789',
  SMTP_URL: 'smtp://127.0.0.1:1025',
  MAIL_FROM: 'Form Kiosk <sign-in@example.com>',
  PLAN_MONTHLY_PRICE: '19',
  PLAN_CURRENCY: 'USD',
  PAYMENT_INSTRUCTIONS:
    'Pay by bank transfer to Example Ltd.\nAccount 00000000, sort code 00-00-00',
  LOG_LEVEL: 'warn',
};
