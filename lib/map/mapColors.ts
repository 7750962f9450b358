import type { ColorScheme } from '@/lib/theme/colors';

const LIGHT_MAP_COLORS = {
  land: '#F1EFE6',
  water: '#B5D3DE',
  park: '#D3E2C6',
  urban: '#E9E5D8',
  road: '#FFFFFF',
  roadCasing: '#DFDACB',
  highway: '#F0CF9C',
  boundary: '#A9A99F',
  grid: '#DAD7CB',
  trail: '#AD5A33',
  label: '#4F5752',
  regionLabel: '#6F766F',
  waterLabel: '#3F6B7C',
};

export type MapColors = typeof LIGHT_MAP_COLORS;

export const MAP_COLORS: Record<ColorScheme, MapColors> = {
  light: LIGHT_MAP_COLORS,
  dark: {
    land: '#1A1F1C',
    water: '#12252E',
    park: '#1C2A21',
    urban: '#212722',
    road: '#333A35',
    roadCasing: '#1A1F1C',
    highway: '#54493A',
    boundary: '#525B54',
    grid: '#2B322D',
    trail: '#E4A17F',
    label: '#C4CAC5',
    regionLabel: '#8E978F',
    waterLabel: '#7FA6B6',
  },
};

/** The glyph stacks that the server provides. */
export const MAP_FONTS = {
  regular: ['Noto Sans Regular'],
  medium: ['Noto Sans Medium'],
  italic: ['Noto Sans Italic'],
};
