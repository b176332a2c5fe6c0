import type { Language } from '@house-hunting/domain/i18n/languages';
import type { LinkTokenRow } from '../../../database/tables.ts';
import type { Dependencies } from '../../../dependencies.ts';

export interface LinkRequest {
  /** Not expired. */
  link: LinkTokenRow;
  language: Language;
}

export interface LinkPage {
  /** The default is 200. */
  statusCode?: number;
  bodyHtml: string;
}

export type LinkForm = Record<string, string | undefined>;

/** The page of one `LinkPurpose`. */
export interface LinkHandler {
  /** Must change nothing, because SMS apps fetch a link to preview it. */
  showPage(dependencies: Dependencies, request: LinkRequest): Promise<LinkPage>;
  /** Must be idempotent, because a browser can resubmit a form. */
  submitForm(dependencies: Dependencies, request: LinkRequest, form: LinkForm): Promise<LinkPage>;
}
