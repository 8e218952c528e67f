import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { DEVELOPMENT_ENVIRONMENT } from '../dev/developmentEnvironment';
import { parseConfig } from './config';

test('.env.example lacks only the secrets and the payment instructions', () => {
  const environment = parseEnv(readFileSync(new URL('../.env.example', import.meta.url), 'utf8'));

  expect(() => parseConfig(environment)).toThrow(
    /^Invalid configuration:\s+AUTH_SECRET: Required\s+ADMIN_TOKEN: Required\s+PAYMENT_INSTRUCTIONS: Required$/,
  );
});

test.each([
  ['DATABASE_URL', 'mysql://127.0.0.1/form_kiosk'],
  ['AUTH_SECRET', 'too-short'],
  ['ADMIN_TOKEN', DEVELOPMENT_ENVIRONMENT.AUTH_SECRET],
  ['SMTP_URL', 'smtp.example.com'],
  ['PORT', 'eighty'],
  ['PLAN_MONTHLY_PRICE', '1,900'],
  ['PLAN_MONTHLY_PRICE', '0'],
  ['PLAN_CURRENCY', 'UDS'],
  ['TRUSTED_PROXIES', 'true'],
  ['MODEL_PARAMETERS', '{reasoning_effort'],
])('parseConfig rejects %s=%s by name', (name, value) => {
  expect(() => parseConfig({ ...DEVELOPMENT_ENVIRONMENT, [name]: value })).toThrow(name);
});

test('parseConfig requires MODEL_NAME with MODEL_BASE_URL', () => {
  const environment = { ...DEVELOPMENT_ENVIRONMENT, MODEL_BASE_URL: 'http://127.0.0.1:11434/v1' };

  expect(() => parseConfig(environment)).toThrow('MODEL_NAME');
});

test('parseConfig splits TRUSTED_PROXIES at commas', () => {
  const config = parseConfig({ ...DEVELOPMENT_ENVIRONMENT, TRUSTED_PROXIES: '10.0.0.0/8, ::1' });

  expect(config.TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
});
