import type {RootStackNavigation, TabParamList} from './routes';

type ContentSegment = NonNullable<TabParamList['Content']>['segment'];

/** Closes the screens above the tabs. Without `segment`, Content keeps its own. */
export function openContentTab(
  navigation: Pick<RootStackNavigation, 'popTo'>,
  segment?: ContentSegment,
): void {
  navigation.popTo('Tabs', {screen: 'Content', params: segment && {segment}});
}
