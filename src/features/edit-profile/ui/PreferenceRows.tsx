import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  usePreferences,
  type LanguagePreference,
} from '../../../entities/preferences';
import {
  ListGroup,
  ListRow,
  OptionSheet,
  type IconName,
  type Option,
} from '../../../shared/ui';

const THEMES = ['system', 'light', 'dark'] as const;

interface Props<Value> {
  icon: IconName;
  title: string;
  options: Option<Value>[];
  value: Value;
  onSelect(value: Value): void;
}

function OptionRow<Value extends string>({icon, ...sheetProps}: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const {title, options, value} = sheetProps;
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        {...sheetProps}
        visible={isOpen}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}

export function PreferenceRows() {
  const {t} = useTranslation('profile');
  const {language, theme, setLanguage, setTheme} = usePreferences();
  // Each language is named in itself, so that its speakers can always find it.
  const languageOptions: Option<LanguagePreference>[] = [
    {value: 'system', label: t('language.system')},
    {value: 'en', label: 'English'},
    {value: 'es', label: 'Español'},
  ];
  return (
    <ListGroup>
      <OptionRow
        icon="translate"
        title={t('language.title')}
        options={languageOptions}
        value={language}
        onSelect={setLanguage}
      />
      <OptionRow
        icon="theme-light-dark"
        title={t('theme.title')}
        options={THEMES.map(value => ({value, label: t(`theme.${value}`)}))}
        value={theme}
        onSelect={setTheme}
      />
    </ListGroup>
  );
}
