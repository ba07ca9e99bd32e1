import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object, string } from 'yup';
import { isTransientError } from '@/api/errors';
import { useStartSessionMutation } from '@/api/session';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/form/ErrorNotice';
import { buildEmailRule } from '@/components/form/rules';
import { TextField } from '@/components/form/TextField';
import { Logo } from '@/components/Logo';
import { ScrollScreen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { translateError } from '@/lang/translateError';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const signOutReason = useAppSelector((state) => state.session.signOutReason);
  const [startSession, { error, isLoading, isUninitialized }] = useStartSessionMutation();

  const schema = object({
    email: buildEmailRule(t),
    password: string().required(t('auth.passwordRequired')),
  });
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const submit = handleSubmit((data) => startSession({ url: '/auth/login', data }));

  const isRetryable = error !== undefined && isTransientError(error);
  const refusal = isUninitialized ? signOutReason && { code: signOutReason } : !isRetryable && error;
  const toast = isRetryable
    ? { message: translateError(t, error), action: { label: t('common.retry'), onPress: submit } }
    : undefined;

  return (
    <ScrollScreen toast={toast}>
      <View style={styles.page}>
        <View style={styles.brand}>
          <Logo size={72} />
          <Text variant="largeTitle" role="heading" style={styles.name}>
            Tillsight
          </Text>
          <Text color="secondaryText" align="center">
            {t('auth.tagline')}
          </Text>
        </View>
        <ErrorNotice error={refusal} />
        <TextField
          control={control}
          name="email"
          label={t('auth.email')}
          inputMode="email"
          autoComplete="username"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <TextField
          control={control}
          name="password"
          label={t('auth.password')}
          isPassword
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={() => submit()}
        />
        <Button label={t('auth.signIn')} isBusy={isLoading} onPress={submit} style={styles.submit} />
        <View style={styles.links}>
          <Button
            variant="link"
            label={t('auth.forgotPassword')}
            onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
          />
          <Button
            variant="link"
            label={t('auth.haveInvitation')}
            onPress={() => navigation.navigate('AcceptInvitation')}
          />
        </View>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: 16, paddingHorizontal: 8, paddingTop: 16, paddingBottom: 24 },
  brand: { alignItems: 'center', gap: 6, marginBottom: 16 },
  name: { marginTop: 10 },
  submit: { marginTop: 6 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12, marginTop: -6 },
});
