import {useTranslation} from 'react-i18next';
import {TemplateButton} from '../../features/export-csv';
import {
  ColumnGuide,
  ImportPreview,
  ImportSummary,
  useQuestionImport,
} from '../../features/import-questions';
import {translateError} from '../../shared/i18n';
import {Banner, Button, Screen, StackHeader, Text} from '../../shared/ui';

export function ImportQuestionsScreen() {
  const {t} = useTranslation('transfer');
  const {
    fileName,
    rows,
    previewError,
    isChecking,
    isImporting,
    importedCount,
    pickFile,
    importFile,
  } = useQuestionImport();
  const header = <StackHeader title={t('import.title')} />;

  if (importedCount !== undefined) {
    return (
      <Screen header={header}>
        <ImportSummary questionCount={importedCount} />
      </Screen>
    );
  }
  if (rows) {
    return (
      <ImportPreview
        fileName={fileName}
        rows={rows}
        isImporting={isImporting}
        onImport={importFile}
        onPickFile={pickFile}
      />
    );
  }
  const footer = (
    <>
      {previewError && (
        <Banner
          tone="error"
          title={fileName}
          message={translateError(previewError)}
        />
      )}
      <Button
        icon="tray-arrow-up"
        label={t('import.choose')}
        busy={isChecking}
        onPress={pickFile}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Text variant="small" color="textSecondary">
        {t('import.intro')}
      </Text>
      <TemplateButton />
      <ColumnGuide />
    </Screen>
  );
}
