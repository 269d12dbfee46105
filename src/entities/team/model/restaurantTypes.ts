import type {IconName} from '../../../shared/ui';
import type {Team} from './types';

export type RestaurantType = Team['restaurantType'];

export const restaurantTypeIcons: Record<RestaurantType, IconName> = {
  casual: 'silverware-fork-knife',
  fine_dining: 'room-service-outline',
  quick_service: 'hamburger',
  cafe: 'coffee-outline',
  bar: 'glass-cocktail',
  other: 'storefront-outline',
};

export const restaurantTypes = Object.keys(
  restaurantTypeIcons,
) as RestaurantType[];
