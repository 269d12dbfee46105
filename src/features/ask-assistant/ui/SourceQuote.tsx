import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../shared/api';
import {Button, Column, Icon, makeStyles, Row, Text} from '../../../shared/ui';

const LONG_EXCERPT_LENGTH = 240;
const COLLAPSED_LINE_COUNT = 4;

export function SourceQuote({source}: {source: Schemas['AssistantSource']}) {
  const styles = useStyles();
  const {t} = useTranslation('assistant');
  const [isExpanded, setIsExpanded] = useState(false);
  const {documentId, fileName, page, excerpt} = source;
  const isLong = excerpt.length > LONG_EXCERPT_LENGTH;
  return (
    <Column gap="xs" style={styles.quote}>
      <Row gap="xs" align="flex-start">
        <Icon name="file-document-outline" size={18} color="primary" />
        <Text variant="smallStrong" color="primary" style={styles.fileName}>
          {page ? t('chat.sourceWithPage', {fileName, page}) : fileName}
        </Text>
      </Row>
      <Text
        variant="small"
        color="textSecondary"
        numberOfLines={
          isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined
        }>
        {`“${excerpt}”`}
      </Text>
      {!documentId && (
        <Text variant="captionStrong" color="warning">
          {t('chat.sourceRemoved')}
        </Text>
      )}
      {isLong && (
        <Button
          compact
          variant="text"
          label={t(isExpanded ? 'chat.hidePassage' : 'chat.showPassage')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Column>
  );
}

const useStyles = makeStyles(({colors, radii, spacing}) => ({
  quote: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  fileName: {flex: 1},
  toggle: {alignSelf: 'flex-start', marginVertical: -spacing.sm},
}));
