import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { createAmountCell } from '../../src/services/imports/cells.js';
import { createDateCell, timeCell } from '../../src/services/imports/dateCells.js';
import { MAX_ROW_COUNT } from '../../src/services/imports/readTable.js';
import { buildRowMessage, createCentreWithMembers, MEMBERS_SAMPLE } from '../fixtures/imports.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const centre = await createCentreWithMembers(server);
const NOW = new Date(2027, 0, 4);

function replaceDelimiter(delimiter: string): string {
  return Papa.unparse(Papa.parse<string[]>(MEMBERS_SAMPLE.trim()).data, { delimiter });
}

describe('a saved form of the members sample', () => {
  it.each([
    [
      'semicolons, decimal commas and a title',
      `Members, January\r\n\r\n${replaceDelimiter(';').replace('42.50', '42,5')}`,
    ],
    ['a byte-order mark', `\uFEFF${MEMBERS_SAMPLE}`],
    ['Windows-1252', iconv.encode(MEMBERS_SAMPLE, 'windows-1252')],
    ['UTF-16 and tabs', iconv.encode(replaceDelimiter('\t'), 'utf-16le', { addBOM: true })],
    ['other header case and spacing', MEMBERS_SAMPLE.replace('Member number', ' MEMBER_NUMBER ')],
    ['empty rows', MEMBERS_SAMPLE.replaceAll('\n', '\n,,,\n\n')],
    ['no-break spaces', MEMBERS_SAMPLE.replaceAll(' ', '\u00A0')],
  ])('changes nothing with %s', async (_title, content) => {
    expect(await centre.importMembers(content)).toMatchObject({
      changes: [],
      warnings: [],
      errors: [],
    });
  });

  it('counts title and empty rows in row numbers', async () => {
    const { errors } = await centre.importMembers(
      `Members\n\n${MEMBERS_SAMPLE.replace('42.50', 'tbc')}`,
    );

    expect(errors).toEqual([buildRowMessage(6, 'Opening balance', /tbc/)]);
  });

  it('reports a row that an unquoted comma lengthened', async () => {
    const { errors } = await centre.importMembers(MEMBERS_SAMPLE.replace('118.00', '118,00'));

    expect(errors).toEqual([{ rowNumber: 5, message: expect.stringContaining('14 cells') }]);
  });

  it('warns of an unknown column', async () => {
    const { warnings } = await centre.importMembers(
      MEMBERS_SAMPLE.replace('Medical note', 'Shoe size'),
    );

    expect(warnings).toEqual([buildRowMessage(1, 'Shoe size', /Unknown column/)]);
  });

  it('is refused above the row limit', async () => {
    await expect(
      centre.importMembers(MEMBERS_SAMPLE + 'M1\n'.repeat(MAX_ROW_COUNT)),
    ).rejects.toThrow(`1 to ${MAX_ROW_COUNT}`);
  });
});

describe('date cells', () => {
  it.each([
    '2019/3/25',
    '25/03/2019',
    '3/25/2019',
    '25.03.2019',
    '25 March 2019',
    '25-Mar-19',
    'March 25th, 2019',
    '2019-03-25 00:00:00',
  ])('reads %s without an option', (cell) => {
    expect(createDateCell(undefined, NOW).parse(cell)).toBe('2019-03-25');
  });

  it.each(['02/03/2019', '25/03/19'])('names --date-order for %s', (cell) => {
    expect(() => createDateCell(undefined, NOW).parse(cell)).toThrow('--date-order');
  });

  it.each([
    ['dmy', '2019-03-02'],
    ['mdy', '2019-02-03'],
  ] as const)('follows the order %s', (order, expectedDate) => {
    expect(createDateCell(order, NOW).parse('02/03/2019')).toBe(expectedDate);
  });

  it.each(['3/25/2019', '31/02/2019', '43549'])('refuses %s in dmy order', (cell) => {
    expect(createDateCell('dmy', NOW).safeParse(cell).success).toBe(false);
  });
});

describe('time cells', () => {
  it.each(['16:30', '16:30:00', '16.30', '4:30 PM', '4.30pm'])('reads %s', (cell) => {
    expect(timeCell.parse(cell)).toBe('16:30');
  });
});

describe('amount cells', () => {
  it.each(['1234.5', '£1,234.50', '1.234,50', '1 234,50 GBP'])('reads %s', (cell) => {
    expect(createAmountCell('GBP').parse(cell)).toBe('1234.50');
  });

  it.each(['1,234', '1.234', '(12.00)', '1,2,3'])('refuses %s', (cell) => {
    expect(createAmountCell('GBP').safeParse(cell).success).toBe(false);
  });
});
