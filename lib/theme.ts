import { useColorScheme } from 'react-native';
import { create, type TailwindFn } from 'twrnc';
import { PALETTES, type Palette } from '@/constants/theme';

export interface Theme {
  /** Tailwind classes, with the palette's names as colours: `bg-card`, `border-line`. */
  tw: TailwindFn;
  colors: Palette;
  dark: boolean;
}

const themes: Partial<Record<keyof typeof PALETTES, Theme>> = {};

function themeFor(scheme: keyof typeof PALETTES): Theme {
  const colors = PALETTES[scheme];
  themes[scheme] ??= {
    colors,
    dark: scheme === 'dark',
    tw: create({ theme: { colors: { ...colors, transparent: 'transparent' } } }),
  };
  return themes[scheme];
}

/** Follows the system's light or dark setting. */
export const useTheme = (): Theme => themeFor(useColorScheme() === 'dark' ? 'dark' : 'light');
