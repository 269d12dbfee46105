import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../shared/api';
import {
  Button,
  Chip,
  List,
  Row,
  Screen,
  StackHeader,
  Text,
} from '../../../shared/ui';
import {PreviewRow} from './PreviewRow';

interface Props {
  fileName?: string;
  rows: Schemas['ImportRow'][];
  isImporting: boolean;
  onImport: () => void;
  onPickFile: () => void;
}

/** Lists the rows to fix first, so that a long file does not hide them. */
export function ImportPreview({
  fileName,
  rows,
  isImporting,
  onImport,
  onPickFile,
}: Props) {
  const {t} = useTranslation('transfer');
  const validRows = rows.filter(({problem}) => !problem);
  const duplicateRows = rows.filter(({problem}) => problem === 'duplicate');
  const invalidRows = rows.filter(
    ({problem}) => problem && problem !== 'duplicate',
  );
  const canImport = validRows.length > 0;

  const counts = (
    <>
      <Row wrap aria-live="polite">
        <Chip
          tone={canImport ? 'success' : 'warning'}
          label={t('import.ready', {count: validRows.length})}
        />
        {invalidRows.length > 0 && (
          <Chip
            tone="error"
            label={t('import.invalid', {count: invalidRows.length})}
          />
        )}
        {duplicateRows.length > 0 && (
          <Chip
            tone="warning"
            label={t('import.duplicates', {count: duplicateRows.length})}
          />
        )}
      </Row>
      {invalidRows.length > 0 && (
        <Text variant="small" color="textSecondary">
          {t('import.skipNotice')}
        </Text>
      )}
    </>
  );
  const actions = (
    <>
      {canImport && (
        <Button
          label={t('import.submit', {count: validRows.length})}
          busy={isImporting}
          onPress={onImport}
        />
      )}
      <Button
        compact={canImport}
        variant={canImport ? 'text' : 'primary'}
        label={t('import.chooseAnother')}
        disabled={isImporting}
        onPress={onPickFile}
      />
    </>
  );

  return (
    <Screen
      scroll={false}
      header={<StackHeader title={t('import.title')} subtitle={fileName} />}
      footer={actions}>
      <List
        data={[...invalidRows, ...validRows, ...duplicateRows]}
        keyExtractor={({sheetName = '', number}) => `${sheetName}:${number}`}
        renderItem={({item}) => <PreviewRow row={item} />}
        ListHeaderComponent={counts}
      />
    </Screen>
  );
}
