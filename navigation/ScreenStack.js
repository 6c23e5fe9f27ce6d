import {createStackNavigator} from '@react-navigation/stack';
import {ErrorBoundary} from 'react-error-boundary';
import {ScreenCrash} from '../pages/ScreenCrash.js';

const Stack = createStackNavigator();
const SCREEN_OPTIONS = {headerShown: false, cardStyle: {flex: 1}};

export function renderWithErrorBoundary({children}) {
  return (
    <ErrorBoundary FallbackComponent={ScreenCrash}>{children}</ErrorBoundary>
  );
}

/** A stack of `screens`, a map of route name to component. */
export function ScreenStack({screens}) {
  return (
    <Stack.Navigator
      screenLayout={renderWithErrorBoundary}
      screenOptions={SCREEN_OPTIONS}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
