import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../overlay/ConfirmProvider';

function useConfirmDiscard(): () => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      destructive: true,
    });
}

/**
 * Asks for confirmation before the screen is left while `isDirty`. Call the
 * returned `allowLeave` before navigating away after a successful save.
 */
export function useDiscardGuard(isDirty: boolean): {allowLeave: () => void} {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    if (isLeaveAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return {
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
  };
}

/** Wraps a sheet's `onDismiss` so that it asks for confirmation while `isDirty`. */
export function useDismissGuard(isDirty: boolean, onDismiss: () => void) {
  const confirmDiscard = useConfirmDiscard();
  return function requestDismiss() {
    if (isDirty) {
      void confirmDiscard().then(isConfirmed => isConfirmed && onDismiss());
    } else {
      onDismiss();
    }
  };
}
