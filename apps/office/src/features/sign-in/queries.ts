import { SECOND_MS } from '@carpool/rules/time';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '../../api/client';
import { storeToken } from '../../api/token';
import { currentLanguage } from '../../i18n/i18n';

export interface SentCode {
  phone: string;
  requestId: string;
  resendAtMs: number;
}

/** It gives this browser guesses of its own, so that a stranger cannot lock an administrator out. */
const DEVICE_KEY = 'office.deviceKey';
const deviceKey = (): string | undefined => localStorage.getItem(DEVICE_KEY) ?? undefined;

export function useRequestCode(
  onSent: (sent: SentCode) => void,
): UseMutationResult<void, Error, string> {
  return useMutation({
    async mutationFn(phone: string) {
      const body = { phone, language: currentLanguage(), deviceKey: deviceKey() };
      const { requestId, resendAfterS } = await api.requestCode({ body });
      onSent({ phone, requestId, resendAtMs: Date.now() + resendAfterS * SECOND_MS });
    },
  });
}

export function useVerifyCode({
  phone,
  requestId,
}: SentCode): UseMutationResult<void, Error, string> {
  return useMutation({
    async mutationFn(code: string) {
      const reply = await api.verifyCode({
        body: { phone, code, requestId, deviceKey: deviceKey() },
      });
      localStorage.setItem(DEVICE_KEY, reply.deviceKey);
      storeToken(reply.token);
    },
  });
}
