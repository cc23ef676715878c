import { formatUpdatedTime } from './formatUpdatedTime';

describe('formatUpdatedTime', () => {
  it.each([
    ['2027-01-09T11:59:30', 'now'],
    ['2027-01-09T11:58:00', '2 min'],
    ['2027-01-09T09:00:00', '3 h'],
    ['2027-01-04T09:00:00', 'Mon'],
    ['2027-01-02T09:00:00', '2 Jan'],
    ['2026-12-24T09:00:00', '24 Dec 2026'],
  ])('shows %s as "%s"', (updatedAt, expected) => {
    expect(formatUpdatedTime(updatedAt, new Date('2027-01-09T12:00:00'))).toBe(expected);
  });
});
