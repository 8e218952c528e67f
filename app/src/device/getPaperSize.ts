/** In PostScript points. */
interface PaperSize {
  width: number;
  height: number;
}

const A4_SIZE: PaperSize = { width: 595, height: 842 };
const LETTER_SIZE: PaperSize = { width: 612, height: 792 };
const LETTER_COUNTRY_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(countryCode: string): PaperSize {
  return LETTER_COUNTRY_CODES.includes(countryCode) ? LETTER_SIZE : A4_SIZE;
}
