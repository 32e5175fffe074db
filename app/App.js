import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import Icon from './src/components/Icon.js';
import { FailedState } from './src/components/States.js';
import { palette, paperTheme } from './src/constants/theme.js';
import { PromptProvider } from './src/context/PromptContext.js';
import { TillProvider } from './src/context/TillContext.js';
import { useStartUp } from './src/hooks/useStartUp.js';
import AppScreens from './src/navigation/AppScreens.js';

const PAPER_SETTINGS = { icon: (props) => <Icon {...props} /> };

export default function App({ loadTill, watchPhone }) {
  const { till, error, retry } = useStartUp(loadTill, watchPhone);

  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        {/* Once, around everything, so that screens, sheets and dialogs all clear the keyboard. */}
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <TillProvider till={till}>
            <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
              <SafeAreaView edges={['left', 'right']} style={styles.fill}>
                <PromptProvider>
                  {till && <AppScreens />}
                  {error && <FailedState error={error} onRetry={retry} />}
                </PromptProvider>
              </SafeAreaView>
            </PaperProvider>
          </TillProvider>
        </KeyboardAvoidingView>
        <StatusBar style="dark" />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: palette.page } });
