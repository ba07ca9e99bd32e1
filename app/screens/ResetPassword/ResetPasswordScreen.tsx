import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useRequestPasswordResetMutation } from '@/api/session';
import { Button } from '@/components/Button';
import { CodeForm } from '@/components/form/CodeForm';
import { ErrorNotice } from '@/components/form/ErrorNotice';
import { FormScreen } from '@/components/form/FormScreen';
import { buildEmailRule } from '@/components/form/rules';
import { TextField } from '@/components/form/TextField';
import type { RootScreenProps } from '@/navigation/routes';

export function ResetPasswordScreen({ route }: RootScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const [hasCode, setHasCode] = useState(false);
  const [requestReset, { error, isLoading, isSuccess, originalArgs }] = useRequestPasswordResetMutation();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(object({ email: buildEmailRule(t) })),
    defaultValues: { email: route.params?.email ?? '' },
  });
  const submit = handleSubmit(async (address) => setHasCode(!(await requestReset(address)).error));

  if (hasCode) {
    const introduction = isSuccess ? t('auth.resetSent', { email: originalArgs?.email }) : t('auth.resetEnterCode');
    return (
      <FormScreen title={t('auth.resetTitle')} icon="email-open" introduction={introduction}>
        <CodeForm
          url="/auth/password-resets/confirm"
          codeLabel={t('auth.resetCode')}
          submitLabel={t('auth.setPassword')}
        />
        <Button variant="link" label={t('auth.requestNewCode')} onPress={() => setHasCode(false)} />
      </FormScreen>
    );
  }
  return (
    <FormScreen title={t('auth.resetTitle')} icon="lock-reset" introduction={t('auth.resetIntroduction')}>
      <TextField
        control={control}
        name="email"
        label={t('auth.email')}
        inputMode="email"
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice error={error} />
      <Button label={t('auth.sendCode')} isBusy={isLoading} onPress={submit} />
      <Button variant="link" label={t('auth.haveCode')} onPress={() => setHasCode(true)} />
    </FormScreen>
  );
}
