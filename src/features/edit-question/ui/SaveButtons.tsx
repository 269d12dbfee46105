import {useTranslation} from 'react-i18next';
import type {Question} from '../../../entities/question';
import {Button, makeStyles, Row} from '../../../shared/ui';
import type {SaveAction} from '../hooks/useQuestionEditor';

interface Props {
  /** Undefined for a new question. */
  status: Question['status'] | undefined;
  pendingAction: SaveAction | undefined;
  onSubmit: (action: SaveAction) => void;
}

export function SaveButtons({status, pendingAction, onSubmit}: Props) {
  const {t} = useTranslation(['content', 'common']);
  const styles = useStyles();
  const buildProps = (action: SaveAction) => ({
    busy: pendingAction === action,
    disabled: pendingAction !== undefined,
    onPress: () => onSubmit(action),
    style: action === 'save' ? styles.shortButton : styles.longButton,
  });
  const isDraft = status === 'draft';
  return (
    <Row align="stretch">
      {status === undefined && (
        <Button
          {...buildProps('addAnother')}
          variant="secondary"
          label={t('questionEditor.saveAndAddAnother')}
        />
      )}
      <Button
        {...buildProps('save')}
        variant={isDraft ? 'secondary' : 'primary'}
        label={t('common:actions.save')}
      />
      {isDraft && (
        <Button
          {...buildProps('approve')}
          label={t('questionEditor.saveAndApprove')}
        />
      )}
    </Row>
  );
}

const useStyles = makeStyles(() => ({
  shortButton: {flexGrow: 1, flexShrink: 0},
  longButton: {flexGrow: 1},
}));
