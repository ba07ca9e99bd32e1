import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { DivergingBars, type DivergingBar } from '@/components/charts/DivergingBars';
import { MeasureSelect } from '@/components/charts/MeasureSelect';
import { Text } from '@/components/Text';
import { useFormat } from '@/format/FormatContext';
import { roundDecimal } from '@/format/numbers';
import type { Level } from './levelChoice';
import { listMovers, selectMovers } from './movers';

const BAR_COUNT_STEP = 5;
const REMAINDER_KEY = '#remainder';

interface Props {
  data: Schemas['LevelsResponse'];
  onPressRow(rowKey: string): void;
}

/** The largest changes of the margin against last year. Tapping the remainder's bar adds the next largest. */
export function MoversCard({ data, onPressRow }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatCurrency } = useFormat();
  const [level, setLevel] = useState(data.level1);
  const [barCount, setBarCount] = useState(BAR_COUNT_STEP);
  const allMovers = useMemo(() => listMovers(data, level, t), [data, level, t]);
  const { movers, remainder } = selectMovers(allMovers, data.margin_difference, barCount);

  const formatDifference = (difference: string) => formatCurrency(difference, { isSigned: true });
  function buildBar(key: string, label: string, difference: string, onPress: () => void): DivergingBar {
    return { key, label, value: Number(difference), text: formatDifference(difference), onPress };
  }

  const bars = movers.map(({ rowKey, label, difference }) =>
    buildBar(rowKey, label, difference, () => onPressRow(rowKey))
  );
  if (remainder) {
    const label = t('levels.otherMovers', { rowCount: remainder.rowCount });
    bars.push(buildBar(REMAINDER_KEY, label, remainder.difference, () => setBarCount(barCount + BAR_COUNT_STEP)));
  }

  function changeLevel(newLevel: Level) {
    setLevel(newLevel);
    setBarCount(BAR_COUNT_STEP);
  }

  const total = roundDecimal(data.margin_difference, 0);
  return (
    <Card style={styles.card} testID="margin-movers">
      <CardHeader
        title={t('levels.moversTitle')}
        accessory={
          <Text weight="bold" color={total > 0 ? 'positive' : total < 0 ? 'negative' : 'text'}>
            {formatDifference(data.margin_difference)}
          </Text>
        }
      />
      {data.level2 && (
        <View style={styles.levelSelect}>
          <MeasureSelect
            options={[data.level1, data.level2].map((value) => ({ value, label: t(`levels.by.${value}`) }))}
            value={level}
            onChange={changeLevel}
          />
        </View>
      )}
      <DivergingBars bars={bars} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingBottom: 8 },
  // The padding holds the select's touch target, which is taller than its text.
  levelSelect: { flexDirection: 'row', paddingVertical: 12, marginVertical: -10 },
});
