import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Role } from '../contract/accounts/schemas';
import { useColors, useScheme } from './libs/hooks/useColors';
import { useDirection } from './libs/hooks/useLanguage';
import { agentScreens } from './screens/Agent';
import { chatScreens, moderatorScreens } from './screens/Chat';
import { competeScreens } from './screens/Compete';
import { offerScreens } from './screens/Offers';
import { lockedScreens, settingsScreens } from './screens/Settings';
import { supportScreens } from './screens/Support';
import { surveyScreens } from './screens/Surveys';
import { requestStatusScreens, walletScreens } from './screens/Wallet';
import { welcomeScreens } from './screens/Welcome';
import { rootNavigation } from './services/navigation.service';
import TabNavigator from './TabNavigator';
import type { Screens, StackParams } from './types/navigation.types';

export type Standing = Role | 'signedOut' | 'locked';

interface RootNavigatorProps {
  standing: Standing;
}

const Stack = createNativeStackNavigator<StackParams>();

const memberScreens: Screens = {
  Tabs: TabNavigator,
  ...surveyScreens,
  ...offerScreens,
  ...competeScreens,
  ...walletScreens,
  ...requestStatusScreens,
  ...supportScreens,
  ...chatScreens,
  ...settingsScreens,
};

/** Each group opens at its first screen. */
export const SCREEN_GROUPS: Record<Standing, Screens> = {
  signedOut: welcomeScreens,
  locked: { ...lockedScreens, ...supportScreens, ...requestStatusScreens },
  member: memberScreens,
  agent: { ...memberScreens, ...agentScreens },
  moderator: { ...memberScreens, ...moderatorScreens },
};

const RootNavigator: React.FC<RootNavigatorProps> = ({ standing }) => {
  const { page, brand } = useColors();
  const theme = {
    ...DefaultTheme,
    dark: useScheme() === 'dark',
    colors: { ...DefaultTheme.colors, background: page, primary: brand },
  };
  return (
    <NavigationContainer
      ref={rootNavigation}
      theme={theme}
      direction={useDirection()}
    >
      {/* A back swipe from anywhere would take the touch from sliders. */}
      <Stack.Navigator
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      >
        <Stack.Group navigationKey={standing}>
          {Object.entries(SCREEN_GROUPS[standing]).map(([name, screen]) => (
            <Stack.Screen
              key={name}
              name={name as keyof StackParams}
              component={screen as React.ComponentType}
              // Another ticket or attempt gets a screen of its own, not the last one's state.
              getId={({ params }) =>
                params && 'id' in params ? params.id : undefined
              }
            />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
