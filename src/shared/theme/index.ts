export type { ColorName, Tone } from './colors.theme';
export * from './layout.theme';
export * from './theme.context';
export * from './typography.theme';
