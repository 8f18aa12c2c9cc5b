import { useTranslation } from 'react-i18next';
import { RefreshControl, SectionList } from 'react-native';
import type { Circle } from '../../../api/circle';
import { refreshCircle } from '../../../store/circleCache';
import {
  Button,
  EmptyState,
  screenContentStyle,
  SectionHeader,
  useRefreshProps,
} from '../../components';
import { MemberCard } from './MemberCard';
import { PrivacyCard } from './PrivacyCard';

export function RequestsTab({ circle, onFind }: { circle: Circle; onFind: () => void }) {
  const { t } = useTranslation();
  const refreshProps = useRefreshProps(refreshCircle);
  const sections = [
    { key: 'incoming', data: circle.incomingRequests },
    { key: 'outgoing', data: circle.outgoingRequests },
    { key: 'blocked', data: circle.blockedMembers },
  ] as const;
  return (
    <SectionList
      sections={sections.filter((section) => section.data.length > 0)}
      keyExtractor={(member) => member.id}
      renderSectionHeader={({ section }) => (
        <SectionHeader title={t(`circle.requests.${section.key}`)} />
      )}
      renderItem={({ item, section }) => <MemberCard member={item} relationship={section.key} />}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={screenContentStyle}
      refreshControl={<RefreshControl {...refreshProps} />}
      ListFooterComponent={circle.incomingRequests.length > 0 ? <PrivacyCard /> : null}
      ListEmptyComponent={
        <EmptyState
          icon="mail-open"
          tone="violet"
          title={t('circle.requests.emptyTitle')}
          message={t('circle.requests.emptyMessage')}
        >
          <Button variant="tonal" label={t('circle.friends.find')} onPress={onFind} />
        </EmptyState>
      }
    />
  );
}
