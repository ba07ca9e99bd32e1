import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from './Pill';

interface Props<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: Value): void;
  trailingPill?: ReactNode;
}

/** A choice among a few values. The pills share the line, and wrap when they do not fit, so none is hidden. */
export function PillTabs<Value>({ options, value, onChange, trailingPill }: Props<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.row}>
      {options.map((option) => (
        <Pill
          key={option.label}
          role="tab"
          label={option.label}
          aria-selected={option.value === value}
          isActive={option.value === value}
          isCompact
          onPress={() => onChange(option.value)}
          style={styles.pill}
        />
      ))}
      {trailingPill}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 5 },
  pill: { flexGrow: 1 },
});
