import { getDefaultCopyDates } from '../foodDates';

const TODAY = '2027-01-11';

test.each([
  ['a past day with entries', '2027-01-08', true, '2027-01-08', TODAY],
  ['today with entries', TODAY, true, TODAY, '2027-01-12'],
  ['a future day with entries', '2027-01-13', true, '2027-01-13', '2027-01-14'],
  ['a day without entries', '2027-01-12', false, TODAY, '2027-01-12'],
  ['the last allowed day', '2027-01-25', true, '2027-01-24', '2027-01-25'],
])(
  'chooses the copy dates for %s',
  (_description, openDate, hasEntries, sourceDate, targetDate) => {
    expect(getDefaultCopyDates(openDate, hasEntries, TODAY)).toEqual({ sourceDate, targetDate });
  },
);
