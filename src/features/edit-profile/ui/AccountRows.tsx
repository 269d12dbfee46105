import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '../../../entities/session';
import {Avatar, ListGroup, ListRow, Sheet} from '../../../shared/ui';
import {ConfirmEmailForm} from './ConfirmEmailForm';
import {NameSheet} from './NameSheet';
import {PasswordSheet} from './PasswordSheet';

type SheetName = 'name' | 'email' | 'password';

export function AccountRows() {
  const {t} = useTranslation('profile');
  const user = useCurrentUser();
  const [openSheet, setOpenSheet] = useState<SheetName>();
  const closeSheet = () => setOpenSheet(undefined);
  const passwordTitle = user.hasPassword
    ? t('password.change')
    : t('password.set');
  return (
    <>
      <ListGroup>
        <ListRow
          leading={<Avatar name={user.displayName} size={56} />}
          title={user.displayName}
          subtitle={user.email}
        />
        {!user.emailConfirmed && (
          <ListRow
            icon="email-alert-outline"
            tone="warning"
            title={t('email.confirm')}
            subtitle={t('email.confirmHint')}
            onPress={() => setOpenSheet('email')}
          />
        )}
        <ListRow
          icon="pencil-outline"
          title={t('name.change')}
          onPress={() => setOpenSheet('name')}
        />
        <ListRow
          icon="lock-outline"
          title={passwordTitle}
          subtitle={user.hasPassword ? undefined : t('password.setHint')}
          onPress={() => setOpenSheet('password')}
        />
      </ListGroup>
      {openSheet === 'name' && <NameSheet onClose={closeSheet} />}
      <Sheet
        visible={openSheet === 'email'}
        title={t('email.confirm')}
        onDismiss={closeSheet}>
        <ConfirmEmailForm onDone={closeSheet} />
      </Sheet>
      {openSheet === 'password' && (
        <PasswordSheet title={passwordTitle} onClose={closeSheet} />
      )}
    </>
  );
}
