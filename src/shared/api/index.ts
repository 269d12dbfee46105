export {ApiError, hasStatus} from './ApiError';
export {createApiClient, type ApiClient, type ApiConnection} from './client';
export {createSubmitHandler} from './createSubmitHandler';
export {limits} from './limits.generated';
export {loadNextPage} from './loadNextPage';
export type {Schemas} from './operations';
export {
  buildTeamKey,
  invalidateTeamResources,
  notificationListKey,
  removeOtherTeams,
  teamListKey,
} from './queryKeys';
export {QueryProvider} from './QueryProvider';
export {TokenManager} from './TokenManager';
export {ApiContext, useApi} from './useApi';
export {useDeviceStateSync} from './useDeviceStateSync';
