import type { Invoice, Payment, Refund } from '../models/schemas/billing.js';
import type { Centre } from '../models/schemas/centres.js';
import { getLocalDate } from '../rules/calendar.js';
import { formatAmount, subtractAmount, sumAmounts } from '../rules/money.js';
import {
  COLORS,
  type Document,
  drawHeroPanel,
  formatCalendarDate,
  renderPdf,
  writeText,
} from './drawing.js';

interface Receipt {
  centre: Centre;
  holderName: string;
  invoice: Invoice;
  /** Undefined for an invoice that had nothing to pay. */
  payment: Payment | undefined;
  refunds: Refund[];
}

interface LineItem {
  title: string;
  detail: string;
  amount: string;
}

const COLUMN = { x: 52, width: 491 };
const AMOUNT_COLUMN = { x: 413, width: 130, align: 'right', weight: 'bold' } as const;
const CAPTION = { height: 15, maxFontSize: 10.5, color: COLORS.textMuted };
const ROW_HEIGHT = 60;
const MAX_ROW_Y = 690;
const CONTINUATION_Y = 52;

const formatInstant = (instant: string, { timezone }: Centre) =>
  formatCalendarDate(getLocalDate(new Date(instant), timezone));

const formatMoney = (amount: string, { payment, centre }: Receipt) =>
  formatAmount(amount, payment?.currency ?? centre.currency);

function describePaymentMethod(payment: Payment | undefined): string {
  if (!payment) {
    return 'Nothing to pay';
  }
  if (payment.card) {
    return `${payment.card.brand} ending ${payment.card.lastFour}`;
  }
  return payment.method === 'reception' ? 'At reception' : 'Card';
}

function drawHeader(document: Document, { centre, invoice }: Receipt) {
  drawHeroPanel(document, { x: 24, y: 24, width: 547, height: 156 }, COLORS.hero, 64);
  const title = { x: COLUMN.x, width: 380, weight: 'bold', color: COLORS.surface } as const;
  writeText(document, centre.name, { ...title, y: 46, height: 32, maxFontSize: 15 });
  writeText(document, 'Receipt', { ...title, y: 82, height: 50, maxFontSize: 38 });
  const subtitle = { ...COLUMN, y: 134, height: 18, maxFontSize: 13, color: COLORS.onHeroMuted };
  writeText(document, `Invoice no. ${invoice.number}`, subtitle);

  const pill = { x: 479, y: 49, width: 64, height: 26 };
  document.roundedRect(pill.x, pill.y, pill.width, pill.height, 13).fill(COLORS.successTint);
  const pillText = { maxFontSize: 12, weight: 'bold', align: 'center' } as const;
  writeText(document, 'Paid', { ...pill, ...pillText, y: pill.y - 1, color: COLORS.success });
}

function writeFacts(document: Document, { centre, holderName, invoice, payment }: Receipt) {
  const valuesByLabel = {
    'Account holder': holderName,
    'Paid on': formatInstant(payment?.settledAt ?? invoice.createdAt, centre),
    Payment: describePaymentMethod(payment),
  };
  const cellWidth = COLUMN.width / 3;
  Object.entries(valuesByLabel).forEach(([label, value], index) => {
    const cell = { x: COLUMN.x + index * cellWidth, width: cellWidth - 12 };
    writeText(document, label, { ...cell, ...CAPTION, y: 212 });
    writeText(document, value, { ...cell, y: 226, height: 30, maxFontSize: 13, weight: 'bold' });
  });
}

function listLineItems(receipt: Receipt): LineItem[] {
  const { centre, invoice, refunds } = receipt;
  const issueText = `Issued ${formatInstant(invoice.createdAt, centre)}`;
  return [
    {
      title: invoice.description,
      detail: invoice.studentFirstName
        ? `For ${invoice.studentFirstName} · ${issueText}`
        : issueText,
      amount: formatMoney(invoice.amount, receipt),
    },
    ...refunds.map(({ status, createdAt, amount }) => ({
      title: status === 'succeeded' ? 'Refund' : 'Refund, still to be paid to you',
      detail: `Issued ${formatInstant(createdAt, centre)}`,
      amount: `−${formatMoney(amount, receipt)}`,
    })),
  ];
}

function writeLineItem(document: Document, { title, detail, amount }: LineItem, y: number) {
  const cell = { x: COLUMN.x, width: AMOUNT_COLUMN.x - COLUMN.x };
  const firstLine = { y: y + 6, height: 30, maxFontSize: 13 };
  document.rect(COLUMN.x, y, COLUMN.width, 1).fill(COLORS.border);
  writeText(document, title, { ...cell, ...firstLine, weight: 'bold' });
  writeText(document, detail, { ...cell, ...CAPTION, y: y + 34 });
  writeText(document, amount, { ...AMOUNT_COLUMN, ...firstLine });
}

function writeTotal(document: Document, receipt: Receipt, y: number) {
  const { invoice, refunds } = receipt;
  const total = formatMoney(subtractAmount(invoice.amount, sumAmounts(refunds)), receipt);
  const label = refunds.length > 0 ? 'Total after refunds' : 'Total paid';
  document.roundedRect(COLUMN.x - 14, y + 6, COLUMN.width + 28, 56, 14).fill(COLORS.primaryTint);
  const line = { y: y + 17, height: 32, weight: 'bold', color: COLORS.hero } as const;
  writeText(document, label, { ...COLUMN, ...line, maxFontSize: 14 });
  writeText(document, total, { ...AMOUNT_COLUMN, ...line, maxFontSize: 22 });
}

function writeFooter(document: Document, { name, town, phone, email }: Centre) {
  const line = { ...COLUMN, ...CAPTION, align: 'center' } as const;
  writeText(document, `${name}, ${town}`, { ...line, y: 778, weight: 'bold' });
  writeText(document, `${phone} · ${email}`, { ...line, y: 794 });
}

export function renderReceipt(receipt: Receipt): Promise<Buffer> {
  return renderPdf(`Receipt ${receipt.invoice.number}`, 'portrait', (document) => {
    drawHeader(document, receipt);
    writeFacts(document, receipt);
    let y = 284;
    for (const lineItem of listLineItems(receipt)) {
      if (y + ROW_HEIGHT > MAX_ROW_Y) {
        document.addPage();
        y = CONTINUATION_Y;
      }
      writeLineItem(document, lineItem, y);
      y += ROW_HEIGHT;
    }
    writeTotal(document, receipt, y);
    writeFooter(document, receipt.centre);
  });
}
