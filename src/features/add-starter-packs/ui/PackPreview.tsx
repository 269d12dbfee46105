import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {AnswerCard} from '../../../entities/question';
import {Banner, SectionTitle, Text} from '../../../shared/ui';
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
          {questions.map(question => (
            <AnswerCard key={question.statement} question={question} />
          ))}
        </Fragment>
      ))}
    </>
  );
}
