import { formatShortDate } from '../dateFormatting';

it.each([
  ['2026-12-31', 'Dec 31'],
  ['2027-07-07', 'Jul 7'],
  ['2027-07-08', 'Jul 8, 2027'],
  ['2026-07-08', 'Jul 8, 2026'],
])('formats %s on 2027-01-08 as the short date "%s"', (date, expectedText) => {
  expect(formatShortDate(date, '2027-01-08')).toBe(expectedText);
});
