import { renderAsync } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { AppProviders } from '../components/app/AppProviders';
import { NavigationRoot } from '../navigation/NavigationRoot';
import { SignedInNavigator } from '../navigation/SignedInNavigator';
import { createTestSession } from '../state/testing/createTestSession';

/**
 * Renders the signed-in app on a test session, on the tab `tab` and with `route` on top of it.
 * The other options are those of `createTestSession`.
 */
export async function renderScreen({ tab = 'Chats', route, ...sessionOptions } = {}) {
  const session = await createTestSession(sessionOptions);
  const tabsRoute = { name: 'Tabs', params: { screen: tab } };

  await renderAsync(
    <AppProviders services={session.services}>
      <Provider store={session.store}>
        <NavigationRoot initialState={{ routes: route ? [tabsRoute, route] : [tabsRoute] }}>
          <SignedInNavigator />
        </NavigationRoot>
      </Provider>
    </AppProviders>,
  );
  return session;
}
