import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeForm } from '@/components/form/CodeForm';
import { FormScreen } from '@/components/form/FormScreen';

export function AcceptInvitationScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <FormScreen title={t('auth.invitationTitle')} icon="email-open" introduction={t('auth.invitationIntroduction')}>
      <CodeForm
        url="/auth/invitations/accept"
        codeLabel={t('auth.invitationCode')}
        submitLabel={t('auth.createAccount')}
      />
    </FormScreen>
  );
}
