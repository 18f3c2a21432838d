import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackRoutes } from './routes';

export const useAppNavigation = useNavigation<NativeStackNavigationProp<StackRoutes>>;
