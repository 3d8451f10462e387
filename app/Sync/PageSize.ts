import { hasErrorCode } from '@Api/ApiError';
import { REQUEST_TIMEOUT_MILLIS } from '@Api/httpClient';

/** A page of twice the size would still be far from the timeout. */
const FAST_REQUEST_MILLIS = REQUEST_TIMEOUT_MILLIS / 4;

/** A record count per request that adapts, so that a weak signal still makes progress. */
export class PageSize {
  recordCount: number;

  constructor(private readonly maxRecordCount: number) {
    this.recordCount = maxRecordCount;
  }

  /** Halves the size when `sendPage` times out or is too large, and doubles it when it is fast. */
  async measureRequest<Response>(
    sendPage: () => Promise<Response>,
    pageRecordCount = this.recordCount,
  ): Promise<Response> {
    const startMillis = Date.now();
    try {
      const response = await sendPage();
      if (Date.now() - startMillis < FAST_REQUEST_MILLIS) {
        this.recordCount = Math.min(this.recordCount * 2, this.maxRecordCount);
      }
      return response;
    } catch (error) {
      if (hasErrorCode(error, 'timeout', 'payload_too_large')) {
        this.recordCount = Math.ceil(pageRecordCount / 2);
      }
      throw error;
    }
  }
}
