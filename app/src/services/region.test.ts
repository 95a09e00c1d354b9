import { helplineRegion } from './region';

test.each([
  ['ko-KR', 'ko', 'KR'],
  ['ko-US', 'ko', 'US'],
  ['ko en-US en', 'en', 'KR'],
  ['en en-GB', 'en', 'GB'],
  ['en', 'ko', 'KR'],
  ['fr en-US', 'en', null],
] as const)('a device set to %s, with the app in %s, is in %s', (tags, language, region) => {
  const locales = tags.split(' ').map((tag) => ({
    languageCode: tag.slice(0, 2),
    regionCode: tag.slice(3) || null,
  }));
  expect(helplineRegion(locales, language)).toBe(region);
});
