import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { StackRoutes } from '../routing/routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };
