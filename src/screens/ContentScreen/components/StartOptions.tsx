import {useTranslation} from 'react-i18next';
import {useProGate} from '../../../features/upgrade-plan';
import {Chip, ListGroup, ListRow} from '../../../shared/ui';
import {useShortcuts, type ShortcutName} from './useShortcuts';

const NAMES: ShortcutName[] = ['starterPack', 'question', 'import', 'manual'];

/** The ways to fill an empty list. `canMakeQuiz` puts "Make a quiz" first. */
export function StartOptions({canMakeQuiz = false}: {canMakeQuiz?: boolean}) {
  const {t} = useTranslation('content');
  const {isPro} = useProGate();
  const {describeShortcut, openShortcut} = useShortcuts();
  const names: ShortcutName[] = canMakeQuiz ? ['quiz', ...NAMES] : NAMES;
  return (
    <ListGroup>
      {names.map(name => (
        <ListRow
          key={name}
          {...describeShortcut(name)}
          trailing={
            name === 'manual' && !isPro ? (
              <Chip label={t('pro')} tone="warning" />
            ) : undefined
          }
          onPress={() => openShortcut(name)}
        />
      ))}
    </ListGroup>
  );
}
