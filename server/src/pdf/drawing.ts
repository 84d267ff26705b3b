import { buffer } from 'node:stream/consumers';
import { format, parseISO } from 'date-fns';
import PDFDocument from 'pdfkit';
import { type FontWeight, prepareText } from './fonts.js';

// All lengths in this directory are PDF points.

export type Document = PDFKit.PDFDocument;

/** From the app's light palette. */
export const COLORS = {
  surface: '#FFFFFF',
  background: '#EDF2F6',
  border: '#D3DDE5',
  text: '#10232B',
  textMuted: '#4E636D',
  primary: '#076B6E',
  primaryTint: '#D7EFEE',
  hero: '#08494F',
  onHeroMuted: '#B5E0DF',
  success: '#17693C',
  successTint: '#DDF3E4',
};

const MIN_FONT_SIZE = 7;
const MDI_VIEWBOX_SIZE = 24;

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface TextOptions extends Box {
  maxFontSize: number;
  weight?: FontWeight;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export function renderPdf(
  title: string,
  layout: 'portrait' | 'landscape',
  drawContent: (document: Document) => void,
): Promise<Buffer> {
  const info = { Title: title, Creator: 'Lapwing' };
  const document = new PDFDocument({ size: 'A4', layout, margin: 0, lang: 'en-GB', info });
  drawContent(document);
  document.end();
  return buffer(document);
}

/** Wraps `text` at the largest font size that fits the box, centred vertically in it. */
export function writeText(document: Document, text: string, options: TextOptions): void {
  const { x, y, width, height, maxFontSize, align } = options;
  const { printableText, fontPath } = prepareText(text, options.weight ?? 'medium');
  document.font(fontPath).fillColor(options.color ?? COLORS.text);

  const measureHeight = (size: number) =>
    document.fontSize(size).heightOfString(printableText, { width });
  let fontSize = maxFontSize;
  while (measureHeight(fontSize) > height && fontSize > MIN_FONT_SIZE) {
    fontSize = Math.max(MIN_FONT_SIZE, fontSize * 0.95);
  }
  const topOffset = Math.max(0, (height - measureHeight(fontSize)) / 2);
  document.text(printableText, x, y + topOffset, { width, height, align, ellipsis: true });
}

/** Centres a Material Design icon on (`x`, `y`). */
export function drawIcon(
  document: Document,
  iconPath: string,
  { x, y, size, color }: { x: number; y: number; size: number; color: string },
): void {
  document.save().translate(x - size / 2, y - size / 2);
  document.scale(size / MDI_VIEWBOX_SIZE);
  document.path(iconPath).fill(color).restore();
}

/** The app's hero card: a rounded panel with two waves along its bottom edge. */
export function drawHeroPanel(document: Document, box: Box, color: string, waveHeight: number) {
  const { x, y, width, height } = box;
  document.save().roundedRect(x, y, width, height, 22).clip();
  document.rect(x, y, width, height).fill(color);
  document.translate(x, y + height - waveHeight).scale(width / 100, waveHeight / 100);
  document.fillOpacity(0.08);
  document.path('M0 30C20 -10 35 10 55 30S85 45 100 10V100H0Z').fill(COLORS.surface);
  document.path('M0 55C20 80 35 70 55 50S85 35 100 60V100H0Z').fill(COLORS.surface);
  document.restore();
}

export function formatCalendarDate(calendarDate: string): string {
  return format(parseISO(calendarDate), 'd MMMM yyyy');
}
