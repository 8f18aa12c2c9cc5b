import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { useIsHistoryComplete } from '../../../store/accountStore';
import { requestSync, useIsOffline } from '../../../store/syncStore';
import { useNewestWeights, type LocalWeight } from '../../../store/weightStore';
import {
  Button,
  EmptyState,
  IconButton,
  Notice,
  Screen,
  screenContentStyle,
  SectionHeader,
  Skeleton,
  TabHeader,
  useRefreshProps,
} from '../../components';
import { HistoryDownloadNotice } from '../../components/HistoryDownloadNotice';
import { useUnits } from '../../hooks/useUnits';
import type { TabScreenProps } from '../../navigation/types';
import { spacing } from '../../styles/theme';
import { GuideOffer } from './GuideOffer';
import { TrendCard } from './TrendCard';
import { useChart } from './useChart';
import { WeightRow } from './WeightRow';

const FIRST_PAGE_SIZE = 30;
/** The rows that fit below the chart on a 390×844 screen. */
const INITIAL_ROW_COUNT = 6;

export function WeightScreen({ navigation, route }: TabScreenProps<'Weight'>) {
  const { t } = useTranslation();
  const unit = useUnits().weightUnit;
  const isOffline = useIsOffline();
  const isHistoryComplete = useIsHistoryComplete();
  const refreshProps = useRefreshProps(requestSync);
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const { data: entries = [], isPending, isError, refetch } = useNewestWeights(limit);
  const chart = useChart(entries);
  const listRef = useRef<FlatList<LocalWeight>>(null);
  useScrollToTop(listRef);

  const newestEntry = entries.at(0);
  const isNewestJustAdded = newestEntry && newestEntry.id === route.params?.addedEntryId;
  useEffect(() => {
    if (isNewestJustAdded) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isNewestJustAdded, newestEntry?.id]);

  // The download runs oldest first, so a partial one would show an old weight as the newest.
  const isLoading = isPending || (!isHistoryComplete && !isOffline);
  const rows = isLoading ? [] : entries;
  const openNewEntry = () =>
    navigation.navigate('WeightEntry', {
      latestWeightKg: isHistoryComplete ? newestEntry?.weightKg : undefined,
    });

  const listHeader = (
    <View style={styles.listHeader}>
      <HistoryDownloadNotice />
      {isError && (
        <Notice
          tone="error"
          message={t('weight.loadError')}
          action={{ label: t('common.actions.retry'), onPress: refetch }}
        />
      )}
      {isLoading && (
        <>
          <Skeleton height={370} />
          <Skeleton height={150} />
        </>
      )}
      {!isLoading && newestEntry && (
        <>
          {isNewestJustAdded && (
            <GuideOffer
              weightKg={newestEntry.weightKg}
              onClose={() => navigation.setParams({ addedEntryId: undefined })}
            />
          )}
          {isHistoryComplete && <TrendCard chart={chart} />}
          <SectionHeader title={t('weight.entries')} />
        </>
      )}
      {!isLoading && !isError && isHistoryComplete && !newestEntry && (
        <EmptyState
          icon="analytics"
          title={t('weight.empty.title')}
          message={t('weight.empty.message')}
        >
          <Button icon="add" label={t('weight.empty.add')} onPress={openNewEntry} />
        </EmptyState>
      )}
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          eyebrow={t('weight.eyebrow')}
          title={t('common.tabs.Weight')}
          action={<IconButton icon="add" label={t('weight.add')} onPress={openNewEntry} />}
        />
      }
    >
      <FlatList
        // A list that mounted empty renders no further rows until scrolling pauses.
        key={rows.length === 0 ? 'empty' : 'filled'}
        ref={listRef}
        data={rows}
        renderItem={({ item, index }) => (
          <WeightRow
            entry={item}
            unit={unit}
            isFirst={index === 0}
            isLast={index === entries.length - 1}
          />
        )}
        ListHeaderComponent={listHeader}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={5}
        onEndReached={() => setLimit(Math.max(limit, 2 * entries.length))}
        onEndReachedThreshold={1}
        contentContainerStyle={[screenContentStyle, styles.list]}
        refreshControl={<RefreshControl {...refreshProps} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  listHeader: { gap: spacing.md, marginBottom: spacing.md },
});
