import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { MenuRow } from '@/components/MenuRow';
import { ScrollScreen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { createThemedStyles } from '@/config/theme';
import { useFormat } from '@/format/FormatContext';
import { SCREEN_ICONS } from '@/navigation/icons';
import { selectUserExports } from '@/store/exports';
import { useAppSelector, useIsLicenceActive, useProfile } from '@/store/hooks';

const ROUTES = {
  profitability: 'Profitability',
  forecast: 'Forecast',
  shops: 'Shops',
  flyers: 'Flyers',
  stock: 'Stock',
  inventory: 'Inventory',
  guarantees: 'Guarantees',
  exports: 'Exports',
  admin: 'Admin',
  settings: 'Settings',
} as const;

function CompanyCard(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { company, shops } = useProfile();
  const shopCount = t('common.shopCount', { count: shops.length });
  const summary =
    useIsLicenceActive() && company.licence_expires
      ? t('more.companySummary', { shops: shopCount, date: formatDate(company.licence_expires) })
      : t('more.companySummaryInactive', { shops: shopCount });
  return (
    <Card style={styles.company}>
      <Icon name="domain" size={28} color="onPrimary" />
      <View style={styles.companyTexts}>
        <Text variant="title" color="onPrimary">
          {company.name}
        </Text>
        <Text variant="caption" color="onPrimary">
          {summary}
        </Text>
      </View>
    </Card>
  );
}

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, role, shops } = useProfile();
  const exportCount = useAppSelector(selectUserExports).length;

  const renderRow = (name: keyof typeof ROUTES) => (
    <MenuRow
      icon={SCREEN_ICONS[name]}
      title={t(`screens.${name}`)}
      caption={name === 'exports' ? t('more.savedFiles', { count: exportCount }) : t(`more.captions.${name}`)}
      onPress={() => navigation.navigate(ROUTES[name])}
    />
  );

  return (
    <ScrollScreen header={{ title: t('screens.more'), subtitle: email }}>
      <CompanyCard />
      <ListCard>
        {renderRow('profitability')}
        {renderRow('forecast')}
        {shops.length > 1 && renderRow('shops')}
      </ListCard>
      <ListCard>
        {renderRow('flyers')}
        {renderRow('stock')}
        {renderRow('inventory')}
        {renderRow('guarantees')}
      </ListCard>
      <ListCard>
        {renderRow('exports')}
        {role === 'admin' && renderRow('admin')}
        {renderRow('settings')}
      </ListCard>
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  company: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 18, backgroundColor: colors.primaryFill },
  companyTexts: { flex: 1, gap: 2 },
}));
