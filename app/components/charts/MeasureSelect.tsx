import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { OptionSheet, type OptionSheetProps } from '../OptionSheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Props<Value> = Pick<OptionSheetProps<Value>, 'options' | 'value' | 'onChange'>;

/** A chart's title that chooses what the chart shows. */
export function MeasureSelect<Value>(props: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('common.chartMeasure');
  const label = props.options.find((option) => option.value === props.value)?.label;
  return (
    <>
      <Touchable aria-label={`${title}: ${label}`} onPress={() => setIsOpen(true)} style={styles.button}>
        <Text variant="label" weight="medium" style={styles.label}>
          {label}
        </Text>
        <Icon name="chevron-down" size={18} color="primary" />
      </Touchable>
      <OptionSheet {...props} title={title} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 2,
    paddingVertical: 12,
    marginVertical: -12,
  },
  label: { flexShrink: 1 },
});
