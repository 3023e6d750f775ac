import { strToU8, zipSync } from "fflate";

/** Text, or a number shown as a date or time: days since 1899. */
type Cell = string | { days: number };

const cellXml = (cell: Cell, address: string): string =>
  typeof cell === "string"
    ? `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`
    : `<c r="${address}" s="1"><v>${cell.days}</v></c>`;

const rowsXml = (rows: Cell[][]): string =>
  rows
    .map((cells, row) => {
      const xml = cells.map((cell, column) => cellXml(cell, `${"ABCDEFGH"[column]}${row + 1}`));
      return `<row r="${row + 1}">${xml.join("")}</row>`;
    })
    .join("");

/** A minimal .xlsx. A sheet is its rows, or the XML of its rows. */
export function workbookOf(sheets: Record<string, Cell[][] | string>): Uint8Array {
  const entries = Object.entries(sheets);
  const each = (xml: (name: string, id: number) => string) =>
    entries.map(([name], at) => xml(name, at + 1)).join("");
  const type = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
  const parts = {
    "xl/workbook.xml": `<workbook xmlns:r="${type}"><sheets>${each((name, id) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`)}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${each((_, id) => `<Relationship Id="rId${id}" Type="${type}/worksheet" Target="worksheets/sheet${id}.xml"/>`)}<Relationship Id="styles" Type="${type}/styles" Target="styles.xml"/></Relationships>`,
    "xl/styles.xml": `<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(
      entries.map(([, rows], at) => [
        `xl/worksheets/sheet${at + 1}.xml`,
        `<worksheet><sheetData>${typeof rows === "string" ? rows : rowsXml(rows)}</sheetData></worksheet>`,
      ]),
    ),
  };
  const files = Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]);
  return zipSync(Object.fromEntries(files), { level: 1 });
}
