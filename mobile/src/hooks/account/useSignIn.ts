import { signInApi } from '@cma/core/api/signIn.ts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { signIn } from '../../store/signIn.ts';
import { toast } from '../../store/toast.ts';
import { useAction } from '../useAction.ts';
import { useFetched } from '../useFetched.ts';

const useServer = () => useStore(signIn.state, ({ server }) => server);

export const useCodeSentTo = () => useStore(signIn.state, ({ codeSentTo }) => codeSentTo);

export function useEmailForm() {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInApi.byEmail.body),
    defaultValues: { email: '' },
  });
  const byEmail = useAction(({ email }: { email: string }) => signIn.byEmail(email));
  const byProvider = useAction(signIn.byProvider);
  const returning = useFetched(signIn.resumeProvider);
  return {
    control,
    byEmail,
    byProvider,
    provider: useServer()?.socialProvider,
    error: byEmail.error ?? byProvider.error ?? returning.error,
    submit: () => void handleSubmit((values) => byEmail.run(values))(),
  };
}

export function useCodeForm(email: string) {
  const { t } = useTranslation('account');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInApi.byCode.body),
    defaultValues: { email, code: '' },
  });
  const [latest, setLatest] = useState<'check' | 'resend'>('check');
  const check = useAction((values: { email: string; code: string }) =>
    signIn.byCode(values).finally(() => setLatest('check')),
  );
  const resend = useAction(async () => {
    setLatest('resend');
    await signIn.byEmail(email);
    toast.show(t('code.resent'));
  });
  return {
    control,
    error: { check, resend }[latest].error,
    giveUp: signIn.giveUpCode,
    check,
    resend,
    printed: useServer()?.mailsCodes === false,
    submit: () => void handleSubmit((values) => check.run(values))(),
  };
}
