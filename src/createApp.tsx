import { ExpoRoot } from 'expo-router';
import type { ComponentType, PropsWithChildren } from 'react';
import { translate } from './i18n';
import { ServicesContext, type Services } from './services/services';
import { UserDataContext } from './state/userDataContext';
import { createUserDataStore } from './state/userDataStore';
import { showToast } from './ui';

export function createApp(services: Services): ComponentType {
  const routes = require.context('./app');
  const Providers = createProviders(services);
  return function App() {
    return <ExpoRoot context={routes} wrapper={Providers} />;
  };
}

/** Provides the services and the user's data. */
export function createProviders(services: Services): ComponentType<PropsWithChildren> {
  const userDataStore = createUserDataStore(services.storage, () =>
    showToast(translate('shell.writeFailure'), { kind: 'error' }),
  );
  return function Providers({ children }) {
    return (
      <ServicesContext value={services}>
        <UserDataContext value={userDataStore}>{children}</UserDataContext>
      </ServicesContext>
    );
  };
}
