import { getDialect, i18n, selectDialect } from '.';
import { en } from './en';
import { enGB } from './en-GB';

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

const AMERICAN_WORDS =
  /\b(freeway|highway|intersection|ramp|zip|gas|mall|parking lot|sidewalk|crosswalk|deductible|(kilo)?meter|center|color|favorite|neighborhood|behavior|gray|cancel(ed|ing)|travel(ed|ing)|toward(?!s)|analyz\w+|\w{3,}iz(e|ed|ing|ation))s?\b/i;
const BRITISH_WORDS =
  /\b(motorway|carriageway|junction|slip road|postcode|petrol|car park|pavement|(kilo)?metre|centre|colour|favourite|neighbourhood|behaviour|grey|licence|cancell(ed|ing)|travell(ed|ing)|towards|whilst|straight away|analys(e|ed|ing)|(minim|organ|recogn|author|optim|summar|custom|anonym)is(e|ed|ing|ation))s?\b/i;

/** Flattens `texts` to a map from each dotted key to its text. */
function flattenTexts(texts, prefix = '') {
  return Object.assign(
    {},
    ...Object.entries(texts).map(([key, value]) =>
      typeof value === 'string'
        ? { [prefix + key]: value }
        : flattenTexts(value, `${prefix}${key}.`),
    ),
  );
}

function listPlaceholders(text) {
  return [...new Set(text.match(/\{\{.*?\}\}/g))].sort();
}

const baseTexts = flattenTexts(en);
const overrides = flattenTexts(enGB);

it.each([
  ['en-US', 'British', baseTexts, BRITISH_WORDS],
  ['en-GB', 'American', { ...baseTexts, ...overrides }, AMERICAN_WORDS],
])(
  'has no %s text with %s wording',
  (_dialect, _otherDialect, texts, foreignWords) => {
    const matches = Object.entries(texts).filter(([, text]) =>
      foreignWords.test(text.replace(/\{\{.*?\}\}/g, '')),
    );

    expect(matches).toEqual([]);
  },
);

it('has the placeholders of the base text in every en-GB override', () => {
  const mismatchedKeys = Object.keys(overrides).filter(
    (key) =>
      listPlaceholders(overrides[key]).join() !==
      listPlaceholders(baseTexts[key]).join(),
  );

  expect(mismatchedKeys).toEqual([]);
});
