import { expect, it } from 'vitest';
import { parseProductionConfig } from './config.js';

const VALID_SETTINGS = {
  PUBLIC_URL: 'https://lapwing.test',
  DATABASE_URL: 'postgres://localhost/lapwing',
  ACCESS_TOKEN_SECRET: 'test-only-secret-0123456789abcdefghij',
  SMTP_URL: 'smtp://mail.test',
  MAIL_FROM: 'hello@lapwing.test',
};

it.each(Object.keys(VALID_SETTINGS))('names %s when every setting is missing', (name) => {
  expect(() => parseProductionConfig({})).toThrow(`${name}: Is required`);
});

it.each([
  ['ACCESS_TOKEN_SECRET', 'short-secret'],
  ['ACCESS_TOKEN_SECRET', 'changeme'.repeat(8)],
  ['METRICS_TOKEN', 'short-token'],
  ['PUBLIC_URL', 'http://lapwing.test'],
  ['PUBLIC_URL', 'lapwing.test'],
  ['IOS_APP_ID', 'app.lapwing.members'],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
])('refuses %s=%s by name', (name, value) => {
  expect(() => parseProductionConfig({ ...VALID_SETTINGS, [name]: value })).toThrow(`${name}: `);
});

it('requires the key of a payment gateway', () => {
  const settings = { ...VALID_SETTINGS, PAYMENT_GATEWAY_URL: 'https://gateway.test' };

  expect(() => parseProductionConfig(settings)).toThrow('PAYMENT_GATEWAY_KEY: Is required');
});

it('treats an empty setting as unset', () => {
  expect(parseProductionConfig({ ...VALID_SETTINGS, PORT: '' }).PORT).toBe(4000);
});
