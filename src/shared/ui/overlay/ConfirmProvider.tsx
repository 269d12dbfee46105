import {createContext, useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useRequiredContext} from '../../lib';
import {Button} from '../controls/Button';
import {Column} from '../primitives/Box';
import {Text} from '../primitives/Text';
import {makeStyles} from '../theme';
import {Dialog} from './Dialog';

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);
ConfirmContext.displayName = 'ConfirmContext';

export function ConfirmProvider({children}: {children: ReactNode}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const [request, setRequest] = useState<ConfirmRequest>();
  const confirm = useCallback<Confirm>(
    options => new Promise(resolve => setRequest({...options, resolve})),
    [],
  );

  function settleRequest(isConfirmed: boolean) {
    request?.resolve(isConfirmed);
    setRequest(undefined);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Dialog title={request.title} onDismiss={() => settleRequest(false)}>
          {request.message ? (
            <Text color="textSecondary">{request.message}</Text>
          ) : null}
          <Column gap="sm" style={styles.actions}>
            <Button
              label={request.confirmLabel}
              variant={request.destructive ? 'danger' : 'primary'}
              onPress={() => settleRequest(true)}
            />
            <Button
              label={request.cancelLabel ?? t('actions.cancel')}
              variant="secondary"
              onPress={() => settleRequest(false)}
            />
          </Column>
        </Dialog>
      )}
    </ConfirmContext>
  );
}

/** Returns a function that opens a dialog and resolves to whether it was confirmed. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext);
}

const useStyles = makeStyles(({spacing}) => ({
  actions: {marginTop: spacing.sm},
}));
