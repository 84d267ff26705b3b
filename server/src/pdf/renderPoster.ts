import QRCode from 'qrcode';
import type { Centre } from '../models/schemas/centres.js';
import { COLORS, type Document, renderPdf, writeText } from './drawing.js';

// An A4 page is 595 by 842.
const MARGIN = 48;
const CONTENT_WIDTH = 499;
const CENTER_X = MARGIN + CONTENT_WIDTH / 2;
const QR_SIZE = 236;
const HEADER_TEXT = { x: MARGIN + 28, width: CONTENT_WIDTH - 56, align: 'center' } as const;

const STEPS = [
  { title: 'Get the app', body: 'Install Lapwing on your iPhone or Android phone.' },
  { title: 'Scan this code', body: 'Open Lapwing, tap Scan QR and point your phone here.' },
  { title: 'You’re in', body: 'Sign in or register, then book your first class.' },
];

function drawHeader(document: Document, centre: Centre) {
  document.roundedRect(24, 24, CONTENT_WIDTH + 48, 396, 28).fill(COLORS.hero);
  const muted = { ...HEADER_TEXT, color: COLORS.onHeroMuted };
  const headline = {
    ...HEADER_TEXT,
    height: 64,
    maxFontSize: 48,
    weight: 'bold',
    color: COLORS.surface,
  } as const;
  writeText(document, centre.name, {
    ...muted,
    y: 52,
    height: 52,
    maxFontSize: 22,
    weight: 'bold',
  });
  writeText(document, 'Your classes,', { ...headline, y: 104 });
  writeText(document, 'in your pocket', { ...headline, y: 158 });
  writeText(document, 'Book lessons, follow progress and message our team.', {
    ...muted,
    y: 234,
    height: 24,
    maxFontSize: 15,
  });
}

/** One vector path, so that it prints sharply at any size and has no seams between modules. */
function drawQrCard(document: Document, url: string, code: string) {
  document
    .roundedRect(CENTER_X - 154, 286, 308, 336, 24)
    .lineWidth(2)
    .fillAndStroke(COLORS.surface, COLORS.primaryTint);
  const { modules } = QRCode.create(url, { errorCorrectionLevel: 'Q' });
  document
    .save()
    .translate(CENTER_X - QR_SIZE / 2, 322)
    .scale(QR_SIZE / modules.size);
  modules.data.forEach((isDark, index) => {
    if (isDark) {
      document.rect(index % modules.size, Math.floor(index / modules.size), 1, 1);
    }
  });
  document.fill(COLORS.text).restore();
  writeText(document, code, {
    x: CENTER_X - QR_SIZE / 2,
    y: 583,
    width: QR_SIZE,
    height: 24,
    maxFontSize: 15,
    weight: 'bold',
    color: COLORS.primary,
    align: 'center',
  });
}

function drawSteps(document: Document) {
  const columnWidth = CONTENT_WIDTH / STEPS.length;
  STEPS.forEach(({ title, body }, index) => {
    const column = {
      x: MARGIN + index * columnWidth + 8,
      width: columnWidth - 16,
      align: 'center',
    } as const;
    const heading = { ...column, height: 22, maxFontSize: 15, weight: 'bold' } as const;
    document.circle(column.x + column.width / 2, 668, 16).fill(COLORS.primaryTint);
    writeText(document, String(index + 1), { ...heading, y: 656, color: COLORS.primary });
    writeText(document, title, { ...heading, y: 692 });
    writeText(document, body, {
      ...column,
      y: 715,
      height: 30,
      maxFontSize: 11,
      color: COLORS.textMuted,
    });
  });
}

function drawFooter(document: Document, centre: Centre) {
  document.rect(MARGIN, 772, CONTENT_WIDTH, 1).fill(COLORS.primaryTint);
  writeText(document, `Need a hand? Ask at reception · ${centre.phone} · ${centre.email}`, {
    x: MARGIN,
    y: 780,
    width: CONTENT_WIDTH,
    height: 32,
    maxFontSize: 11,
    color: COLORS.textMuted,
    align: 'center',
  });
}

/** A one-page A4 PDF whose QR code holds `url`. */
export function renderPoster(centre: Centre, url: string): Promise<Buffer> {
  return renderPdf(`${centre.name} on Lapwing`, 'portrait', (document) => {
    drawHeader(document, centre);
    drawQrCard(document, url, centre.code);
    drawSteps(document);
    drawFooter(document, centre);
  });
}
