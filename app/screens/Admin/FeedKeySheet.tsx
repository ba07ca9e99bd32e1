import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReplaceFeedKeyMutation } from '@/api/admin';
import { FormSheet } from '@/components/form/FormSheet';
import { SecretView } from './SecretView';

export function FeedKeySheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [replaceFeedKey, { data, error, isLoading }] = useReplaceFeedKeyMutation();
  return (
    <FormSheet
      title={t('admin.feed.newKeyTitle')}
      onClose={onClose}
      confirmation={
        !data && {
          title: t('admin.feed.replaceTitle'),
          message: t('admin.feed.replaceMessage'),
          confirmLabel: t('admin.feed.replaceKey'),
          error,
          isBusy: isLoading,
          onConfirm: () => replaceFeedKey(undefined),
          // Closing during the request would lose the new key.
          onCancel: () => !isLoading && onClose(),
        }
      }
    >
      {data && <SecretView message={t('admin.feed.newKeyMessage')} secret={data.feed_key} onDone={onClose} />}
    </FormSheet>
  );
}
