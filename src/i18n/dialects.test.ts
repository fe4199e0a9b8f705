import { getDialect, i18n, selectDialect } from '.';

it.each([
  ['en-GB', 'en-GB'],
  ['cy-GB', 'en-GB'],
  ['en-GB-u-hc-h23', 'en-GB'],
  ['es-US', 'en-US'],
  ['en', 'en-US'],
])('selects for locale %s the dialect %s', (locale, expectedDialect) => {
  selectDialect(locale);

  expect(getDialect()).toBe(expectedDialect);
});

it('resolves a key with an en-GB override to the override', () => {
  selectDialect('en-GB');

  expect(i18n.t('plan.search.placeholder')).toContain('postcode');
});

it('resolves a key without an en-GB override to the base text', () => {
  selectDialect('en-GB');

  expect(i18n.t('common.retry')).toBe('Try again');
});
