export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

const SCHEMAS = 'http://schemas.openxmlformats.org';
export const SPREADSHEET_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIP_NAMESPACE = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const SHEET_NAME = 'Responses';

export const XLSX_MIME_TYPE = `${CONTENT_TYPE_PREFIX}.sheet`;

export const XLSX_PART_PATHS = {
  workbook: 'xl/workbook.xml',
  worksheet: 'xl/worksheets/sheet1.xml',
  sharedStrings: 'xl/sharedStrings.xml',
  styles: 'xl/styles.xml',
} as const;

/** Indexes into `cellXfs` of `STYLES`. */
export const CELL_STYLES = { header: 1, text: 2, date: 3, date_time: 4 } as const;

// Number format 49 is Text: a phone number stays text even after someone edits its cell.
const STYLES = `${XML_DECLARATION}<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">
<numFmts count="2">
<numFmt numFmtId="164" formatCode="yyyy\\-mm\\-dd"/>
<numFmt numFmtId="165" formatCode="yyyy\\-mm\\-dd\\ hh:mm:ss"/>
</numFmts>
<fonts count="2">
<font><sz val="11"/><name val="Calibri"/></font>
<font><b/><sz val="11"/><color rgb="FF07392E"/><name val="Calibri"/></font>
</fonts>
<fills count="3">
<fill><patternFill patternType="none"/></fill>
<fill><patternFill patternType="gray125"/></fill>
<fill><patternFill patternType="solid"><fgColor rgb="FFDDF1E8"/></patternFill></fill>
</fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="5">
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="0" fontId="1" fillId="2" borderId="0" xfId="0" applyFont="1" applyFill="1" applyAlignment="1" quotePrefix="1"><alignment vertical="center" wrapText="1"/></xf>
<xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="164" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="165" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

const CONTENT_TYPES = `${XML_DECLARATION}<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
<Override PartName="/${XLSX_PART_PATHS.workbook}" ContentType="${CONTENT_TYPE_PREFIX}.sheet.main+xml"/>
<Override PartName="/${XLSX_PART_PATHS.worksheet}" ContentType="${CONTENT_TYPE_PREFIX}.worksheet+xml"/>
<Override PartName="/${XLSX_PART_PATHS.sharedStrings}" ContentType="${CONTENT_TYPE_PREFIX}.sharedStrings+xml"/>
<Override PartName="/${XLSX_PART_PATHS.styles}" ContentType="${CONTENT_TYPE_PREFIX}.styles+xml"/>
</Types>`;

/** The parts that are the same in every export, by their path in the archive. */
export const XLSX_STATIC_PARTS: Record<string, string> = {
  '[Content_Types].xml': CONTENT_TYPES,
  '_rels/.rels': buildRelationships({ officeDocument: XLSX_PART_PATHS.workbook }),
  'xl/_rels/workbook.xml.rels': buildRelationships({
    worksheet: 'worksheets/sheet1.xml',
    sharedStrings: 'sharedStrings.xml',
    styles: 'styles.xml',
  }),
  [XLSX_PART_PATHS.styles]: STYLES,
};

/** `absoluteRange`, such as `$A$1:$H$321`, is the range of the worksheet's filter. */
export function buildWorkbookXml(absoluteRange: string): string {
  return `${XML_DECLARATION}<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
<bookViews><workbookView/></bookViews>
<sheets><sheet name="${SHEET_NAME}" sheetId="1" r:id="rId1"/></sheets>
<definedNames><definedName name="_xlnm._FilterDatabase" localSheetId="0" hidden="1">${SHEET_NAME}!${absoluteRange}</definedName></definedNames>
</workbook>`;
}

function buildRelationships(targetsByType: Record<string, string>): string {
  const elements = Object.entries(targetsByType).map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${target}"/>`,
  );
  return `${XML_DECLARATION}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${elements.join('')}</Relationships>`;
}
