import { useMutation } from '@tanstack/react-query';

import { useServices } from '../stores/services';

export function useSendSignInCode(options) {
  const { api } = useServices();
  return useMutation({ ...options, mutationFn: (email) => api.account.askForCode(email) });
}

export function useSignIn(email) {
  const { session } = useServices();
  return useMutation({ mutationFn: (code) => session.signIn(email, code) });
}

export function useSignOut() {
  return useMutation({ mutationFn: useServices().session.signOut });
}

export function useDeleteAccount() {
  return useMutation({ mutationFn: useServices().session.deleteAccount });
}
