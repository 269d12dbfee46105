import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../shared/api';
import {Card, Column, Icon, makeStyles, Row, Text} from '../../../shared/ui';

interface Props {
  source: Schemas['QuestionSource'] | Schemas['DraftSource'];
}

/** Shows a question's excerpt, highlighted within its passage when that is known. */
export function SourceCard({source}: Props) {
  const styles = useStyles();
  const {t} = useTranslation('content');
  const name = source.documentName ?? t('questionEditor.deletedSource');
  return (
    <Card>
      <Row gap="xs">
        <Icon name="file-document-outline" size={18} color="primary" />
        <Column fill>
          <Text variant="smallStrong" color="primary">
            {source.page
              ? t('questionEditor.sourcePage', {name, page: source.page})
              : name}
          </Text>
        </Column>
      </Row>
      <Text variant="small" color="textSecondary">
        {'textBefore' in source ? (
          <>
            {source.textBefore}
            <Text variant="smallStrong" style={styles.excerpt}>
              {source.excerpt}
            </Text>
            {source.textAfter}
          </>
        ) : (
          source.excerpt
        )}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(({colors}) => ({
  excerpt: {backgroundColor: colors.warningContainer},
}));
