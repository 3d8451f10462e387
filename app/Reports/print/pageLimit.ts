/** Bounds the memory that a phone's web view needs to render a report. */
export const MAX_PAGE_COUNT = 300;

export class PageLimitError extends Error {
  constructor() {
    super(`The report exceeds MAX_PAGE_COUNT (${MAX_PAGE_COUNT})`);
    this.name = 'PageLimitError';
  }
}

export function assertPageCount(pageCount: number): void {
  if (pageCount > MAX_PAGE_COUNT) throw new PageLimitError();
}
