import {
  DarkTheme,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SheetHost } from '../components/common/sheets/SheetHost';
import { colors } from '../theme/tokens';

const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.screenBackground, primary: colors.accentColor },
};

interface NavigationRootProps {
  initialState?: InitialState;
  children: ReactNode;
}

/** Sheets render in the SheetHost, so they can use navigation and every provider above it. */
export function NavigationRoot({ initialState, children }: NavigationRootProps) {
  return (
    <NavigationContainer theme={THEME} initialState={initialState}>
      <SheetHost>{children}</SheetHost>
    </NavigationContainer>
  );
}
