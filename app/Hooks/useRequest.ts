import { useRuntime } from '@Contexts/RuntimeContext';
import { ApiError, type Session } from '@Stores/session';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** `message` is ready to show. `error` is null when the failure was the device's own. */
export type RequestResult<Data> =
  { isOk: true; data: Data } | { isOk: false; message: string; error: ApiError | null };

interface RequestRunner {
  isBusy: boolean;
  /** For example `runRequest(({ callApi }) => callApi((api) => api.leaveProject(id)))`. */
  runRequest: <Data>(request: (session: Session) => Promise<Data>) => Promise<RequestResult<Data>>;
}

/** Runs an action that needs the server, and translates its failure. */
export function useRequest(): RequestRunner {
  const { t } = useTranslation();
  const { session, services } = useRuntime();
  const [isBusy, setIsBusy] = useState(false);

  const runRequest: RequestRunner['runRequest'] = async (request) => {
    setIsBusy(true);
    try {
      return { isOk: true, data: await request(session) };
    } catch (error) {
      if (error instanceof ApiError)
        return { isOk: false, message: describeError(t, error), error };
      services.reportError(error);
      return { isOk: false, message: t('common.saveFailed'), error: null };
    } finally {
      setIsBusy(false);
    }
  };

  return { isBusy, runRequest };
}

function describeError(t: TFunction, { code, details }: ApiError): string {
  switch (code) {
    case 'rate_limited':
      return t('account.errors.rate_limited', {
        count: Math.ceil((details.retryAfterSeconds || 1) / 60),
      });
    case 'invalid_request':
      return t(
        details.field === 'email'
          ? 'account.errors.invalid_email'
          : 'account.errors.invalid_request',
      );
    case 'unauthorized':
      return t('account.errors.session_expired');
    case 'cancelled':
    case 'internal_error':
    case 'invalid_cursor':
    case 'payload_too_large':
    case 'timestamp_in_future':
      return t('account.errors.service_unavailable');
    default:
      return t(`account.errors.${code}`);
  }
}
