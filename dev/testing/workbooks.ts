import { zipSync } from "fflate";

import { mapValues } from "@/utils/collections";

const RELATION = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

type Cell =
  string | number | [value: number, format: string] | { at?: string; type?: string; xml: string };

export const zipOf = (files: Record<string, string | Uint8Array>): Uint8Array =>
  zipSync(mapValues(files, (content) => Buffer.from(content)));

/** Rows by the sheet's name. */
export function workbookOf(
  sheets: Record<string, Cell[][]>,
  { hidden = [] as string[], from1904 = false, merged = [] as string[] } = {},
): Uint8Array {
  const formats = ["General"];
  function cellXml(cell: Cell, at: string): string {
    if (typeof cell === "string") return `<c r="${at}" t="inlineStr"><is><t>${cell}</t></is></c>`;
    if (typeof cell === "object" && "xml" in cell)
      return `<c r="${cell.at ?? at}" t="${cell.type ?? "n"}">${cell.xml}</c>`;
    const [value, format] = typeof cell === "number" ? [cell] : cell;
    return `<c r="${at}" s="${format ? formats.push(format) - 1 : 0}"><v>${value}</v></c>`;
  }
  const each = <Item>(items: Item[], xmlOf: (item: Item, position: number) => string): string =>
    items.map(xmlOf).join("");
  const rowXml = (cells: Cell[], row: number): string =>
    `<row>${each(cells, (cell, column) => cellXml(cell, String.fromCharCode(65 + column) + (row + 1)))}</row>`;
  const names = Object.keys(sheets);
  const ranges = each(merged, (range) => `<mergeCell ref="${range}"/>`);
  const worksheets = names.map((name, id) => [
    `xl/worksheets/${id}.xml`,
    `<worksheet><sheetData>${each(sheets[name] ?? [], rowXml)}</sheetData><mergeCells>${ranges}</mergeCells></worksheet>`,
  ]);
  const listed = each(
    names,
    (name, id) =>
      `<sheet name="${name}" r:id="r${id}" state="${hidden.includes(name) ? "hidden" : "visible"}"/>`,
  );
  const related = each(
    names,
    (_, id) =>
      `<Relationship Id="r${id}" Type="${RELATION}/worksheet" Target="worksheets/${id}.xml"/>`,
  );
  const codes = each(
    formats,
    (code, id) => `<numFmt numFmtId="${164 + id}" formatCode="${code.replaceAll('"', "&quot;")}"/>`,
  );
  const styles = each(formats, (_, id) => `<xf numFmtId="${164 + id}"/>`);
  return zipOf({
    ...Object.fromEntries(worksheets),
    "xl/workbook.xml": `<workbook xmlns:r="${RELATION}"><workbookPr date1904="${from1904}"/><sheets>${listed}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${related}</Relationships>`,
    "xl/styles.xml": `<styleSheet><numFmts>${codes}</numFmts><cellXfs>${styles}</cellXfs></styleSheet>`,
  });
}
