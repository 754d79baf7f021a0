// Five tabs, each with its own stack, under the place pickers.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  getFocusedRouteNameFromRoute,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { notifications } from '../services/platform/notifications';
import { useTheme } from '../theme/useTheme';
import { navigationRef, openInTab, openStopTimer } from './openFromOutside';
import { noteScreen, openingState } from './reopening';
import { PICKER_SCREENS, TAB_SCREENS } from './screens';
import { StopTimerBar } from './StopTimerBar';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

/** Screens draw their own headings. */
const NO_HEADER = { headerShown: false };

/** From iOS 26 a swipe anywhere goes back, which would compete with panning a map. */
const STACKED = { ...NO_HEADER, fullScreenGestureEnabled: false };

/** Not a system modal: iOS cannot present a dialog while one is closing. */
const RISES = { animation: 'slide_from_bottom' } as const;

function screensOf(
  components: Record<string, ComponentType<never>>
): ReactElement[] {
  return Object.entries(components).map(([name, component]) => (
    <Stack.Screen
      key={name}
      name={name}
      component={component as ComponentType}
    />
  ));
}

function TabStacks(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={NO_HEADER}
      tabBar={props => (
        <>
          <StopTimerBar
            hidden={
              getFocusedRouteNameFromRoute(
                props.state.routes[props.state.index]
              ) === 'StopTimer'
            }
          />
          <TabBar {...props} />
        </>
      )}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={`${name}Tab`}>
          {() => (
            <Stack.Navigator initialRouteName={name} screenOptions={STACKED}>
              {screensOf(TAB_SCREENS)}
            </Stack.Navigator>
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

function openTappedNotifications(): () => void {
  return notifications.onOpen(target => {
    if (target.kind === 'alert')
      openInTab('Alerts', 'AlertDetail', { alert: target.alert });
    else if (target.kind === 'alerts') openInTab('Alerts', 'Alerts', undefined);
    else openStopTimer();
  });
}

export function Navigator(): ReactElement {
  const { dark, colours } = useTheme();
  const [initialState] = useState(openingState);
  const [ready, setReady] = useState(false);
  useEffect(() => (ready ? openTappedNotifications() : undefined), [ready]);
  const base = dark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{
        ...base,
        colors: { ...base.colors, background: colours.ground },
      }}
      documentTitle={{ enabled: false }}
      initialState={initialState}
      onStateChange={noteScreen}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={STACKED}>
        <Stack.Screen name="Tabs" component={TabStacks} />
        <Stack.Group screenOptions={RISES}>
          {screensOf(PICKER_SCREENS)}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
