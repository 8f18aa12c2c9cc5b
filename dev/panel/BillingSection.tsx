import {
  ChipGroup,
  ListGroup,
  ListRow,
  SectionHeader,
  showSnackbar,
} from '../../src/app/components';
import { describeApiError } from '../../src/app/errorMessages';
import { getProfile } from '../../src/store/accountStore';
import {
  addRestorablePurchase,
  approvePendingPurchase,
  expireSubscription,
  type FakeStoreMode,
  useFakeStore,
} from '../fakes/billing';

const MODE_OPTIONS: { value: FakeStoreMode; label: string }[] = [
  { value: 'succeed', label: 'Succeeds' },
  { value: 'refuse', label: 'Refused' },
  { value: 'cancel', label: 'Cancelled' },
  { value: 'defer', label: 'Pending' },
  { value: 'unreachable', label: 'Unreachable' },
  { value: 'hang', label: 'No response' },
];

export function BillingSection({ onDone }: { onDone: () => void }) {
  const { mode, pendingPurchase } = useFakeStore();

  function closeAndRun(action: () => unknown): void {
    onDone();
    action();
  }

  function expireOrReport(): Promise<void> {
    return expireSubscription().catch((error) => showSnackbar(describeApiError(error)));
  }

  return (
    <>
      <SectionHeader title="App store" />
      <ChipGroup
        label="Store response"
        options={MODE_OPTIONS}
        value={mode}
        onChange={(value) => useFakeStore.setState({ mode: value })}
      />
      <ListGroup>
        {pendingPurchase && (
          <ListRow
            title="Approve the pending purchase"
            onPress={() => closeAndRun(approvePendingPurchase)}
          />
        )}
        <ListRow
          title="Add a purchase to restore"
          onPress={() => closeAndRun(() => addRestorablePurchase(getProfile().id))}
        />
        <ListRow title="Expire the subscription" onPress={() => closeAndRun(expireOrReport)} />
      </ListGroup>
    </>
  );
}
