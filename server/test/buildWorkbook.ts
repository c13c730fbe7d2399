import { strToU8, zipSync } from 'fflate';

const SERIAL_OF_UNIX_EPOCH = 25_569;
const MS_PER_DAY = 86_400_000;
const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function buildCellXml(value, address) {
  if (value instanceof Date) {
    const serial = value.getTime() / MS_PER_DAY + SERIAL_OF_UNIX_EPOCH;
    return `<c r="${address}" s="1"><v>${serial}</v></c>`;
  }
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  const text = value.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

function buildRowXml(row, rowIndex) {
  const cells = row.map((value, columnIndex) =>
    buildCellXml(value, `${'ABCDEFGHIJKLMNOPQRSTUVWXYZ'[columnIndex]}${rowIndex + 1}`),
  );
  return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
}

/** Returns the bytes of an XLSX file. A cell is a string, a number or a `Date`. */
export function buildWorkbook(rowsBySheetName) {
  const parts = {};
  let sheetsXml = '';
  let relationshipsXml = `<Relationship Id="styles" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/>`;
  for (const [index, [name, rows]] of Object.entries(rowsBySheetName).entries()) {
    const target = `worksheets/sheet${index + 1}.xml`;
    sheetsXml += `<sheet name="${name}" sheetId="${index + 1}" r:id="sheet${index}"/>`;
    relationshipsXml += `<Relationship Id="sheet${index}" Type="${RELATIONSHIPS}/worksheet" Target="${target}"/>`;
    parts[`xl/${target}`] =
      `<worksheet><sheetData>${rows.map(buildRowXml).join('')}</sheetData></worksheet>`;
  }
  parts['xl/workbook.xml'] =
    `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${sheetsXml}</sheets></workbook>`;
  parts['xl/_rels/workbook.xml.rels'] = `<Relationships>${relationshipsXml}</Relationships>`;
  parts['xl/styles.xml'] =
    '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>';
  const files = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(files), { mtime: '2027-01-01' }));
}
