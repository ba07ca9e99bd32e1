import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useDevice } from '@/device/DeviceContext';

interface Props {
  message: string;
  secret: string;
  onDone(): void;
}

/** A code or key that the server returns only once. */
export function SecretView({ message, secret, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  return (
    <>
      <Text color="secondaryText">{message}</Text>
      <Card>
        <Text selectable variant="figure" weight="medium" align="center" testID="secret">
          {secret}
        </Text>
      </Card>
      <Button
        variant="secondary"
        icon="export-variant"
        label={t('common.share')}
        onPress={() => sharing.shareText(secret)}
      />
      <Button label={t('common.done')} onPress={onDone} />
    </>
  );
}
