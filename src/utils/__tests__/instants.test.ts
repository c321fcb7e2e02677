import { convertToInstant, convertToLocal } from '../instants';

describe.each([
  ['America/Sao_Paulo', '2027-04-21T02:30:00.000Z', { date: '2027-04-20', time: '23:30' }],
  ['America/Manaus', '2027-01-01T04:00:00.000Z', { date: '2027-01-01', time: '00:00' }],
  ['America/New_York', '2027-03-14T07:30:00.000Z', { date: '2027-03-14', time: '03:30' }],
])('in %s at %s', (timeZone, instant, local) => {
  it('converts the instant to local time', () => {
    expect(convertToLocal(instant, timeZone)).toEqual(local);
  });

  it('converts local time to the instant', () => {
    expect(convertToInstant(local, timeZone)).toBe(instant);
  });
});

it('reads an hour of 24 from Intl as midnight', () => {
  const parts = { year: '2027', month: '04', day: '20', hour: '24', minute: '30' };
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'formatToParts')
    .mockReturnValueOnce(Object.entries(parts).map(([type, value]) => ({ type, value })));

  expect(convertToLocal('2027-04-20T03:30:00Z', 'America/Sao_Paulo').time).toBe('00:30');
});
