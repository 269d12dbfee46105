import {useMutation} from '@tanstack/react-query';
import {useApi} from '../../../shared/api';

export type CodePurpose = 'sign_in' | 'reset_password';

/** Asks the server to mail a code. The reply never reveals whether the account exists. */
export function useRequestCode(purpose: CodePurpose) {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) =>
      api.post('/auth/magic-link', {body: {email, reason: purpose}}),
  });
}
