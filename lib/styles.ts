import { Platform, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import type { Style } from 'twrnc';
// The package's main file would first build a theme of its own.
import { create } from 'twrnc/create';
import type { Palette } from '@/constants/theme';

/** Tailwind classes, with the palette's names as colours: `bg-card`, `border-line`. */
export interface Tailwind {
  (classes: TemplateStringsArray): Style;
  style: (...classes: (string | false | undefined)[]) => Style;
}

const registered = new Map<string, object>();

/**
 * One registered object for all styles that are equal. A browser then gives an element its class names,
 * and not each property in turn. None is ever dropped, so it is not for measured or animated values.
 */
export function sharedStyle<S extends TextStyle | ViewStyle | Style>(style: S): S {
  const key = JSON.stringify(style);
  if (!registered.has(key)) registered.set(key, StyleSheet.create({ style }).style);
  return registered.get(key) as S;
}

export function tailwindFor(colors: Palette): Tailwind {
  const config = { theme: { colors: { ...colors, transparent: 'transparent' } } };
  const parser = create(config, Platform.OS, Platform.constants?.reactNativeVersion);
  const parsed = new Map<string, Style>();

  function styleOf(classes: string): Style {
    if (!parsed.has(classes)) parsed.set(classes, sharedStyle(parser.style(classes)));
    return parsed.get(classes)!;
  }

  const style: Tailwind['style'] = (...classes) => styleOf(classes.filter(Boolean).join(' '));
  return Object.assign(([classes]: TemplateStringsArray) => styleOf(classes), { style });
}
