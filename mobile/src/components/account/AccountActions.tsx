import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import { Button } from '../ui/Button.tsx';
import { DeletionDialog } from './DeletionDialog.tsx';
import { SignOut } from './SignOut.tsx';

export function AccountActions() {
  const { t } = useTranslation('account');
  const [deleting, setDeleting] = useState(false);
  return (
    <View style={layout.stack}>
      <SignOut />
      <Button kind="outline" icon="trash-outline" label={t('deletion.action')} onPress={() => setDeleting(true)} />
      {deleting && <DeletionDialog onCancel={() => setDeleting(false)} />}
    </View>
  );
}
