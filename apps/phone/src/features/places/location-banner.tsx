import type { ReactNode } from 'react';
import { useCommon } from '../../i18n/words';
import { openLocationSettings } from '../../platform/location';
import { Banner } from '../../ui/banner';
import { confirm } from '../../ui/confirm';
import type { Origin } from './use-origin';
import { useT } from './words';

interface LocationBannerProps extends Origin {
  /** What the screen does without a position. */
  consequence: string;
}

/** Says why there is no position and how to get one. Nothing is drawn while there is hope of it. */
export function LocationBanner({
  status,
  abroad,
  retry,
  consequence,
}: LocationBannerProps): ReactNode {
  const t = useT();
  const common = useCommon();

  async function openSettings(): Promise<void> {
    if (await openLocationSettings()) return;
    const steps = { title: t('browserSettings'), body: t('browserSteps') };
    if (await confirm({ ...steps, confirmLabel: common('retry') })) retry();
  }

  if (abroad) return <Banner icon="locate" text={t('abroad')} />;
  if (status === 'found' || status === 'locating') return null;
  const refused = status !== 'unavailable';
  return (
    <Banner
      icon="locate"
      title={t(refused ? 'denied' : 'noPosition')}
      text={consequence}
      action={
        refused
          ? { label: t('openSettings'), onPress: () => void openSettings() }
          : { label: t('locate'), onPress: retry }
      }
    />
  );
}
