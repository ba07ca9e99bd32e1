import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { FittedText } from '@/components/FittedText';
import { IconTile } from '@/components/IconTile';
import { TileGrid, useTileWidth } from '@/components/MetricTile';
import { SectionHeader } from '@/components/SectionHeader';
import { SCREEN_ICONS } from '@/navigation/icons';

/** The icon, the gap and the paddings. */
const TILE_CHROME_WIDTH = 64;

export function StatisticAreas(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const width = useTileWidth();

  const areas = [
    { icon: SCREEN_ICONS.profitability, label: t('screens.profitability'), open: () => navigate('Profitability') },
    { icon: SCREEN_ICONS.levels, label: t('home.byLevels'), open: () => navigate('Main', { screen: 'Levels' }) },
    {
      icon: SCREEN_ICONS.cashDesks,
      label: t('screens.cashDesks'),
      open: () => navigate('Main', { screen: 'CashDesks' }),
    },
    { icon: SCREEN_ICONS.sales, label: t('screens.sales'), open: () => navigate('Main', { screen: 'Sales' }) },
    { icon: SCREEN_ICONS.flyers, label: t('screens.flyers'), open: () => navigate('Flyers') },
    { icon: SCREEN_ICONS.stock, label: t('screens.stock'), open: () => navigate('Stock') },
    { icon: SCREEN_ICONS.inventory, label: t('home.inventory'), open: () => navigate('Inventory') },
    { icon: SCREEN_ICONS.guarantees, label: t('screens.guarantees'), open: () => navigate('Guarantees') },
  ];

  return (
    <>
      <SectionHeader title={t('home.statistics')} />
      <TileGrid>
        {areas.map(({ icon, label, open }) => (
          <Card key={label} onPress={open} style={[styles.area, { width }]}>
            <IconTile icon={icon} />
            <FittedText variant="label" weight="medium" maxWidth={width - TILE_CHROME_WIDTH}>
              {label}
            </FittedText>
          </Card>
        ))}
      </TileGrid>
    </>
  );
}

const styles = StyleSheet.create({
  area: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10, paddingRight: 8 },
});
