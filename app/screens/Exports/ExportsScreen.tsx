import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { MessageState } from '@/components/MessageState';
import { Screen, usePageStyle } from '@/components/Screen';
import { getFileName } from '@/export/fileNames';
import { useFormat } from '@/format/FormatContext';
import { SCREEN_ICONS } from '@/navigation/icons';
import type { RootScreenProps } from '@/navigation/routes';
import { selectUserExports, type ExportFile } from '@/store/exports';
import { useAppSelector } from '@/store/hooks';
import { ExportSheet } from './ExportSheet';

export function ExportsScreen({ navigation }: RootScreenProps<'Exports'>): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const pageStyle = usePageStyle(false);
  const files = useAppSelector(selectUserExports);
  const [selectedFile, setSelectedFile] = useState<ExportFile>();

  return (
    <Screen header={{ title: t('screens.exports'), isPushed: true }}>
      <FlatList
        data={files}
        keyExtractor={(file) => file.path}
        contentContainerStyle={[pageStyle, styles.list]}
        renderItem={({ item: file }) => (
          <Card style={styles.card}>
            <MenuRow
              icon={SCREEN_ICONS.exports}
              title={getFileName(file.path)}
              caption={t('exportFiles.saved', { time: formatInstant(file.createdAt) })}
              onPress={() => setSelectedFile(file)}
            />
          </Card>
        )}
        ListEmptyComponent={
          <MessageState
            icon={SCREEN_ICONS.exports}
            title={t('exportFiles.emptyTitle')}
            message={t('exportFiles.emptyMessage')}
            action={{ label: t('exportFiles.openProfitability'), onPress: () => navigation.navigate('Profitability') }}
          />
        }
      />
      {selectedFile && <ExportSheet file={selectedFile} onClose={() => setSelectedFile(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8, paddingTop: 4 },
  card: { paddingVertical: 0 },
});
