import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '@/config/theme';
import { useFormat } from '@/format/FormatContext';
import { useIsLicenceActive, useProfile } from '@/store/hooks';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

export function CompanyCard(): ReactElement {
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

const useStyles = createThemedStyles((colors) => ({
  company: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 18, backgroundColor: colors.primaryFill },
  companyTexts: { flex: 1, gap: 2 },
}));
