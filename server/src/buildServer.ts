import { fastify, type FastifyInstance, type FastifyLoggerOptions, LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { authRoutes } from './auth/authRoutes';
import { deriveAuthKeys } from './auth/deriveAuthKeys';
import type { Mailer } from './auth/Mailer';
import { createSessionStore } from './auth/SessionStore';
import { createSignInCodeStore } from './auth/SignInCodeStore';
import { adminRoutes } from './billing/adminRoutes';
import { billingRoutes } from './billing/billingRoutes';
import { checkoutRoutes } from './checkout/checkoutRoutes';
import type { Config } from './config';
import type { Database } from './database/openDatabase';
import type { DraftEngine } from './drafts/DraftEngine';
import { draftRoutes } from './drafts/draftRoutes';
import { ApiError } from './http/ApiError';
import { handleError } from './http/handleError';
import { healthRoutes } from './http/healthRoutes';
import { createRateLimiters } from './http/RateLimiter';
import { setSecurityHeaders } from './http/setSecurityHeaders';

const MAX_BODY_BYTE_COUNT = 32 * 1024;

interface ServerDependencies {
  config: Config;
  database: Database;
  mailer: Mailer;
  draftEngine: DraftEngine;
  /** Defaults to standard output. */
  logStream?: FastifyLoggerOptions['stream'];
}

export async function buildServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { config, database, mailer, draftEngine, logStream } = dependencies;
  const { tokenSigningKey, computeKeyedHash } = await deriveAuthKeys(config.AUTH_SECRET);
  const sessionStore = createSessionStore(database, tokenSigningKey);
  const signInCodeStore = createSignInCodeStore(database, computeKeyedHash);
  const rateLimiters = createRateLimiters(database, computeKeyedHash);
  const plan = { monthlyPrice: config.PLAN_MONTHLY_PRICE, currency: config.PLAN_CURRENCY };
  const paymentInstructions = config.PAYMENT_INSTRUCTIONS;

  const server = fastify({
    logger: { level: config.LOG_LEVEL, stream: logStream },
    // Request logs would record client addresses and checkout ids.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.TRUSTED_PROXIES,
    bodyLimit: MAX_BODY_BYTE_COUNT,
    requestTimeout: 30_000,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'Route not found');
  });
  server.addHook('onRequest', setSecurityHeaders);

  server.register(healthRoutes, { database });
  server.register(authRoutes, { database, mailer, sessionStore, signInCodeStore, rateLimiters });
  server.register(billingRoutes, { sessionStore, plan });
  server.register(checkoutRoutes, { database, sessionStore, plan, paymentInstructions });
  server.register(adminRoutes, { database, adminToken: config.ADMIN_TOKEN });
  server.register(draftRoutes, { database, sessionStore, rateLimiters, draftEngine });
  return server;
}
