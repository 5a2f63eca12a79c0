import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useReducedMotion } from '../hooks/useReducedMotion';

export const Stack = createNativeStackNavigator();

export function useStackOptions() {
  return { headerShown: false, animation: useReducedMotion() ? 'none' : 'default' };
}
