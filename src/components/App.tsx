import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { DARK_COLORS, LIGHT_COLORS } from '../config/theme';
import type { Services } from '../core/services';
import { createRuntime } from '../core/state/runtime';
import { commonStyles } from './controls/commonStyles';
import { useAppLifecycle } from './hooks/useAppLifecycle';
import { RuntimeContext } from './hooks/useRuntime';
import { ColorsContext } from './hooks/useTheme';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorScreen } from './screens/ErrorScreen';

/** The entry point supplies `services` and the safe-area contexts. */
export function App({ services }: { services: Services }) {
  const [runtime] = useState(() => createRuntime(services));
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  useAppLifecycle(runtime);

  return (
    <GestureHandlerRootView style={commonStyles.fill}>
      <StatusBar barStyle={colors === DARK_COLORS ? 'light-content' : 'dark-content'} />
      <ColorsContext value={colors}>
        <RuntimeContext value={runtime}>
          <Provider store={runtime.store}>
            <ErrorBoundary FallbackComponent={ErrorScreen}>
              <RootNavigator />
            </ErrorBoundary>
          </Provider>
        </RuntimeContext>
      </ColorsContext>
    </GestureHandlerRootView>
  );
}
