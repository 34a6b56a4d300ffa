import { useIsFocused } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { ScreenFocusContext } from '../components/ui/ScreenFocusContext.js';

const Stack = createStackNavigator();

// Screens draw their own header. Without `flex: 1` a card grows with its content and cannot scroll.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** For a screen that the bottom bar leads to. */
export const TAB_OPTIONS = { animation: 'none', gestureEnabled: false };

function ScreenFocusProvider({ children }) {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
}

const wrapScreen = ({ children }) => <ScreenFocusProvider>{children}</ScreenFocusProvider>;

/** `routes` are the props of each Stack.Screen. The first is where the stack starts. */
export function ScreenStack({ routes }) {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={wrapScreen}>
      {routes.map((route) => (
        // A new first route drops the whole stack, including screens that both lists have.
        <Stack.Screen key={route.name} navigationKey={routes[0].name} {...route} />
      ))}
    </Stack.Navigator>
  );
}
