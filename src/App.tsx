import {useState} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {ErrorBoundary} from './components/ErrorBoundary';
import {ToastProvider} from './components/overlay/ToastProvider';
import {RootNavigator} from './routes/RootNavigator';
import {OfflinePrefetch} from './screens/guides/OfflinePrefetch';
import {RefusalToast} from './screens/guides/queue/RefusalToast';
import {LanguageProvider} from './shared/i18n/LanguageProvider';
import {createAppStore} from './shared/redux/store';
import {ServicesContext, type Services} from './shared/services';

export const App = ({services}: {services: Services}) => {
  const [{store, persistor}] = useState(() => createAppStore(services));
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <PersistGate persistor={persistor}>
          <LanguageProvider>
            <SafeAreaProvider>
              <ToastProvider>
                <ErrorBoundary onError={services.hideSplash}>
                  <RootNavigator />
                  <OfflinePrefetch />
                  <RefusalToast />
                </ErrorBoundary>
              </ToastProvider>
            </SafeAreaProvider>
          </LanguageProvider>
        </PersistGate>
      </Provider>
    </ServicesContext>
  );
};
