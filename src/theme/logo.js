import { COLORS } from './tokens';

export const LOGO_COLORS = { ivory: COLORS.light.onInverse, gold: COLORS.light.countdownText, coral: '#E0674A' };

const { ivory, gold, coral } = LOGO_COLORS;

/** The SVG elements of the bell in assets/icon.svg, in a 96 × 96 view box. */
export const BELL_ELEMENTS = `
<path d="M46.5 19v22H28.5C28.5 29 35 20 46.5 19z" fill="${ivory}"/>
<path d="M49.5 19C61 20 67.5 29 67.5 41h-18z" fill="${gold}"/>
<path d="M28.5 44h18v14H26.5q2-6 2-14z" fill="${gold}"/>
<path d="M49.5 44h18q0 8 2 14h-20z" fill="${coral}"/>
<rect x="20" y="61" width="56" height="8" rx="4" fill="${ivory}"/>
<path d="M40 72h16a8 8 0 0 1-16 0z" fill="${gold}"/>`;
