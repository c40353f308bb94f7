import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { AppRoutes } from './routes.ts';

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<AppRoutes>>();
