import { useQuery } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

export function useReducedMotion() {
  const { data } = useQuery({
    queryKey: ['reducedMotion'],
    queryFn: () => AccessibilityInfo.isReduceMotionEnabled(),
  });
  return Boolean(data);
}
