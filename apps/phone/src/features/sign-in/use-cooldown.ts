import { SECOND_MS } from '@carpool/rules/time';
import { useFormat } from '../../i18n/format';
import { useNow } from '../../ui/use-now';
import { useAttempt } from './attempt';
import { useT } from './words';

/** "Send again in 42 s" while this number must wait for another code, else null. */
export function useCooldown(phone: string | null): string | null {
  const t = useT();
  const format = useFormat();
  const { attempt } = useAttempt();
  const nowMs = useNow(SECOND_MS);
  if (attempt?.phone !== phone || attempt.resendAtMs <= nowMs) return null;
  const seconds = Math.max(1, Math.floor((attempt.resendAtMs - nowMs) / SECOND_MS));
  return t('sendIn', { wait: seconds < 100 ? `${seconds}\u00a0s` : format.duration(seconds) });
}
