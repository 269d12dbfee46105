import {useTranslation} from 'react-i18next';
import {IconButton} from '../controls/IconButton';
import {TextField} from './TextField';

interface Props {
  value: string;
  onChangeText: (value: string) => void;
  /** The placeholder and accessible name; defaults to "Search". */
  label?: string;
  maxLength?: number;
}

export function SearchField({label, ...inputProps}: Props) {
  const {t} = useTranslation();
  const name = label ?? t('field.search');
  return (
    <TextField
      {...inputProps}
      hideLabel
      label={name}
      placeholder={name}
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        inputProps.value !== '' && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            label={t('field.clearSearch')}
            onPress={() => inputProps.onChangeText('')}
          />
        )
      }
    />
  );
}
