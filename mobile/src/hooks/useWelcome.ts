import { accountApi } from '@cma/core/api/account.ts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { session } from '../store/session.ts';
import { useAction } from './useAction.ts';

export function useWelcome() {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(accountApi.signIn.body),
    defaultValues: { email: '' },
  });
  const { run, busy, error } = useAction(({ email }: { email: string }) => session.signIn(email));
  return { control, busy, error, submit: () => void handleSubmit((values) => run(values))() };
}
