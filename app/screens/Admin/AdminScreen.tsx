import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetAdminCompanyQuery, useListUsersQuery } from '@/api/admin';
import { CompanyCard } from '@/components/CompanyCard';
import { MessageState } from '@/components/MessageState';
import { PillTabs } from '@/components/PillTabs';
import { ScrollScreen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useRefreshControl } from '@/components/useRefreshControl';
import { translateError } from '@/lang/translateError';
import type { RootScreenProps } from '@/navigation/routes';
import { FeedSection } from './FeedSection';
import { ShopsSection } from './ShopsSection';
import { UsersSection } from './UsersSection';

const SECTIONS = ['users', 'shops', 'feed'] as const;

export function AdminScreen({ route }: RootScreenProps<'Admin'>): ReactElement {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>(route.params?.section ?? 'users');
  const companyQuery = useGetAdminCompanyQuery(undefined);
  const usersQuery = useListUsersQuery(undefined);
  const refetch = () => Promise.all([companyQuery.refetch(), usersQuery.refetch()]);
  const refreshControl = useRefreshControl(refetch);

  const company = companyQuery.data;
  const users = usersQuery.data?.users;
  const error = companyQuery.error ?? usersQuery.error;
  const retry = { label: t('common.retry'), onPress: refetch, isBusy: companyQuery.isFetching };
  const toast = error && company && users ? { message: translateError(t, error), action: retry } : undefined;

  function renderSection(): ReactElement {
    if (!company || !users) {
      return error ? (
        <MessageState
          icon="cloud-off-outline"
          title={translateError(t, error)}
          message={t('admin.loadFailed')}
          action={retry}
        />
      ) : (
        <Skeleton blocks={['rows']} />
      );
    }
    switch (section) {
      case 'users':
        return <UsersSection users={users} shops={company.shops} />;
      case 'shops':
        return <ShopsSection shops={company.shops} />;
      case 'feed':
        return <FeedSection company={company} />;
    }
  }

  return (
    <ScrollScreen header={{ title: t('screens.admin'), isPushed: true }} refreshControl={refreshControl} toast={toast}>
      <CompanyCard />
      <PillTabs
        options={SECTIONS.map((value) => ({ value, label: t(`admin.tabs.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      {renderSection()}
    </ScrollScreen>
  );
}
