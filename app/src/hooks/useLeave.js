import { useNavigation } from '@react-navigation/native';

/** Goes back after a save, unless the user already left while it was under way. */
export function useLeave() {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
