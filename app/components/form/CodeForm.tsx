import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { useStartSessionMutation } from '@/api/session';
import { Button } from '../Button';
import { ErrorNotice } from './ErrorNotice';
import { NewPasswordField } from './NewPasswordField';
import { buildNewPasswordRule } from './rules';
import { TextField } from './TextField';

interface Props {
  url: '/auth/invitations/accept' | '/auth/password-resets/confirm';
  codeLabel: string;
  submitLabel: string;
}

/** Redeems a mailed code with a new password, which signs the user in. */
export function CodeForm({ url, codeLabel, submitLabel }: Props): ReactElement {
  const { t } = useTranslation();
  const [startSession, { error, isLoading }] = useStartSessionMutation();
  const schema = object({ code: string().trim().required(t('auth.codeRequired')), password: buildNewPasswordRule(t) });
  const { control, handleSubmit, setFocus } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { code: '', password: '' },
  });
  const submit = handleSubmit((data) => startSession({ url, data }));

  return (
    <>
      <TextField
        control={control}
        name="code"
        label={codeLabel}
        placeholder="XXXX-XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <NewPasswordField control={control} name="password" onSubmit={submit} />
      <ErrorNotice error={error} />
      <Button label={submitLabel} isBusy={isLoading} onPress={submit} />
    </>
  );
}
