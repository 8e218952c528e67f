import { getPaperSize } from './getPaperSize';

test.each(['US', 'CA', 'MX'])('getPaperSize returns US Letter for %s', (countryCode) => {
  expect(getPaperSize(countryCode)).toEqual({ width: 612, height: 792 });
});

test.each(['DE', 'GB', 'JP'])('getPaperSize returns A4 for %s', (countryCode) => {
  expect(getPaperSize(countryCode)).toEqual({ width: 595, height: 842 });
});
