import { detect } from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { AppError } from '../../models/AppError.js';
import type { ImportReport } from './ImportReport.js';

export const MAX_ROW_COUNT = 50_000;
const MAX_HEADER_ROW_NUMBER = 20;

export interface TableFormat<Field extends string> {
  headers: Record<Field, string>;
  requiredFields: Field[];
}

export interface TableRow<Field extends string> {
  rowNumber: number;
  /** Trimmed. An empty cell is absent. */
  cells: Partial<Record<Field, string>>;
}

export interface Table<Field extends string> {
  /** The fields that have a column. */
  fields: Field[];
  rows: TableRow<Field>[];
}

function normalizeHeader(header: string): string {
  return header
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace('programme', 'program');
}

function matchFields<Field extends string>(record: string[], { headers }: TableFormat<Field>) {
  const fields = Object.keys(headers) as Field[];
  return record.map((cell) =>
    fields.find((field) => normalizeHeader(headers[field]) === normalizeHeader(cell)),
  );
}

function isHeaderRecord<Field extends string>(record: string[], format: TableFormat<Field>) {
  return matchFields(record, format).filter(Boolean).length >= 3;
}

function decodeText(content: Buffer, encoding: string): string {
  if (!iconv.encodingExists(encoding)) {
    throw new AppError(
      'invalid_input',
      'The encoding is not supported. Pass --encoding with a name such as utf-8 or windows-1252',
    );
  }
  return iconv
    .decode(content, encoding)
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replace(/\p{Zs}/gu, ' ');
}

/** Takes the delimiter from the header line, since titles and decimal commas mislead the parser. */
function parseRecords<Field extends string>(text: string, format: TableFormat<Field>) {
  const headerLine = text
    .split('\n', MAX_HEADER_ROW_NUMBER)
    .map((line) => Papa.parse<string[]>(line))
    .find(({ data }) => isHeaderRecord(data[0] ?? [], format));
  if (!headerLine) {
    const headers = format.requiredFields.map((field) => format.headers[field]).join(', ');
    throw new AppError(
      'invalid_input',
      `No header in the first ${MAX_HEADER_ROW_NUMBER} rows. Expected a CSV file with the columns: ${headers}`,
    );
  }
  return Papa.parse<string[]>(text, { delimiter: headerLine.meta.delimiter, newline: '\n' });
}

function checkHeader<Field extends string>(
  record: string[],
  rowNumber: number,
  format: TableFormat<Field>,
  report: ImportReport,
) {
  const fields = matchFields(record, format);
  for (const field of format.requiredFields.filter((field) => !fields.includes(field))) {
    report.errors.push({
      rowNumber,
      column: format.headers[field],
      message: 'The column is missing',
    });
  }
  fields.forEach((field, index) => {
    const column = record[index]?.trim();
    if (field && fields.indexOf(field) !== index) {
      report.errors.push({ rowNumber, column, message: 'The column appears twice' });
    } else if (!field && column) {
      report.warnings.push({ rowNumber, column, message: 'Unknown column, ignored' });
    }
  });
  return fields;
}

/** Returns the non-empty rows below the header, or none when the header or the quoting is invalid. */
export function readTable<Field extends string>(
  content: Buffer,
  encoding: string | undefined,
  format: TableFormat<Field>,
  report: ImportReport,
): Table<Field> {
  report.encoding = encoding ?? detect(content) ?? 'UTF-8';
  const { data: records, errors } = parseRecords(decodeText(content, report.encoding), format);
  const [syntaxError] = errors;
  if (syntaxError) {
    report.errors.push({ rowNumber: (syntaxError.row ?? 0) + 1, message: syntaxError.message });
    return { fields: [], rows: [] };
  }
  const headerIndex = records.findIndex((record) => isHeaderRecord(record, format));
  const header = records[headerIndex] ?? [];
  const fields = checkHeader(header, headerIndex + 1, format, report);
  if (report.errors.length > 0) {
    return { fields: [], rows: [] };
  }

  const dataRecords = records
    .map((record, index) => ({ rowNumber: index + 1, values: record.map((cell) => cell.trim()) }))
    .slice(headerIndex + 1)
    .filter(({ values }) => values.some(Boolean));
  if (dataRecords.length === 0 || dataRecords.length > MAX_ROW_COUNT) {
    throw new AppError(
      'invalid_input',
      `The file has ${dataRecords.length} data rows. An import takes 1 to ${MAX_ROW_COUNT}`,
    );
  }

  const rows = dataRecords.flatMap(({ rowNumber, values }) => {
    if (values.slice(header.length).some(Boolean)) {
      const message = `The row has ${values.length} cells and the header has ${header.length}. Quote any cell that contains the delimiter`;
      report.errors.push({ rowNumber, message });
      return [];
    }
    const entries = fields.flatMap((field, index) =>
      field && values[index] ? [[field, values[index]]] : [],
    );
    return [{ rowNumber, cells: Object.fromEntries(entries) as TableRow<Field>['cells'] }];
  });
  return { fields: fields.filter((field) => field !== undefined), rows };
}
