import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import type { Option } from '@/components/OptionSheet';
import { SelectPill } from '@/components/SelectPill';
import { changeFirstLevel, LEVELS, SECOND_LEVELS, type Level, type LevelChoice } from './levelChoice';

interface Props {
  choice: LevelChoice;
  onChange(choice: LevelChoice): void;
}

export function LevelPicker({ choice, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const buildOption = (level: Level): Option<Level> => ({ value: level, label: t(`levels.names.${level}`) });
  return (
    <View style={styles.row}>
      <SelectPill
        title={t('levels.firstLevel')}
        options={LEVELS.map(buildOption)}
        value={choice.level1}
        onChange={(level1) => onChange(changeFirstLevel(choice, level1))}
      />
      <Icon name="arrow-right" size={16} color="secondaryText" />
      <SelectPill<Level | null>
        title={t('levels.secondLevel')}
        options={[...SECOND_LEVELS[choice.level1].map(buildOption), { value: null, label: t('levels.noSecondLevel') }]}
        value={choice.level2}
        onChange={(level2) => onChange({ ...choice, level2 })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
