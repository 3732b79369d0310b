import { palette } from './theme';

/** Fills for the parts of a bar, in order: cool for what is paid, warm for what is deducted. */
export const CHART_COLORS = {
  gross: [palette.brand, palette.steel, palette.green, '#A5D8B3', palette.blue, '#A3C3DF', '#3FA7A0', '#B5C75B'],
  deductions: ['#D9594F', '#F2A93B', '#8E3B5C', '#F3B5A5', palette.amber, '#B98BC9', palette.hint, '#F5D27A'],
};
