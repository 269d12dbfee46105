import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../shared/api';
import {Card, Column, Icon, Row, Text} from '../../../shared/ui';

export function SourceCard({source}: {source: Schemas['QuestionSource']}) {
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
        {source.excerpt}
      </Text>
    </Card>
  );
}
