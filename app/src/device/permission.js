/** 'granted', 'askable' while the system will still show its prompt, or 'denied'. */
export function permissionState({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}
