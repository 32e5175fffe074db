import { createContext, use, useMemo, useReducer } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import ConfirmDialog from '../components/ConfirmDialog.js';
import DoubleTapGuard from '../components/DoubleTapGuard.js';
import Toast from '../components/Toast.js';

const PromptContext = createContext(null);

const merge = (state, fields) => ({ ...state, ...fields });

export function PromptProvider({ children }) {
  const [{ question, news, guardKey }, show] = useReducer(merge, {});

  const prompts = useMemo(
    () => ({
      /** Shows a ConfirmDialog with these props, and resolves to whether it was confirmed. */
      ask(props) {
        Keyboard.dismiss();
        return new Promise((resolve) => show({ question: { props, resolve } }));
      },
      /** Says briefly that something worked. */
      tell: (message) => show({ news: { message, key: Date.now() } }),
      /** For a button that leaves its screen, so that a second tap lands on nothing. */
      blockDoubleTap: () => show({ guardKey: Date.now() }),
    }),
    [],
  );

  // The next touch ends a toast, before it can be taken for news of that touch.
  function dismissNews() {
    if (news) show({ news: undefined });
    return false;
  }

  function answer(confirmed) {
    show({ question: undefined });
    question.resolve(confirmed);
  }

  return (
    <PromptContext value={prompts}>
      {/* A host of our own, so that what is drawn in a sheet can ask questions too. */}
      <Portal.Host>
        <View style={styles.fill} onStartShouldSetResponderCapture={dismissNews}>
          {children}
        </View>
        {question && <ConfirmDialog {...question.props} onAnswer={answer} />}
      </Portal.Host>
      {news && <Toast key={`toast-${news.key}`} message={news.message} onDone={dismissNews} />}
      {guardKey && <DoubleTapGuard key={guardKey} />}
    </PromptContext>
  );
}

export function usePrompts() {
  const prompts = use(PromptContext);
  if (!prompts) throw new Error('usePrompts needs a PromptProvider');
  return prompts;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
