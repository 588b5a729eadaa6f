import { getPermission, openLocationSettings } from '../../platform/location';
import { confirm } from '../../ui/confirm';
import { toast } from '../../ui/toast';
import { startDriving } from './session';
import { t } from './words';

/** Starts driving mode and, if location is refused, explains how to allow it. */
export async function startDrivingOrExplain(): Promise<void> {
  if ((await startDriving()) || (await getPermission()) === 'granted') return;
  const wantsSettings = await confirm({
    title: t('deniedTitle'),
    body: t('deniedBody'),
    confirmLabel: t('openSettings'),
  });
  if (wantsSettings && !(await openLocationSettings())) toast.error(t('browserSettings'));
}
