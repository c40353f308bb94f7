import { useOnline } from '../../hooks/useOnline.ts';
import { Button, type ButtonProps } from '../ui/Button.tsx';
import { EditNotices } from './EditNotices.tsx';

/** The button that sends an edit, under the reason that it cannot or did not. */
export function SaveBar({ error, disabled, ...button }: ButtonProps & { error: string | null }) {
  const online = useOnline();
  return (
    <>
      <EditNotices error={error} />
      <Button {...button} disabled={disabled || !online} />
    </>
  );
}
