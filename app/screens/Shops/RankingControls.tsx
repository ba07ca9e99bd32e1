import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SelectPill } from '@/components/SelectPill';
import { RANKINGS, type Ranking } from './ranking';

interface Props {
  ranking: Ranking;
  onChangeRanking(ranking: Ranking): void;
  /** The formatted cutoff hour. It is undefined when the period has no same-hour comparison. */
  cutoffTime: string | undefined;
  isSameHour: boolean;
  onChangeSameHour(isSameHour: boolean): void;
}

export function RankingControls(props: Props): ReactElement {
  const { ranking, onChangeRanking, cutoffTime: time, isSameHour, onChangeSameHour } = props;
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <SelectPill
        title={t('shops.rankBy')}
        options={RANKINGS.map((value) => ({ value, label: t(`shops.rankings.${value}`) }))}
        value={ranking}
        onChange={onChangeRanking}
      />
      {time !== undefined && (
        <SelectPill
          title={t('shops.compareWith')}
          options={[
            { value: true, label: t('shops.sameHour', { time }), caption: t('shops.sameHourHint', { time }) },
            { value: false, label: t('shops.wholeDay'), caption: t('shops.wholeDayHint') },
          ]}
          value={isSameHour}
          onChange={onChangeSameHour}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
