export { Button, RoundButton } from './Button';
export { Card, Notice, Pill, Section, type Tone } from './Card';
export { Concealable } from './Concealable';
export { Dialog } from './Dialog';
export { DigitBoxes } from './DigitBoxes';
export { Field } from './Field';
export { FieldError } from './FieldError';
export { Emoji, Icon, IconTile, type IconName } from './Icon';
export { LiveText } from './LiveText';
export { Meter, Stars, StepDots } from './Meter';
export { Options } from './Options';
export { Row } from './Row';
export { COLUMN, KEYBOARD_SCROLLS, Message, Screen, Spinner } from './Screen';
export { Tap } from './Tap';
export { TapShield } from './TapShield';
export { Toggle } from './Toggle';
export { Marked } from './Marked';
export { GUARDS_TAPS, SecondTapGuard } from './SecondTapGuard';
export {
  EasyReading,
  InterfaceIsFrench,
  LearningToRead,
  MOST_SQUEEZE,
  Squeeze,
  Span,
  Txt,
  useTextStyle,
  useWordSpacing,
} from './Txt';
export { Undrawn } from './Undrawn';
export { useAnnouncement } from './useAnnouncement';
