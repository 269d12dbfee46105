import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Gap} from '../../../entities/gap';
import {useAppNavigation} from '../../../shared/navigation';
import {OptionSheet, type Option} from '../../../shared/ui';
import {LinkDocumentSheet} from './LinkDocumentSheet';

type Resolution = 'link' | 'write' | 'markResolved';

const RESOLUTIONS: Pick<Option<Resolution>, 'value' | 'icon' | 'tone'>[] = [
  {value: 'link', icon: 'file-link-outline', tone: 'primary'},
  {value: 'write', icon: 'pencil-outline', tone: 'primary'},
  {value: 'markResolved', icon: 'check', tone: 'success'},
];

interface Props {
  /** The resolutions are shown while it is set. */
  gap?: Gap;
  onDismiss: () => void;
  onResolve: (gap: Gap, documentId?: string) => void;
}

export function ResolveGapSheets({gap, onDismiss, onResolve}: Props) {
  const {t} = useTranslation('assistant');
  const navigation = useAppNavigation();
  const [gapToLink, setGapToLink] = useState<Gap>();

  const actions: Record<Resolution, (selectedGap: Gap) => void> = {
    link: setGapToLink,
    write: ({id, question}) =>
      navigation.navigate('QuestionEditor', {
        initialStatement: question,
        gapId: id,
      }),
    markResolved: onResolve,
  };

  return (
    <>
      <OptionSheet
        visible={gap !== undefined}
        onDismiss={onDismiss}
        title={t('gaps.resolveTitle')}
        options={RESOLUTIONS.map(resolution => ({
          ...resolution,
          label: t(`gaps.${resolution.value}`),
          subtitle: t(`gaps.${resolution.value}Hint`),
        }))}
        onSelect={resolution => gap && actions[resolution](gap)}
      />
      <LinkDocumentSheet
        visible={gapToLink !== undefined}
        onDismiss={() => setGapToLink(undefined)}
        onSelect={documentId => gapToLink && onResolve(gapToLink, documentId)}
      />
    </>
  );
}
