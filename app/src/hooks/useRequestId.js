import { useState } from 'react';

import { useServices } from '../stores/services';

/** Returns `[requestId, renew]`. The server acts once on whatever is sent under one id. */
export function useRequestId(earlierId) {
  const { newId } = useServices().device.system;
  const [requestId, setRequestId] = useState(() => earlierId ?? newId());
  return [requestId, () => setRequestId(newId())];
}
