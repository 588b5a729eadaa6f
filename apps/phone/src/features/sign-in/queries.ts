import { ApiError, NetworkError } from '@carpool/contract/errors';
import { CODE_LIFETIME_MS, RESEND_AFTER_MS } from '@carpool/rules/sign-in';
import { SECOND_MS } from '@carpool/rules/time';
import { skipToken, useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { api } from '../../api/client';
import { useConnection } from '../../api/online';
import { useSession } from '../../api/session';
import { errorText } from '../../i18n/errors';
import { currentLanguage } from '../../i18n/language';
import { changeAttempt, useAttempt, type Attempt } from './attempt';
import { t } from './words';

const DELIVERY_POLL_MS = 4 * SECOND_MS;
const DELIVERY_POLLS = 15;

const inSeconds = (seconds: number): number => Date.now() + seconds * SECOND_MS;

function startAttempt(phone: string, known: Partial<Attempt>): void {
  const nowMs = Date.now();
  const usual = { resendAtMs: nowMs + RESEND_AFTER_MS, expiresAtMs: nowMs + CODE_LIFETIME_MS };
  useAttempt.setState({ attempt: { phone, wrongGuesses: 0, ...usual, ...known } });
}

/** A request that never left the phone costs no wait; any other failure keeps the cooldown. */
function coolDown(error: Error, phone: string): void {
  if (!useConnection.getState().connected) return;
  const refusal = error instanceof ApiError ? error : undefined;
  const resendAtMs = inSeconds(refusal?.retryAfterS ?? RESEND_AFTER_MS / SECOND_MS);
  // Only a 429 is sure to have left the earlier code standing.
  if (refusal?.status === 429 && useAttempt.getState().attempt?.phone === phone) {
    changeAttempt({ resendAtMs });
  } else {
    startAttempt(phone, { resendAtMs });
  }
}

export function useRequestCode(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    async mutationFn(phone) {
      const { deviceKey } = useSession.getState();
      const sent = await api.requestCode({
        body: { phone, channel: 'whatsapp', language: currentLanguage(), deviceKey },
      });
      startAttempt(phone, {
        requestId: sent.requestId,
        resendAtMs: inSeconds(sent.resendAfterS),
        expiresAtMs: inSeconds(sent.expiresInS),
      });
    },
    onError: coolDown,
  });
}

export function sendFailureText(error: Error): string {
  const offline = error instanceof NetworkError && !useConnection.getState().connected;
  const explained = offline || (error instanceof ApiError && error.code === 'not_on_whatsapp');
  return explained ? errorText(error) : t('notSent');
}

export function useVerifyCode({
  phone,
  requestId,
  wrongGuesses,
}: Attempt): UseMutationResult<void, Error, string> {
  return useMutation({
    async mutationFn(code) {
      const { deviceKey } = useSession.getState();
      useSession.setState(await api.verifyCode({ body: { phone, code, requestId, deviceKey } }));
      useAttempt.setState({ attempt: null });
    },
    onError(error) {
      if (!(error instanceof ApiError)) return;
      if (error.code === 'wrong_code') changeAttempt({ wrongGuesses: wrongGuesses + 1 });
      if (error.retryAfterS) changeAttempt({ resendAtMs: inSeconds(error.retryAfterS) });
    },
  });
}

/** WhatsApp accepts a message first, and only later says that it could not deliver it. */
export function useDeliveryFailure(id: string | undefined): ApiError | null {
  const { data } = useQuery({
    queryKey: ['code-delivery', id],
    queryFn: id ? ({ signal }) => api.codeDelivery({ params: { id }, signal }) : skipToken,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.delivery === 'sent' && state.dataUpdateCount < DELIVERY_POLLS && DELIVERY_POLL_MS,
    meta: { public: true },
  });
  if (data?.delivery === 'not_on_whatsapp') return new ApiError('not_on_whatsapp');
  return data?.delivery === 'failed' ? new ApiError('code_not_sent') : null;
}
