import { useNavigation } from '@react-navigation/native';
import { Header } from '../../components/navigation/Header.js';
import { Screen } from '../../components/navigation/Screen.js';
import { IconButton } from '../../components/ui/index.js';

/** A Screen that was pushed onto the stack. `closable` shows a cross in place of the back arrow. */
export function StackScreen({ title, closable, headerRight, subheader, ...screenProps }) {
  const navigation = useNavigation();
  const [icon, label] = closable ? ['close', 'Close'] : ['chevron-back', 'Back'];
  const header = (
    <>
      <Header
        title={title}
        left={<IconButton icon={icon} label={label} onPress={navigation.goBack} />}
        right={headerRight}
      />
      {subheader}
    </>
  );
  return <Screen header={header} {...screenProps} />;
}
