import { mdiAccountGroup, mdiArmFlex, mdiImageFilterHdr, mdiPartyPopper, mdiTrophy } from '@mdi/js';
import { COLORS, type Document, drawHeroPanel, drawIcon, writeText } from './drawing.js';

/** The icon and colours that the app gives each kind of award. */
export const MEDAL_STYLES = {
  level: { icon: mdiTrophy, color: COLORS.primary, tint: '#FFC861', panel: COLORS.hero },
  effort: { icon: mdiArmFlex, color: '#8A5200', tint: '#FFEBC2', panel: '#6B3F00' },
  teamwork: { icon: mdiAccountGroup, color: '#1B5CB8', tint: '#DFEBFD', panel: '#153F7D' },
  perseverance: { icon: mdiImageFilterHdr, color: '#6439B8', tint: '#EBE3FC', panel: '#43267F' },
  fun: { icon: mdiPartyPopper, color: '#B02463', tint: '#FDE1ED', panel: '#7C1845' },
};

type MedalStyle = (typeof MEDAL_STYLES)[keyof typeof MEDAL_STYLES];

const PANEL = { x: 24, y: 24, width: 264, height: 547 };
const MEDAL_CENTER = { x: PANEL.x + PANEL.width / 2, y: 236 };
const SCALLOP_COUNT = 16;
const CONFETTI_COLORS = ['#FFC861', '#54D1C8', '#FF9CC4', '#8DBAFF', '#C0A5FF'];
/** The x, y and rotation of each piece. */
const CONFETTI = [
  [62, 74, 30],
  [132, 56, -50],
  [196, 92, 70],
  [250, 62, -20],
  [98, 118, -70],
  [254, 146, 40],
  [50, 164, 80],
  [266, 318, -40],
  [52, 330, 20],
  [244, 402, 60],
  [64, 414, -30],
] as const;

function drawConfetti(document: Document) {
  CONFETTI.forEach(([x, y, degrees], index) => {
    document.save().translate(x, y).rotate(degrees);
    document.roundedRect(-6, -2.5, 12, 5, 2.5);
    document.fill(CONFETTI_COLORS[index % CONFETTI_COLORS.length]).restore();
  });
}

function drawMedal(document: Document, { icon, color, tint }: MedalStyle) {
  document.save().translate(MEDAL_CENTER.x, MEDAL_CENTER.y);
  for (const degrees of [-16, 16]) {
    document.save().rotate(degrees);
    document.path('M-24 0H24V168L0 148L-24 168Z').fill(COLORS.surface);
    document.path('M-9 0H9V155.5L0 148L-9 155.5Z').fill(color).restore();
  }
  for (let index = 0; index < SCALLOP_COUNT; index += 1) {
    const angle = (2 * Math.PI * index) / SCALLOP_COUNT;
    document.circle(74 * Math.cos(angle), 74 * Math.sin(angle), 18).fill(tint);
  }
  document.circle(0, 0, 76).fill(tint).circle(0, 0, 64).fill(color);
  document.circle(0, 0, 56).lineWidth(1.5).dash(3, { space: 4.04 }).stroke(COLORS.surface);
  drawIcon(document, icon, { x: 0, y: 0, size: 66, color: COLORS.surface });
  document.restore();
}

export function drawMedalPanel(document: Document, style: MedalStyle, centreName: string): void {
  drawHeroPanel(document, PANEL, style.panel, 130);
  drawConfetti(document);
  drawMedal(document, style);
  writeText(document, centreName, {
    x: PANEL.x + 24,
    y: 496,
    width: PANEL.width - 48,
    height: 56,
    maxFontSize: 16,
    weight: 'bold',
    color: COLORS.surface,
    align: 'center',
  });
}
