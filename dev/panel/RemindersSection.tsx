import { ListGroup, ListRow, SectionHeader } from '../../src/app/components';
import { simulateReminderTap, useScheduledReminders } from '../fakes/browserReminders';

export function RemindersSection({ onDone }: { onDone: () => void }) {
  const reminders = useScheduledReminders((state) => state.reminders);
  if (reminders.length === 0) return null;
  return (
    <>
      <SectionHeader title="Scheduled reminders" />
      <ListGroup>
        {reminders.map(({ slot, time }) => (
          <ListRow
            key={slot}
            title={`Tap the ${slot} reminder`}
            value={time}
            onPress={() => {
              onDone();
              simulateReminderTap(slot);
            }}
          />
        ))}
      </ListGroup>
    </>
  );
}
