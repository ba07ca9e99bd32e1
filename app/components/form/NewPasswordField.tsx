import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH } from './rules';
import { TextField } from './TextField';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  onSubmit(): void;
}

export function NewPasswordField<Values extends FieldValues>({ onSubmit, ...field }: Props<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...field}
      label={t('auth.newPassword')}
      hint={t('auth.passwordRule', { count: MIN_PASSWORD_LENGTH })}
      isPassword
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      enterKeyHint="go"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
