import { usePrompts } from '../../context/PromptContext.js';
import JoinForm from './JoinForm.js';

export default function JoinShopScreen({ navigation }) {
  const { tell } = usePrompts();

  function onJoined() {
    tell('You have joined. Tap the shop’s name to switch.');
    navigation.popTo('Tabs');
  }

  return <JoinForm onJoined={onJoined} />;
}
