import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from '@/constants/theme';
import { tailwindFor, type Tailwind } from './styles';

export interface Theme {
  tw: Tailwind;
  colors: Palette;
  dark: boolean;
}

type Scheme = keyof typeof PALETTES;

const themes: Partial<Record<Scheme, Theme>> = {};

function themeFor(scheme: Scheme): Theme {
  const colors = PALETTES[scheme];
  themes[scheme] ??= { colors, dark: scheme === 'dark', tw: tailwindFor(colors) };
  return themes[scheme];
}

/** Set once, at the root, so that the app has one listener on the system and not one for each text. */
export const ColorScheme = createContext<Scheme>('light');

export const useSystemScheme = (): Scheme => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const useTheme = (): Theme => themeFor(useContext(ColorScheme));
