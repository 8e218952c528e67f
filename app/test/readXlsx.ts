import { XMLParser } from 'fast-xml-parser';
import { strFromU8, unzipSync } from 'fflate';

const LIST_ELEMENTS = ['row', 'c', 'si'];

/** Returns the parsed worksheet, and each row as its string and number values by column letter. */
export function readXlsx(bytes) {
  const parts = unzipSync(bytes);
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
    htmlEntities: true,
    isArray: (name) => LIST_ELEMENTS.includes(name),
  });
  const { worksheet } = parser.parse(strFromU8(parts['xl/worksheets/sheet1.xml']), true);
  const { sst } = parser.parse(strFromU8(parts['xl/sharedStrings.xml']), true);
  const readValue = (cell) => (cell.t === 's' ? sst.si[cell.v].t['#text'] : Number(cell.v));
  const rows = worksheet.sheetData.row.map((row) =>
    Object.fromEntries(row.c.map((cell) => [cell.r.replace(/\d+/, ''), readValue(cell)])),
  );
  return { worksheet, rows };
}
