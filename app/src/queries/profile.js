import { DAY } from '@paddlehatch/rules';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices, useSession } from '../stores/services';

export const profileKeys = { all: ['profile'] };

export function useProfile() {
  const { api, queryCache } = useServices();
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  return useQuery({
    queryKey: profileKeys.all,
    queryFn: queryCache.keptOffline(api.account.profile),
    enabled: isSignedIn,
    staleTime: DAY,
  });
}

/** For a call that answers with the changed profile. */
function useProfileMutation(mutationFn, { onSuccess, onError } = {}) {
  const { device } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onError,
    async onSuccess(profile) {
      queryClient.setQueryData(profileKeys.all, profile);
      await device.storage.write('profile', profile);
      onSuccess?.();
    },
  });
}

export function useRegister(options) {
  return useProfileMutation(useServices().api.account.register, options);
}

export function useEditProfile() {
  return useProfileMutation(useServices().api.account.edit);
}

export function useAcceptTerms(options) {
  return useProfileMutation(useServices().api.account.acceptTerms, options);
}

export function useRecordLessonSeen() {
  return useProfileMutation(useServices().api.account.recordLessonSeen);
}

/** The token shows the role, and the profile is the first to show that it was taken away. */
export function useIsOperator() {
  const hasToken = useSession((session) => session.claims?.role === 'operator');
  return useProfile().data?.role === 'operator' && hasToken;
}
