import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../hooks/account/useLeaving.ts';
import { Button, type ButtonProps } from '../ui/Button.tsx';
import { Dialog } from '../ui/Dialog.tsx';

export function SignOut({ kind = 'outline' }: Pick<ButtonProps, 'kind'>) {
  const { t } = useTranslation('account');
  const { ask, unsent, stay, anyway } = useSignOut();
  return (
    <>
      <Button kind={kind} icon="log-out-outline" label={t('signOut.action')} busy={ask.busy} onPress={ask.run} />
      {unsent > 0 && (
        <Dialog
          icon="cloud-offline-outline"
          title={t('signOut.title')}
          text={t('signOut.text', { count: unsent })}
          cancel={{ label: t('signOut.stay'), onPress: stay }}
          confirm={{ label: t('signOut.anyway'), busy: anyway.busy, onPress: anyway.run }}
        />
      )}
    </>
  );
}
