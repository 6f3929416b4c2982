import type { Palette, Tone } from './palettes';

export interface MapColors {
  land: string;
  building: string;
  road: string;
  mainRoad: string;
  park: string;
  water: string;
  label: string;
}

const LIGHT_MAP_COLORS: MapColors = {
  land: '#EDE9E3',
  building: '#E7E2DB',
  road: '#FBFAF8',
  mainRoad: '#FFFFFF',
  park: '#D6E7CF',
  water: '#CADDEE',
  label: '#6B645F',
};

const DARK_MAP_COLORS: MapColors = {
  land: '#1A1715',
  building: '#221E1B',
  road: '#302B27',
  mainRoad: '#423A34',
  park: '#1A2C21',
  water: '#152334',
  label: '#A8A29E',
};

export function getMapColors(isDark: boolean): MapColors {
  return isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
}

export function getPinColor(colors: Palette, tone: Tone): string {
  return tone === 'accent' ? colors.brand : colors.tones[tone].foreground;
}

export interface CircleStyle {
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
}

/** The two digits appended to each colour are its alpha. */
export function getRadiusCircleStyle(colors: Palette, pin: { tone: Tone; isSelected?: boolean }): CircleStyle {
  const color = getPinColor(colors, pin.tone);
  return pin.isSelected
    ? { fillColor: `${color}2E`, strokeColor: color, strokeWidth: 2.5 }
    : { fillColor: `${color}21`, strokeColor: `${color}CC`, strokeWidth: 1.5 };
}

export function getAccuracyCircleStyle(colors: Palette): CircleStyle {
  const color = getPinColor(colors, 'info');
  return { fillColor: `${color}2E`, strokeColor: `${color}52`, strokeWidth: 1 };
}
