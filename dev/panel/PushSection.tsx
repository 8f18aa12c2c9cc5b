import { ListGroup, ListRow, SectionHeader, SwitchRow } from '../../src/app/components';
import { simulateNotificationTap, useFakePush } from '../fakes/push';

export function PushSection({ onDone }: { onDone: () => void }) {
  const { isAllowed, wasPrompted, notifications } = useFakePush();
  return (
    <>
      <SectionHeader title="Push notifications" />
      <ListGroup>
        <SwitchRow
          title="Allow push notifications"
          subtitle={wasPrompted ? 'The app has asked' : 'The app has not asked yet'}
          value={isAllowed}
          onChange={(value) => useFakePush.setState({ isAllowed: value })}
        />
        {notifications.map((notification, index) => (
          <ListRow
            key={index}
            icon="notifications-outline"
            title={notification.text}
            onPress={() => {
              onDone();
              simulateNotificationTap(notification);
            }}
          />
        ))}
      </ListGroup>
    </>
  );
}
