import {useSession} from '../../../entities/session';
import {useApi} from '../../../shared/api';
import {useSnackbar} from '../../../shared/ui';

/** Returns a function that reloads the account, which another phone may have changed. */
export function useRefreshProfile() {
  const api = useApi();
  const {updateUser} = useSession();
  const {showError} = useSnackbar();
  return () => api.get('/me').then(updateUser).catch(showError);
}
