import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {Card, Column, Icon, makeStyles, Row, Text} from '../../../shared/ui';
import type {Message} from '../hooks/queries';
import {SourceQuote} from './SourceQuote';

function QuestionBubble({question}: {question: string}) {
  const styles = useStyles();
  return (
    <View style={styles.question}>
      <Text selectable color="onFill">
        {question}
      </Text>
    </View>
  );
}

/** A question with its answer and source, or with the not-covered reply. */
export function Exchange({message}: {message: Message}) {
  const styles = useStyles();
  return (
    <Column>
      <QuestionBubble question={message.question} />
      {message.source ? (
        <Card style={styles.reply}>
          <Text selectable>{message.answer}</Text>
          <SourceQuote source={message.source} />
        </Card>
      ) : (
        <Card tone="warning" style={styles.reply}>
          <Row gap="md" align="flex-start">
            <Icon name="information-outline" size={22} color="warning" />
            <Text color="warning" style={styles.text}>
              {message.answer}
            </Text>
          </Row>
        </Card>
      )}
    </Column>
  );
}

export function PendingExchange({question}: {question: string}) {
  const styles = useStyles();
  const {t} = useTranslation('assistant');
  return (
    <Column>
      <QuestionBubble question={question} />
      <Card style={styles.reply}>
        <Row gap="md" aria-live="polite">
          <ActivityIndicator aria-hidden size={18} />
          <Text color="textSecondary" style={styles.text}>
            {t('chat.searching')}
          </Text>
        </Row>
      </Card>
    </Column>
  );
}

const useStyles = makeStyles(({colors, radii, spacing}) => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primaryFill,
  },
  reply: {width: '90%', gap: spacing.md, borderBottomLeftRadius: spacing.xs},
  text: {flex: 1},
}));
