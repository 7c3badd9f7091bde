import { Children, createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { Platform, Text, type TextProps, type TextStyle } from 'react-native';
import {
  BEGINNER_FONTS,
  FONTS,
  SPACING,
  TYPE_SCALE,
  type ColorName,
  type TextKind,
} from '@/constants/theme';
import { sharedStyle } from '@/lib/styles';
import { useTheme } from '@/lib/theme';

/** A browser then knows from the page that all is French, which spares it a slow look-up for each text. */
export const InterfaceIsFrench = createContext(false);

export const EasyReading = createContext(false);

/** French text is set in the beginners' typeface, with a picture beside each sound. */
export const LearningToRead = createContext(false);

/** How many steps smaller French text is set, so that a long question stays in view. */
export const Squeeze = createContext(0);

const SQUEEZED_SIZES = [1, 0.85, 0.75, 0.67];
const SMALLEST_SQUEEZED = 16;
export const MOST_SQUEEZE = SQUEEZED_SIZES.length - 1;

export interface TxtProps extends TextProps {
  kind?: TextKind;
  color?: ColorName;
  centered?: boolean;
  /** An exercise or a lesson: always French, and spaced out for a child who has easy reading on. */
  french?: boolean;
}

const THIN_SPACE = '\u2009';
const WORD_JOINER = '\u2060';

/** Phones have no word-spacing style, so a thin space goes before each space there. */
export function useWordSpacing(): (text: string) => string {
  const widen = useContext(EasyReading) && Platform.OS !== 'web';
  return (text) => (widen ? text.replace(/ /g, `${THIN_SPACE} `) : text);
}

const useTypeface = (french: boolean): typeof FONTS =>
  useContext(LearningToRead) && french ? BEGINNER_FONTS : FONTS;

export function useTextStyle(kind: TextKind, color: ColorName, french: boolean): TextStyle {
  const { colors } = useTheme();
  const fonts = useTypeface(french);
  const squeeze = useContext(Squeeze) * Number(french);
  const { size: fullSize, bold } = TYPE_SCALE[kind];
  const size = Math.max(
    Math.min(fullSize, SMALLEST_SQUEEZED),
    Math.round(fullSize * SQUEEZED_SIZES[squeeze]),
  );
  const { letter, word, line } = useContext(EasyReading) && french ? SPACING.easy : SPACING.normal;
  const spacedOut = letter
    ? { letterSpacing: size * letter, ...(Platform.OS === 'web' && { wordSpacing: size * word }) }
    : {};
  return sharedStyle<TextStyle>({
    fontFamily: bold ? fonts.bold : fonts.regular,
    fontSize: size,
    lineHeight: Math.round(size * (squeeze > 1 ? SPACING.normal.line : line)),
    color: colors[color],
    // A child who is spelling must see f and i as two letters.
    ...(french && { fontVariant: ['no-common-ligatures'] }),
    ...spacedOut,
  });
}

/** In a browser, a very long word would otherwise widen its row instead of breaking. */
const MAY_SHRINK = sharedStyle({ minWidth: 0, maxWidth: '100%' });
const CENTERED = sharedStyle({ textAlign: 'center' });
const ENDING = /((?<!\p{L})-\p{L}+)/u;
const UNBROKEN = { whiteSpace: 'nowrap' } as TextStyle;

/** Keeps a line from breaking inside an ending such as « -er ». */
function keepEndingsWhole(text: string): ReactNode {
  const parts = text.split(ENDING);
  if (parts.length === 1) return text;
  return parts.map((part, i) =>
    i % 2 === 0 ? (
      part
    ) : Platform.OS === 'web' ? (
      <Text key={i} style={UNBROKEN}>
        {part}
      </Text>
    ) : (
      part.replace('-', `-${WORD_JOINER}`)
    ),
  );
}

export function Txt({
  kind = 'body',
  color = 'ink',
  centered,
  french = false,
  style,
  children,
  ...rest
}: TxtProps): ReactElement {
  const base = useTextStyle(kind, color, french);
  const space = useWordSpacing();
  const lang = useContext(InterfaceIsFrench) ? undefined : 'fr';
  return (
    <Text
      {...(french && { lang, accessibilityLanguage: 'fr-FR' })}
      style={[base, MAY_SHRINK, centered && CENTERED, style]}
      {...rest}
    >
      {Children.map(children, (child) =>
        typeof child === 'string' ? keepEndingsWhole(french ? space(child) : child) : child,
      )}
    </Text>
  );
}

/** A run of other-coloured, bold or underlined letters inside a French `Txt`. */
export function Span({
  color,
  bold,
  underlined,
  ground,
  children,
}: {
  color?: ColorName;
  bold?: boolean;
  underlined?: boolean;
  ground?: ColorName;
  children: string;
}): ReactElement {
  const { colors } = useTheme();
  const fonts = useTypeface(true);
  const style: TextStyle = {
    ...(color && { color: colors[color] }),
    ...(ground && { backgroundColor: colors[ground] }),
    ...(bold && { fontFamily: fonts.bold }),
    ...(underlined && { textDecorationLine: 'underline' }),
  };
  const space = useWordSpacing();
  return <Text style={sharedStyle(style)}>{keepEndingsWhole(space(children))}</Text>;
}
