import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../overlay/ConfirmProvider';

/**
 * Asks for confirmation before the screen is left while `isDirty`. Call the
 * returned `allowLeave` before navigating away after a successful save.
 */
export function useDiscardGuard(isDirty: boolean): {allowLeave: () => void} {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    const shouldLeave =
      isLeaveAllowed.current ||
      (await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        destructive: true,
      }));
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return {
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
  };
}
