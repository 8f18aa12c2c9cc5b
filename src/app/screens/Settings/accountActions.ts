import { i18n } from '../../../i18n';
import { useAccountStore } from '../../../store/accountStore';
import { deleteAccount, signOut } from '../../../store/sessionStore';
import { requestConfirmation, showSnackbar } from '../../components';
import { describeApiError, showSaveFailure } from '../../errorMessages';

export async function confirmSignOut(): Promise<void> {
  const { unsentChangeCount } = useAccountStore.getState();
  const isConfirmed = await requestConfirmation(
    unsentChangeCount > 0
      ? {
          title: i18n.t('settings.signOut.unsyncedTitle'),
          message: i18n.t('settings.signOut.unsynced', { count: unsentChangeCount }),
          confirmLabel: i18n.t('settings.signOut.anyway'),
          isDestructive: true,
        }
      : {
          title: i18n.t('settings.signOut.confirmTitle'),
          message: i18n.t('settings.signOut.confirmMessage'),
          confirmLabel: i18n.t('settings.signOut.title'),
        },
  );
  if (isConfirmed) await signOut().catch(showSaveFailure);
}

export async function confirmDeletion(): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: i18n.t('settings.deletion.confirmTitle'),
    message: i18n.t('settings.deletion.confirmMessage'),
    confirmLabel: i18n.t('settings.deletion.confirm'),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  showSnackbar(i18n.t('settings.deletion.pending'));
  try {
    await deleteAccount();
    showSnackbar(i18n.t('settings.deletion.done'));
  } catch (error) {
    showSnackbar(i18n.t('settings.deletion.failed', { reason: describeApiError(error) }));
  }
}
