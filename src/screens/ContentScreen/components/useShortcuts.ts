import {useTranslation} from 'react-i18next';
import {openContentTab, useAppNavigation} from '../../../shared/navigation';
import type {IconName, Tone} from '../../../shared/ui';

const SHORTCUTS = {
  question: {icon: 'pencil-outline', tone: 'primary', route: 'QuestionEditor'},
  quiz: {icon: 'cards-outline', tone: 'primary', route: 'QuizEditor'},
  starterPack: {
    icon: 'silverware-fork-knife',
    tone: 'success',
    route: 'StarterPacks',
  },
  import: {icon: 'table-arrow-down', tone: 'primary', route: 'ImportQuestions'},
  manual: {icon: 'creation', tone: 'warning', route: 'Content'},
  copy: {icon: 'content-copy', tone: 'neutral', route: 'CopyQuizzes'},
  topics: {icon: 'tag-multiple-outline', tone: 'neutral', route: 'Topics'},
  reports: {icon: 'flag-outline', tone: 'neutral', route: 'QuestionReports'},
} as const satisfies Record<
  string,
  {icon: IconName; tone: Tone; route: string}
>;

export type ShortcutName = keyof typeof SHORTCUTS;

/** The entry points that the empty states and the add sheet both offer. */
export function useShortcuts() {
  const {t} = useTranslation('content');
  const navigation = useAppNavigation();

  function describeShortcut(name: ShortcutName) {
    const {icon, tone} = SHORTCUTS[name];
    return {
      icon,
      tone,
      title: t(`shortcuts.${name}.title`),
      subtitle: t(`shortcuts.${name}.subtitle`),
    };
  }

  function openShortcut(name: ShortcutName) {
    const {route} = SHORTCUTS[name];
    if (route === 'Content') {
      openContentTab(navigation, 'documents');
    } else {
      navigation.navigate(route);
    }
  }

  return {describeShortcut, openShortcut};
}
