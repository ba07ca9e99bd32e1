import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { PILL_HEIGHT, radius, TOUCH_TARGET } from '@/config/layout';
import { createThemedStyles } from '@/config/theme';
import { Icon } from './Icon';
import { OptionSheet } from './OptionSheet';
import { Pill } from './Pill';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type FilterOption = Schemas['FilterOption'];

interface Props {
  dimension: 'group' | 'brand';
  /** Undefined while a response loads; the previous options stay available. */
  options: FilterOption[] | undefined;
  /** Undefined selects all. It carries its own name, because a later response may not list it. */
  value: FilterOption | undefined;
  onChange(value: FilterOption | undefined): void;
}

/** Narrows the figures to one group or brand. While it is set, it has a button that clears it. */
export function FilterPill({ dimension, options, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [loadedOptions, setLoadedOptions] = useState(options ?? []);
  if (options && options !== loadedOptions) setLoadedOptions(options);

  const isValueListed = !value || loadedOptions.some(({ code }) => code === value.code);
  const choices = isValueListed ? loadedOptions : [value, ...loadedOptions];
  const title = t(`filters.${dimension}.title`);
  const allLabel = t(`filters.${dimension}.all`);
  const label = `${title}: ${value?.name ?? allLabel}`;
  const openSheet = () => setIsOpen(true);

  return (
    <View style={styles.container}>
      {value ? (
        <>
          <View style={styles.fill} />
          <Touchable aria-label={label} onPress={openSheet} style={styles.label}>
            <Text variant="label" weight="medium" color="onPrimary" numberOfLines={1}>
              {label}
            </Text>
          </Touchable>
          <Touchable
            aria-label={t(`filters.${dimension}.clear`)}
            onPress={() => onChange(undefined)}
            style={styles.clear}
          >
            <Icon name="close" size={17} color="onPrimary" />
          </Touchable>
        </>
      ) : (
        <Pill aria-label={label} label={allLabel} trailingIcon="chevron-down" onPress={openSheet} />
      )}
      <OptionSheet
        isVisible={isOpen}
        title={title}
        options={[{ value: null, label: allLabel }, ...choices.map(({ code, name }) => ({ value: code, label: name }))]}
        value={value?.code ?? null}
        onChange={(chosenCode) => onChange(choices.find(({ code }) => code === chosenCode))}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

const FILL_INSET = (TOUCH_TARGET - PILL_HEIGHT) / 2;

const useStyles = createThemedStyles((colors) => ({
  container: { flexDirection: 'row', alignSelf: 'flex-start', maxWidth: '100%' },
  // One background for both buttons, whose touch targets are taller than the pill.
  fill: {
    position: 'absolute',
    top: FILL_INSET,
    bottom: FILL_INSET,
    left: 0,
    right: 0,
    borderRadius: radius.round,
    backgroundColor: colors.primaryFill,
  },
  label: { flexShrink: 1, justifyContent: 'center', paddingLeft: 13, paddingVertical: FILL_INSET, marginRight: -8 },
  clear: { alignItems: 'center', justifyContent: 'center' },
}));
