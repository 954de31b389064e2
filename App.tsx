import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { AppState, StatusBar, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { palette } from './src/config/theme';
import { DatabaseContext } from './src/hooks/useDatabase';
import { LiveFaceContext } from './src/hooks/useLiveFace';
import { ServicesContext } from './src/hooks/useServices';
import { Display } from './src/hooks/useTextScale';
import { RootStack } from './src/navigation/RootStack';
import { LaunchFailed } from './src/screens/failure/LaunchFailed';
import type { Services } from './src/services/services';
import { launch, type Launched } from './src/store/launch';
import { userReturned } from './src/store/thunks';

interface Props {
  services: Services;
}

function Running({ db, store, liveFace }: Launched): ReactNode {
  useEffect(() => {
    // A read that fails is shown by the screens that need it.
    const welcomeBack = (): unknown => store.dispatch(userReturned()).catch(() => {});
    welcomeBack();
    const watch = AppState.addEventListener('change', state => {
      liveFace.setForeground(state !== 'background');
      if (state === 'active') {
        welcomeBack();
      }
    });
    return () => watch.remove();
  }, [liveFace, store]);
  return (
    <Provider store={store}>
      <DatabaseContext value={db}>
        <LiveFaceContext value={liveFace}>
          <RootStack />
        </LiveFaceContext>
      </DatabaseContext>
    </Provider>
  );
}

function Launching({ services }: Props): ReactNode {
  const [launched, setLaunched] = useState<Launched>();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    launch(services).then(setLaunched, showBoundary);
  }, [services, showBoundary]);
  return launched && <Running {...launched} />;
}

export default function App({ services }: Props): ReactNode {
  const textScale = services.useTextScale();
  const { width } = useWindowDimensions();
  const display = useMemo(() => ({ textScale, width }), [textScale, width]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <ServicesContext value={services}>
          <Display value={display}>
            <ErrorBoundary FallbackComponent={LaunchFailed}>
              <Launching services={services} />
            </ErrorBoundary>
          </Display>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: palette.screen } });
