import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Chip, Row} from '../../../shared/ui';
import {ReportSheet} from './ReportSheet';

export function ReportQuestionButton({questionId}: {questionId: string}) {
  const {t} = useTranslation('content');
  const [step, setStep] = useState<'idle' | 'editing' | 'sent'>('idle');
  return (
    <Row>
      {step === 'sent' ? (
        <Chip icon="flag" label={t('report.reported')} />
      ) : (
        <Button
          compact
          variant="text"
          icon="flag-outline"
          label={t('report.open')}
          onPress={() => setStep('editing')}
        />
      )}
      <ReportSheet
        questionId={questionId}
        visible={step === 'editing'}
        onDismiss={() => setStep('idle')}
        onSent={() => setStep('sent')}
      />
    </Row>
  );
}
