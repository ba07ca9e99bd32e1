import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Notice } from './Notice';
import { Text } from './Text';

interface Props {
  isVisible: boolean;
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onClose(): void;
  isBusy?: boolean;
  errorMessage?: string;
}

/** Confirms a destructive action. */
export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  isBusy,
  errorMessage,
  ...sheet
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet {...sheet}>
      <Text color="secondaryText">{message}</Text>
      {errorMessage !== undefined && <Notice tone="negative" icon="alert-circle-outline" message={errorMessage} />}
      <Button variant="destructive" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      <Button variant="secondary" label={t('common.cancel')} onPress={sheet.onClose} />
    </BottomSheet>
  );
}
