import { envSchema } from 'env-schema';
import { type Static, Type } from 'typebox';

const BaseUrlSchema = Type.String({ pattern: '^https?://.*[^/]$' });

const EnvironmentSchema = Type.Object({
  DATABASE_URL: Type.String({ minLength: 1 }),
  DATABASE_POOL_SIZE: Type.Integer({ minimum: 4, default: 16 }),
  STATEMENT_TIMEOUT_MS: Type.Integer({ minimum: 1, default: 10_000 }),
  HOST: Type.String({ default: '127.0.0.1' }),
  PORT: Type.Integer({ default: 4000 }),
  PUBLIC_URL: BaseUrlSchema,
  TRUSTED_PROXIES: Type.Optional(Type.String()),
  LOG_LEVEL: Type.String({ default: 'info' }),
  METRICS_HOST: Type.String({ default: '127.0.0.1' }),
  METRICS_PORT: Type.Integer({ default: 9464 }),
  MAX_EVENT_LOOP_DELAY_MS: Type.Integer({ minimum: 0, default: 500 }),
  SHUTDOWN_DELAY_MS: Type.Integer({ minimum: 0, default: 5000 }),
  URL_SIGNING_SECRET: Type.String({ minLength: 32 }),
  MEDIA_DIRECTORY: Type.String({ default: '' }),
  S3_BUCKET: Type.Optional(Type.String()),
  S3_ENDPOINT: Type.Optional(BaseUrlSchema),
  S3_REGION: Type.String({ default: 'eu-west-2' }),
  S3_ACCESS_KEY_ID: Type.Optional(Type.String()),
  S3_SECRET_ACCESS_KEY: Type.Optional(Type.String()),
  SMTP_URL: Type.String({ pattern: '^smtps?://' }),
  MAIL_FROM: Type.String({ minLength: 1 }),
  PROVIDER_MODULE: Type.Optional(Type.String()),
  MEDIAMTX_API_URL: Type.Optional(BaseUrlSchema),
  MEDIAMTX_WHIP_URL: Type.Optional(BaseUrlSchema),
  MEDIAMTX_HLS_URL: Type.Optional(BaseUrlSchema),
  ANDROID_PACKAGE_NAME: Type.String({ default: 'uk.rehang.app' }),
  ANDROID_CERTIFICATE_FINGERPRINTS: Type.Optional(Type.String()),
  IOS_APP_IDS: Type.Optional(Type.String()),
  REQUESTS_PER_MINUTE: Type.Integer({ minimum: 1, default: 600 }),
  AUTH_ATTEMPTS_PER_ADDRESS: Type.Integer({ minimum: 1, default: 60 }),
});

export type Config = Static<typeof EnvironmentSchema>;

/** Throws an error that names each missing or invalid variable. */
export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  return envSchema<Config>({
    schema: EnvironmentSchema,
    data: environment,
    env: false,
  });
}
