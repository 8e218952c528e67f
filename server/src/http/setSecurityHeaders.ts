import type { FastifyReply, FastifyRequest } from 'fastify';
import helmet from 'helmet';

// Built once. @fastify/helmet would rebuild this middleware for every request.
const helmetMiddleware = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: "'none'",
      styleSrc: "'self'",
      fontSrc: "'self'",
      imgSrc: "'self'",
      formAction: "'self'",
      baseUri: "'none'",
      frameAncestors: "'none'",
    },
  },
  // Only Internet Explorer, Flash and obsolete browsers read these headers.
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

export function setSecurityHeaders(
  request: FastifyRequest,
  reply: FastifyReply,
  done: () => void,
): void {
  reply.header('cache-control', 'no-store');
  helmetMiddleware(request.raw, reply.raw, done);
}
