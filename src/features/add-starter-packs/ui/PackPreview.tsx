import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AnswerChip,
  Banner,
  Card,
  Row,
  SectionTitle,
  Text,
} from '../../../shared/ui';
import type {StarterPack} from '../hooks/useStarterPacks';
import {EditionNotice} from './EditionNotice';

interface Props {
  pack: StarterPack;
  edition: string;
}

export function PackPreview({pack, edition}: Props) {
  const {t} = useTranslation('transfer');
  return (
    <>
      {pack.added && (
        <Banner tone="success" message={t('packs.alreadyAdded')} />
      )}
      <Text variant="small" color="textSecondary">
        {pack.description}
      </Text>
      <EditionNotice edition={edition} />
      {pack.quizzes.map(({title, questions}) => (
        <Fragment key={title}>
          <SectionTitle title={title} />
          {questions.map(({statement, answer, explanation}) => (
            <Card key={statement}>
              <Text variant="bodyStrong">{statement}</Text>
              <Row>
                <AnswerChip answer={answer} />
              </Row>
              <Text variant="small" color="textSecondary">
                {explanation}
              </Text>
            </Card>
          ))}
        </Fragment>
      ))}
    </>
  );
}
