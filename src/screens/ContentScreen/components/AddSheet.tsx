import {useTranslation} from 'react-i18next';
import {OptionSheet} from '../../../shared/ui';
import {useShortcuts, type ShortcutName} from './useShortcuts';

const NAMES: ShortcutName[] = [
  'question',
  'quiz',
  'starterPack',
  'import',
  'manual',
  'copy',
  'topics',
  'reports',
];

interface Props {
  visible: boolean;
  onDismiss: () => void;
}

export function AddSheet(props: Props) {
  const {t} = useTranslation('content');
  const {describeShortcut, openShortcut} = useShortcuts();
  const options = NAMES.map(name => {
    const {title, ...option} = describeShortcut(name);
    return {...option, label: title, value: name};
  });
  return (
    <OptionSheet
      {...props}
      title={t('addContent')}
      options={options}
      onSelect={openShortcut}
    />
  );
}
