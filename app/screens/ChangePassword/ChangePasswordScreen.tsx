import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { useChangePasswordMutation } from '@/api/session';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/form/ErrorNotice';
import { FormScreen } from '@/components/form/FormScreen';
import { NewPasswordField } from '@/components/form/NewPasswordField';
import { buildNewPasswordRule } from '@/components/form/rules';
import { TextField } from '@/components/form/TextField';
import { MessageState } from '@/components/MessageState';
import { ScrollScreen } from '@/components/Screen';
import type { RootScreenProps } from '@/navigation/routes';

export function ChangePasswordScreen({ navigation }: RootScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const [changePassword, { error, isLoading, isSuccess }] = useChangePasswordMutation();
  const schema = object({
    current_password: string().required(t('auth.passwordRequired')),
    new_password: buildNewPasswordRule(t),
  });
  const { control, handleSubmit, setFocus } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { current_password: '', new_password: '' },
  });
  const submit = handleSubmit((change) => changePassword(change));

  if (isSuccess) {
    return (
      <ScrollScreen header={{ title: t('auth.changePassword'), isPushed: true }}>
        <MessageState
          icon="lock-check"
          title={t('auth.passwordChanged')}
          message={t('auth.otherDevicesSignedOut')}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      </ScrollScreen>
    );
  }
  return (
    <FormScreen title={t('auth.changePassword')} icon="lock" introduction={t('auth.changeIntroduction')}>
      <TextField
        control={control}
        name="current_password"
        label={t('auth.currentPassword')}
        isPassword
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('new_password')}
      />
      <NewPasswordField control={control} name="new_password" onSubmit={submit} />
      <ErrorNotice error={error} />
      <Button label={t('auth.setPassword')} isBusy={isLoading} onPress={submit} />
    </FormScreen>
  );
}
