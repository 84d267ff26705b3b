import type { Change, ImportReport, RowMessage } from '../services/imports/ImportReport.js';
import { groupRows } from '../services/imports/rows.js';

export const MAX_LISTED_COUNT = 100;

interface ReportOptions {
  dryRun?: boolean;
  verbose?: boolean;
}

function formatMessage({ rowNumber, column, message }: RowMessage): string {
  return `Row ${rowNumber}${column ? `, column "${column}"` : ''}: ${message}`;
}

function formatChange({ rowNumber, kind, subject }: Change): string {
  return `Row ${rowNumber}: ${kind}: ${subject}`;
}

function formatSection<Item extends { rowNumber: number }>(
  title: string,
  items: Item[],
  formatItem: (item: Item) => string,
  { verbose }: ReportOptions,
): string[] {
  if (items.length === 0) {
    return [];
  }
  const lines = items
    .toSorted((first, second) => first.rowNumber - second.rowNumber)
    .slice(0, verbose ? undefined : MAX_LISTED_COUNT)
    .map(formatItem);
  if (lines.length < items.length) {
    lines.push(`… and ${items.length - lines.length} more. Pass --verbose to list all`);
  }
  return [`${title} (${items.length}):`, ...lines.map((line) => `  ${line}`), ''];
}

function formatOutcome({ errors, changes }: ImportReport, options: ReportOptions): string[] {
  if (errors.length > 0) {
    return [
      ...formatSection('Errors', errors, formatMessage, options),
      'The import failed. Nothing was changed.',
    ];
  }
  if (changes.length === 0) {
    return ['Nothing to change.'];
  }
  const isListed = options.dryRun ?? options.verbose;
  return [
    ...(isListed ? formatSection('Changes', changes, formatChange, options) : []),
    options.dryRun ? 'Dry run: nothing was changed. Without --dry-run:' : 'Imported.',
    ...groupRows(changes, ({ kind }) => kind).map((group) => `  ${group[0].kind}: ${group.length}`),
  ];
}

export function formatReport(report: ImportReport, options: ReportOptions): string {
  return [
    ...formatSection('Warnings', report.warnings, formatMessage, options),
    ...formatOutcome(report, options),
  ].join('\n');
}
