import { getComparisonPath, getListingPath, parseSharedListingIds } from '@house-hunting/domain/links/shared-links';
import type { FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import type { Config } from '../../config/config.ts';
import { setPageHeaders } from './page-reply.ts';
import { getVisitor, renderBrokenLinkPage, renderRetryPage, type Visitor } from './public-page.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A person reads this route's responses in a browser, so its errors are HTML too. */
    isPage?: boolean;
  }
}

const PAGE_PATH_PATTERN = /^\/(homes|compare|legal|r)\b/i;

/** A request without a route counts when it starts as a page's path does, or comes from a browser. */
export function isPageRequest(request: FastifyRequest): boolean {
  if (!request.is404) return request.routeOptions.config.isPage === true;
  const mediaType = new Negotiator(request).mediaType(['application/json', 'text/html']);
  return PAGE_PATH_PATTERN.test(request.url) || mediaType === 'text/html';
}

function renderErrorPage(visitor: Visitor, statusCode: number): string {
  if (statusCode === 429 || statusCode === 503) return renderRetryPage(visitor.language, 'busy');
  return statusCode >= 500 ? renderRetryPage(visitor.language, 'failure') : renderBrokenLinkPage(visitor);
}

/** A shared link that matches no route, such as one with a trailing slash, is redirected if its ids are complete. */
export function sendErrorPage(config: Config, reply: FastifyReply, statusCode: number): FastifyReply {
  const { request } = reply;
  const [listingId, ...otherIds] = request.is404 && request.method === 'GET' ? parseSharedListingIds(request.url) : [];
  if (listingId) {
    const path = otherIds.length > 0 ? getComparisonPath([listingId, ...otherIds]) : getListingPath(listingId);
    return reply.redirect(config.publicUrl + path);
  }

  const visitor = getVisitor(request, config);
  setPageHeaders(reply, visitor.language, statusCode);
  return reply.send(renderErrorPage(visitor, statusCode));
}
