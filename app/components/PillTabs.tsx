import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePageMetrics } from '@/config/layout';
import type { IconName } from './Icon';
import { Pill } from './Pill';

/** The average width that a pill with a short label needs, its gap included. */
const MIN_PILL_WIDTH = 57;

interface Props<Value> {
  /** An option with an `icon` shows only that, and its label is spoken. */
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange(value: Value): void;
}

/** A choice among a few values. The pills share one line, or two even ones when they do not fit, so none is hidden. */
export function PillTabs<Value>({ options, value, onChange }: Props<Value>): ReactElement {
  const { contentWidth, fontScale } = usePageMetrics();
  const needsTwoLines = options.length * MIN_PILL_WIDTH * fontScale > contentWidth;
  const minSize = needsTwoLines && { minWidth: contentWidth / (Math.ceil(options.length / 2) + 1) };
  return (
    <View role="tablist" style={styles.row}>
      {options.map((option) => (
        <Pill
          key={option.label}
          role={option.icon ? 'button' : 'tab'}
          aria-label={option.label}
          label={option.icon ? undefined : option.label}
          icon={option.icon}
          aria-selected={option.value === value}
          isActive={option.value === value}
          isCompact
          onPress={() => onChange(option.value)}
          style={[(needsTwoLines || !option.icon) && styles.stretched, minSize]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  stretched: { flexGrow: 1 },
});
