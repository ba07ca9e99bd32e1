import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { OptionSheet, type OptionSheetProps } from './OptionSheet';
import { Pill } from './Pill';

interface Props<Value> extends Pick<OptionSheetProps<Value>, 'title' | 'options' | 'value' | 'onChange'> {
  testID?: string;
}

/** A pill that shows the selected option and opens the others in a sheet. It shrinks in a row. */
export function SelectPill<Value>({ testID, ...sheet }: Props<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = sheet.options.find((option) => option.value === sheet.value);
  const pillLabel = selectedOption?.label ?? sheet.title;
  return (
    <>
      <Pill
        aria-label={`${sheet.title}: ${pillLabel}`}
        label={pillLabel}
        icon={selectedOption?.icon}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
        style={styles.pill}
        testID={testID}
      />
      <OptionSheet {...sheet} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  pill: { flexShrink: 1 },
});
