import { getPermission, openLocationSettings } from '../../platform/location';
import { isApproximate } from '../../platform/tracking';
import { confirm } from '../../ui/confirm';
import { toast } from '../../ui/toast';
import { startDriving } from './session';
import { t } from './words';

async function obstacle(): Promise<'denied' | 'approximate' | null> {
  if ((await getPermission()) !== 'granted') return 'denied';
  return (await isApproximate()) ? 'approximate' : null;
}

/** Starts driving mode and, if precise location is refused, explains how to allow it. */
export async function startDrivingOrExplain(): Promise<void> {
  const cause = !(await startDriving()) && (await obstacle());
  if (!cause) return;
  const wantsSettings = await confirm({
    title: t(`${cause}Title`),
    body: t(`${cause}Body`),
    confirmLabel: t('openSettings'),
  });
  if (wantsSettings && !(await openLocationSettings())) toast.error(t('browserSettings'));
}
