import type { ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PendingInviteContext, usePendingInviteState } from '../../hooks/usePendingInvite';
import { ServicesContext } from '../../hooks/useServices';
import type { AppServices } from '../../services/appServices';
import { colors } from '../../theme/tokens';
import { AppErrorBoundary } from './AppErrorBoundary';
import { ToastProvider } from './ToastProvider';

export function AppProviders({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}) {
  const pendingInvite = usePendingInviteState(services);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <KeyboardProvider>
        <ServicesContext value={services}>
          <ToastProvider>
            <PendingInviteContext value={pendingInvite}>
              <AppErrorBoundary>{children}</AppErrorBoundary>
            </PendingInviteContext>
          </ToastProvider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.screenBackground },
});
