import {useTranslation} from 'react-i18next';
import {
  PeriodField,
  PersonField,
  useTrainingRecordForm,
} from '../../features/export-csv';
import {useMembers} from '../../features/manage-members';
import type {StackScreenProps} from '../../shared/navigation';
import {
  Card,
  Column,
  IconTile,
  QueryView,
  Row,
  Screen,
  StackHeader,
  SubmitButton,
  Text,
} from '../../shared/ui';

export function TrainingRecordScreen({
  route,
}: StackScreenProps<'TrainingRecord'>) {
  const {t} = useTranslation('transfer');
  const query = useMembers();
  const {control, submit} = useTrainingRecordForm(route.params?.memberId);
  return (
    <Screen
      header={<StackHeader title={t('record.title')} />}
      footer={
        query.data && (
          <SubmitButton
            control={control}
            label={t('record.submit')}
            onPress={submit}
          />
        )
      }
      onRefresh={query.refetch}>
      <QueryView query={query}>
        {members => (
          <Column gap="lg">
            <Card>
              <Row gap="md">
                <IconTile icon="clipboard-check-outline" tone="success" />
                <Column fill>
                  <Text variant="small" color="textSecondary">
                    {t('record.intro')}
                  </Text>
                </Column>
              </Row>
            </Card>
            <PersonField control={control} members={members} />
            <PeriodField control={control} />
          </Column>
        )}
      </QueryView>
    </Screen>
  );
}
