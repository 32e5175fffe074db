import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { measure } from '../constants/theme.js';

const CRAMPED_HEIGHT = 480;

export const useIsWide = () => useWindowDimensions().width >= measure.wide;

export const useIsShort = () => useWindowDimensions().height < 700;

/** Whether a small phone or large text leaves no width for decoration. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 350;
}

/** Whether the keyboard leaves so little height that only the field in use and its list fit. */
export function useIsCramped() {
  const { height } = useWindowDimensions();
  const [keyboardHeight, setKeyboardHeight] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics().height : 0,
  );

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', (event) =>
        setKeyboardHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return keyboardHeight > 0 && height - keyboardHeight < CRAMPED_HEIGHT;
}
