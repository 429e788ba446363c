import type { Category } from './fields';

/** `ink` keeps a contrast of 4.5 on its `tint`, on white and under white text. */
export interface Tone {
  ink: string;
  tint: string;
}

export const palette = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  well: '#F1F5F9',
  border: '#E2E8F0',
  text: '#0F172A',
  hint: '#64748B',
  hintOnWell: '#475569',
  green: '#15803D',
  /** Too pale under text: decoration only. */
  brightGreen: '#22C55E',
  onGreen: '#FFFFFF',
} as const;

export const tones = {
  good: { ink: '#166534', tint: '#DCFCE7' },
  info: { ink: '#1D4ED8', tint: '#DBEAFE' },
  warning: { ink: '#92400E', tint: '#FEF3C7' },
  danger: { ink: '#B91C1C', tint: '#FEE2E2' },
  neutral: { ink: '#475569', tint: '#F1F5F9' },
} as const satisfies Record<string, Tone>;

export const categoryTones: Record<Category, Tone> = {
  plastic: { ink: '#A1500A', tint: '#FEF3C7' },
  paper: { ink: '#1D4ED8', tint: '#DBEAFE' },
  glass: { ink: '#0F766E', tint: '#CCFBF1' },
  metal: { ink: '#6D28D9', tint: '#EDE9FE' },
};
