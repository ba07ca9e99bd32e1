import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CompanyCard } from '@/components/CompanyCard';
import { ListCard } from '@/components/ListCard';
import { MenuRow } from '@/components/MenuRow';
import { ScrollScreen } from '@/components/Screen';
import { SCREEN_ICONS } from '@/navigation/icons';
import { selectUserExports } from '@/store/exports';
import { useAppSelector, useProfile } from '@/store/hooks';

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
