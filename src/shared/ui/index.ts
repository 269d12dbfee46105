export {Button} from './controls/Button';
export {Checkbox} from './controls/Checkbox';
export {FilterBar, FilterChip} from './controls/FilterChip';
export {IconButton} from './controls/IconButton';
export {SegmentedControl} from './controls/SegmentedControl';
export {Stepper} from './controls/Stepper';
export {SwitchRow} from './controls/SwitchRow';
export {AnswerChip} from './display/AnswerChip';
export {Avatar} from './display/Avatar';
export {Card} from './display/Card';
export {Chip} from './display/Chip';
export {IconTile} from './display/IconTile';
export {ListGroup, ListGroupItem} from './display/ListGroup';
export {ListRow} from './display/ListRow';
export {Logo} from './display/Logo';
export {ProgressBar, StackedBar} from './display/ProgressBar';
export {ProgressRing} from './display/ProgressRing';
export {SectionTitle} from './display/SectionTitle';
export {SummaryCard} from './display/SummaryCard';
export {Banner} from './feedback/Banner';
export {Celebration} from './feedback/Celebration';
export {EmptyState} from './feedback/EmptyState';
export {ErrorState} from './feedback/ErrorState';
export {OfflineBanner} from './feedback/OfflineBanner';
export {QueryView} from './feedback/QueryView';
export {Skeleton} from './feedback/Skeleton';
export {FieldFrame} from './form/FieldFrame';
export {FormError} from './form/FormError';
export {FormIntro} from './form/FormIntro';
export {FormTextField} from './form/FormTextField';
export {SearchField} from './form/SearchField';
export {SelectField} from './form/SelectField';
export {SubmitButton} from './form/SubmitButton';
export {useDiscardGuard, useDismissGuard} from './form/useDiscardGuard';
export {List} from './layout/List';
export {Screen} from './layout/Screen';
export {ScrollBody} from './layout/ScrollBody';
export {StackHeader} from './layout/StackHeader';
export {useIsShortWindow} from './layout/useIsShortWindow';
export {TabHeader} from './layout/TabHeader';
export {useRefreshControl} from './layout/useRefreshControl';
export {useConfirm} from './overlay/ConfirmProvider';
export {OptionSheet, type Option} from './overlay/OptionSheet';
export {OverlayHost} from './overlay/OverlayHost';
export {Sheet} from './overlay/Sheet';
export {useSnackbar} from './overlay/SnackbarProvider';
export {Column, Row} from './primitives/Box';
export {Icon, type IconName} from './primitives/Icon';
export {Text} from './primitives/Text';
export {Touchable} from './primitives/Touchable';
export {
  toNavigationTheme,
  makeStyles,
  useTheme,
  type ColorName,
  type ThemePreference,
  type Tone,
} from './theme';
export {UiProvider} from './UiProvider';
