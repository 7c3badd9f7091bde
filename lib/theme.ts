import { createContext, useContext } from 'react';
import { Platform, useColorScheme } from 'react-native';
import type { TailwindFn } from 'twrnc';
// The package's main file would first build a theme of its own.
import { create } from 'twrnc/create';
import { PALETTES, type Palette } from '@/constants/theme';

export interface Theme {
  /** Tailwind classes, with the palette's names as colours: `bg-card`, `border-line`. */
  tw: TailwindFn;
  colors: Palette;
  dark: boolean;
}

type Scheme = keyof typeof PALETTES;

const themes: Partial<Record<Scheme, Theme>> = {};

function themeFor(scheme: Scheme): Theme {
  const colors = PALETTES[scheme];
  const config = { theme: { colors: { ...colors, transparent: 'transparent' } } };
  themes[scheme] ??= {
    colors,
    dark: scheme === 'dark',
    tw: create(config, Platform.OS, Platform.constants?.reactNativeVersion),
  };
  return themes[scheme];
}

/** Set once, at the root, so that the app has one listener on the system and not one for each text. */
export const ColorScheme = createContext<Scheme>('light');

export const useSystemScheme = (): Scheme => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const useTheme = (): Theme => themeFor(useContext(ColorScheme));
