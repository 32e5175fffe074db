import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

/** Loads the fonts and what is saved on the phone, then starts syncing. */
export function useStartUp(loadTill, watchPhone) {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const [{ till, error }, setOutcome] = useState({});
  const loading = !till && !error;
  const ready = !loading && Boolean(fontsLoaded || fontError);

  useEffect(() => {
    if (!loading) return;
    loadTill().then(
      (loaded) => setOutcome({ till: loaded }),
      (failure) => setOutcome({ error: failure }),
    );
  }, [loadTill, loading]);

  useEffect(() => till?.sync.start(watchPhone), [till, watchPhone]);

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  return ready ? { till, error, retry: () => setOutcome({}) } : {};
}
