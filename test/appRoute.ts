import type {
  RootStackParamList,
  TabParamList,
} from '../src/shared/navigation/routes';

type RouteIn<ParamList, Key extends string> = {
  [Name in keyof ParamList]: Record<Key, Name> & {params?: ParamList[Name]};
}[keyof ParamList];

/** `{name}` is a stack screen and `{tab}` is a tab. */
export type AppRoute =
  | RouteIn<RootStackParamList, 'name'>
  | RouteIn<TabParamList, 'tab'>;

export function toNavigateAction(route: AppRoute) {
  const target =
    'tab' in route
      ? {name: 'Tabs', params: {screen: route.tab, params: route.params}}
      : route;
  return {type: 'NAVIGATE', payload: {...target, pop: true}};
}
