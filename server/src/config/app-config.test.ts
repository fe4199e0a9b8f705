import { describe, expect, it } from 'vitest';
import { parseConfig } from './app-config';
import { assertStrongSecret } from './assert-strong-secret';

describe('parseConfig', () => {
  it('uses the default of an empty variable', () => {
    expect(parseConfig({ PORT: '' }).PORT).toBe(3000);
  });

  it('converts a numeric variable', () => {
    expect(parseConfig({ PORT: '8080' }).PORT).toBe(8080);
  });

  it.each([
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['LOG_LEVEL', 'loud'],
    ['SMTP_URL', 'mail.example.com'],
    ['SMTP_URL', 'smtp://user:12/ab@mail.example.com'],
    ['SMTP_URL', 'smtp://mail.example.com:port'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
  ])('throws an error that names %s for the value %s', (name, value) => {
    expect(() => parseConfig({ [name]: value })).toThrow(name);
  });
});

describe('assertStrongSecret', () => {
  it.each([
    '',
    'secret',
    'a'.repeat(64),
    'please-change-me-before-going-to-production',
  ])('rejects "%s"', (secret) => {
    expect(() => assertStrongSecret('JWT_SECRET', secret)).toThrow(
      'JWT_SECRET',
    );
  });

  it('accepts 32 hexadecimal digits', () => {
    expect(() =>
      assertStrongSecret('JWT_SECRET', '9f86d081884c7d659a2feaa0c55ad015'),
    ).not.toThrow();
  });
});
