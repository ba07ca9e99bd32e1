import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Text } from '../Text';
import { ErrorNotice } from './ErrorNotice';

/** A destructive action that waits for the user's consent. */
export interface Confirmation {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
  isBusy?: boolean;
  error?: unknown;
}

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Closing then asks before it discards the input. */
  isDirty?: boolean;
  /** Replaces the content while it is set, because iOS cannot swap one sheet for another. */
  confirmation?: Confirmation | false;
}

/** A sheet for a form or a set of actions. It is open for as long as it is rendered. */
export function FormSheet({ title, subtitle, onClose, isDirty, children, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const discardConfirmation: Confirmation = {
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    onConfirm: onClose,
    onCancel: () => setIsDiscarding(false),
  };
  const confirmation = isDiscarding ? discardConfirmation : props.confirmation;

  return confirmation ? (
    <BottomSheet isVisible title={confirmation.title} onClose={confirmation.onCancel}>
      <Text color="secondaryText">{confirmation.message}</Text>
      <ErrorNotice error={confirmation.error} />
      <Button
        variant="destructive"
        label={confirmation.confirmLabel}
        isBusy={confirmation.isBusy}
        onPress={confirmation.onConfirm}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={confirmation.onCancel} />
    </BottomSheet>
  ) : (
    <BottomSheet isVisible title={title} subtitle={subtitle} onClose={isDirty ? () => setIsDiscarding(true) : onClose}>
      {children}
    </BottomSheet>
  );
}
