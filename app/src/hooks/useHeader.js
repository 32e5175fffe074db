import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

/** Sets the words in a detail screen's header. */
export function useHeader(title, subtitle) {
  const navigation = useNavigation();
  useLayoutEffect(() => navigation.setOptions({ title, subtitle }), [navigation, title, subtitle]);
}
