import { useTranslation } from 'react-i18next';
import type { Creation } from '../../hooks/practice/useCreation.ts';
import { Button, type ButtonProps } from '../ui/Button.tsx';
import { Notice } from '../ui/Notice.tsx';

/** The button that starts a test, under whatever stands in its way. */
export function StartBar({ creation: { online, freeTestUsed }, ...button }: ButtonProps & { creation: Creation }) {
  const { t } = useTranslation('practice');
  return (
    <>
      {!online && <Notice icon="cloud-offline-outline" text={t('setUp.offline')} />}
      {online && freeTestUsed && <Notice tone="info" text={t('setUp.freeTestUsed')} />}
      <Button {...button} disabled={!online} />
    </>
  );
}
