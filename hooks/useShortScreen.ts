import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN = 700;

/** True on a small phone, where long texts are set one size down to stay in view. */
export const useShortScreen = (): boolean => useWindowDimensions().height < SHORT_SCREEN;
