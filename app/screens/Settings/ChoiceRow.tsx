import { useState, type ReactElement } from 'react';
import type { IconName } from '@/components/Icon';
import { MenuRow } from '@/components/MenuRow';
import { OptionSheet, type OptionSheetProps } from '@/components/OptionSheet';

interface Props<Value> extends Pick<OptionSheetProps<Value>, 'title' | 'options' | 'value' | 'onChange'> {
  icon: IconName;
}

export function ChoiceRow<Value>({ icon, ...sheet }: Props<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const caption = sheet.options.find((option) => option.value === sheet.value)?.label;
  return (
    <>
      <MenuRow icon={icon} title={sheet.title} caption={caption} onPress={() => setIsOpen(true)} />
      <OptionSheet {...sheet} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
