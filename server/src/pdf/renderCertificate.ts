import { mdiCheckCircle } from '@mdi/js';
import {
  COLORS,
  type Document,
  drawIcon,
  formatCalendarDate,
  renderPdf,
  writeText,
} from './drawing.js';
import { normalizeText } from './fonts.js';
import { drawMedalPanel, MEDAL_STYLES } from './medalPanel.js';

interface Certificate {
  centreName: string;
  studentName: string;
  /** The centre's local date. */
  date: string;
}

interface LevelCertificate extends Certificate {
  pathwayName: string;
  levelName: string;
  skillNames: string[];
}

interface AwardCertificate extends Certificate {
  kind: Exclude<keyof typeof MEDAL_STYLES, 'level'>;
  note: string;
  awardedBy: string;
}

const COLUMN = { x: 336, width: 458 };
const HALF_COLUMN_WIDTH = COLUMN.width / 2;
const DETAILS = { y: 338, height: 140 };
const SKILL_ROW_HEIGHT = 28;
const MAX_SKILL_COUNT = 10;
const AWARD_TITLES = {
  effort: 'Effort',
  teamwork: 'Teamwork',
  perseverance: 'Perseverance',
  fun: 'Fun',
};

function writeHeadings(
  document: Document,
  studentName: string,
  { action, achievement, color }: Record<'action' | 'achievement' | 'color', string>,
) {
  const heading = { ...COLUMN, weight: 'bold' } as const;
  const caption = { ...COLUMN, height: 22, maxFontSize: 15, color: COLORS.textMuted };
  const title = 'Certificate of achievement';
  writeText(document, title, { ...heading, y: 60, height: 28, maxFontSize: 20, color });
  document.roundedRect(COLUMN.x, 98, 44, 4, 2).fill(color);
  writeText(document, 'This is to celebrate that', { ...caption, y: 138 });
  writeText(document, studentName, { ...heading, y: 160, height: 80, maxFontSize: 52 });
  writeText(document, action, { ...caption, y: 246 });
  writeText(document, achievement, { ...heading, y: 268, height: 56, maxFontSize: 38, color });
}

function writeSkills(document: Document, skillNames: string[]) {
  const shownCount = skillNames.length > MAX_SKILL_COUNT ? MAX_SKILL_COUNT - 1 : skillNames.length;
  const labels = skillNames.slice(0, shownCount);
  if (shownCount < skillNames.length) {
    labels.push(`and ${skillNames.length - shownCount} more skills`);
  }
  const columnCount = labels.length > MAX_SKILL_COUNT / 2 ? 2 : 1;
  const columnWidth = COLUMN.width / columnCount;
  labels.forEach((label, index) => {
    const x = COLUMN.x + (index % columnCount) * columnWidth;
    const y = DETAILS.y + Math.floor(index / columnCount) * SKILL_ROW_HEIGHT;
    const iconCenter = { x: x + 8, y: y + SKILL_ROW_HEIGHT / 2 + 1 };
    drawIcon(document, mdiCheckCircle, { ...iconCenter, size: 17, color: COLORS.success });
    const box = { x: x + 24, y, width: columnWidth - 32, height: SKILL_ROW_HEIGHT };
    writeText(document, label, { ...box, maxFontSize: 13 });
  });
}

function writeNote(document: Document, note: string, tint: string) {
  const noteText = normalizeText(note);
  if (noteText === '') {
    return;
  }
  document.roundedRect(COLUMN.x, DETAILS.y, COLUMN.width, DETAILS.height - 8, 16);
  document.fill(tint);
  writeText(document, `“${noteText}”`, {
    x: COLUMN.x + 24,
    y: DETAILS.y + 12,
    width: COLUMN.width - 48,
    height: DETAILS.height - 32,
    maxFontSize: 19,
    align: 'center',
  });
}

function writeFooter(document: Document, valuesByLabel: Record<string, string>) {
  document.rect(COLUMN.x, 494, COLUMN.width, 1).fill(COLORS.border);
  Object.entries(valuesByLabel).forEach(([label, value], index) => {
    const cell = { x: COLUMN.x + index * HALF_COLUMN_WIDTH, width: HALF_COLUMN_WIDTH - 12 };
    const color = COLORS.textMuted;
    writeText(document, label, { ...cell, y: 508, height: 15, maxFontSize: 11, color });
    writeText(document, value, { ...cell, y: 522, height: 28, maxFontSize: 15, weight: 'bold' });
  });
}

export function renderLevelCertificate(certificate: LevelCertificate): Promise<Buffer> {
  const { centreName, studentName, pathwayName, levelName, skillNames, date } = certificate;
  return renderPdf(`${studentName}: ${levelName}`, 'landscape', (document) => {
    const { color } = MEDAL_STYLES.level;
    drawMedalPanel(document, MEDAL_STYLES.level, centreName);
    writeHeadings(document, studentName, {
      action: 'has completed',
      achievement: levelName,
      color,
    });
    writeSkills(document, skillNames);
    writeFooter(document, { Pathway: pathwayName, 'Completed on': formatCalendarDate(date) });
  });
}

export function renderAwardCertificate(certificate: AwardCertificate): Promise<Buffer> {
  const { centreName, studentName, kind, note, awardedBy, date } = certificate;
  return renderPdf(`${studentName}: ${AWARD_TITLES[kind]} award`, 'landscape', (document) => {
    const style = MEDAL_STYLES[kind];
    drawMedalPanel(document, style, centreName);
    writeHeadings(document, studentName, {
      action: 'has earned an award for',
      achievement: AWARD_TITLES[kind],
      color: style.color,
    });
    writeNote(document, note, style.tint);
    writeFooter(document, { 'Awarded by': awardedBy, 'Awarded on': formatCalendarDate(date) });
  });
}
