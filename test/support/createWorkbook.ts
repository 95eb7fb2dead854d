import { strToU8, zipSync } from 'fflate';

const RELATIONSHIPS =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function toCellXml(cell, reference) {
  if (cell.error) {
    return `<c r="${reference}" t="e"><f>A1</f><v>${cell.error}</v></c>`;
  }
  return typeof cell === 'number'
    ? `<c r="${reference}"><v>${cell}</v></c>`
    : `<c r="${reference}" t="inlineStr"><is><t>${cell}</t></is></c>`;
}

function toSheetXml(rows) {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((cell, columnIndex) =>
      toCellXml(cell, String.fromCharCode(65 + columnIndex) + (rowIndex + 1)),
    );
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/** Returns the bytes of a minimal .xlsx file. Each of `sheets` is a list of rows. */
export function createWorkbook(...sheets) {
  const joinSheets = toXml =>
    sheets.map((_, index) => toXml(index + 1)).join('');
  const sheetElements = joinSheets(
    id => `<sheet name="Sheet${id}" sheetId="${id}" r:id="rId${id}"/>`,
  );
  const relationshipElements = joinSheets(
    id =>
      `<Relationship Id="rId${id}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
  );
  const parts = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${sheetElements}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships>${relationshipElements}</Relationships>`,
    ],
    ...sheets.map((rows, index) => [
      `xl/worksheets/sheet${index + 1}.xml`,
      toSheetXml(rows),
    ]),
  ];
  return zipSync(
    Object.fromEntries(parts.map(([path, xml]) => [path, strToU8(xml)])),
  );
}
