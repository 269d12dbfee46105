import {useTranslation} from 'react-i18next';
import {Banner} from '../../../shared/ui';

export function EditionNotice({edition}: {edition: string}) {
  const {t} = useTranslation('transfer');
  return (
    <Banner icon="scale-balance" message={t('packs.edition', {edition})} />
  );
}
