import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import PDFDocument from 'pdfkit';
import QRCode from 'qrcode';
import type { Centre } from '../models/schemas/centres.js';
import { COLORS, type Document } from './drawing.js';

const getAssetPath = (path: string) =>
  fileURLToPath(new URL(`../../assets/${path}`, import.meta.url));

const BOLD_FONT = getAssetPath('fonts/PlusJakartaSans-Bold.ttf');
const MEDIUM_FONT = getAssetPath('fonts/PlusJakartaSans-Medium.ttf');
// Lengths are in PDF points, on an A4 page of 595 by 842.
const MARGIN = 48;
const CONTENT_WIDTH = 499;
const CENTER_X = MARGIN + CONTENT_WIDTH / 2;
const QR_SIZE = 236;

const STEPS = [
  { title: 'Get the app', body: 'Install Lapwing on your iPhone or Android phone.' },
  { title: 'Scan this code', body: 'Open Lapwing, tap Scan QR and point your phone here.' },
  { title: 'You’re in', body: 'Sign in or register, then book your first class.' },
];

/** Writes one centred line, at `maxFontSize` or as much smaller as `width` requires. */
function writeFittedLine(
  document: Document,
  text: string,
  y: number,
  maxFontSize: number,
  width = CONTENT_WIDTH - 56,
) {
  const scale = Math.min(1, width / document.fontSize(maxFontSize).widthOfString(text));
  document.fontSize(maxFontSize * scale);
  document.text(text, CENTER_X - document.widthOfString(text) / 2, y, {
    lineBreak: false,
    baseline: 'middle',
  });
}

function drawHeader(document: Document, centre: Centre) {
  document.roundedRect(24, 24, CONTENT_WIDTH + 48, 396, 28).fill(COLORS.hero);
  document.font(BOLD_FONT).fillColor(COLORS.onHeroMuted);
  writeFittedLine(document, centre.name, 80, 22);
  document.fillColor(COLORS.surface);
  writeFittedLine(document, 'Your classes,', 138, 48);
  writeFittedLine(document, 'in your pocket', 192, 48);
  document.font(MEDIUM_FONT).fillColor(COLORS.onHeroMuted);
  writeFittedLine(document, 'Book lessons, follow progress and message our team.', 246, 15);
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
  document.font(BOLD_FONT).fillColor(COLORS.primary);
  writeFittedLine(document, code, 595, 15, QR_SIZE);
}

function drawSteps(document: Document) {
  const columnWidth = CONTENT_WIDTH / STEPS.length;
  STEPS.forEach(({ title, body }, index) => {
    const x = MARGIN + index * columnWidth + 8;
    const options = { width: columnWidth - 16, align: 'center' } as const;
    document.circle(x + options.width / 2, 668, 16).fill(COLORS.primaryTint);
    document.font(BOLD_FONT).fontSize(15).fillColor(COLORS.primary);
    document.text(String(index + 1), x, 657.5, options);
    document.fillColor(COLORS.text).text(title, x, 693, options);
    document.font(MEDIUM_FONT).fontSize(11).fillColor(COLORS.textMuted).text(body, x, 716, options);
  });
}

function drawFooter(document: Document, centre: Centre) {
  document.rect(MARGIN, 772, CONTENT_WIDTH, 1).fill(COLORS.primaryTint);
  document.font(MEDIUM_FONT).fillColor(COLORS.textMuted);
  writeFittedLine(
    document,
    `Need a hand? Ask at reception  ·  ${centre.phone}  ·  ${centre.email}`,
    796,
    11,
    CONTENT_WIDTH,
  );
}

/** A one-page A4 PDF whose QR code holds `url`. */
export function renderPoster(centre: Centre, url: string): Promise<Buffer> {
  const document = new PDFDocument({
    size: 'A4',
    margin: 0,
    lang: 'en-GB',
    info: { Title: `${centre.name} on Lapwing` },
  });
  drawHeader(document, centre);
  drawQrCard(document, url, centre.code);
  drawSteps(document);
  drawFooter(document, centre);
  document.end();
  return buffer(document);
}
