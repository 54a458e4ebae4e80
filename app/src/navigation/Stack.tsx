import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RouteParams } from './params';

export const Stack = createNativeStackNavigator<RouteParams>();
