import path from 'node:path';
import { number, object, string } from 'yup';

const url = (...schemes) =>
  string().test(
    'url',
    ({ path: name }) => `${name} must be a URL that starts with ${schemes.join(':// or ')}://`,
    (text) =>
      !text || (URL.canParse(text) && schemes.includes(new URL(text).protocol.slice(0, -1))),
  );

const whole = (min, max) => {
  const message = ({ path: name }) => `${name} must be a whole number from ${min} to ${max}`;
  return number().typeError(message).integer(message).min(min, message).max(max, message);
};

const settings = object({
  HOST: string().default('127.0.0.1'),
  PORT: whole(0, 65535).default(8080),
  DATA_DIR: string().default('data'),
  DATABASE_URL: url('postgres', 'postgresql'),
  PUBLIC_URL: url('http', 'https'),
  TRUST_PROXY: string().default('loopback'),
  SMTP_URL: url('smtp', 'smtps'),
  MAIL_FROM: string().default('Solar Monitor <solar-monitor@localhost>'),
  SIGNUP: string().lowercase().oneOf(['invite', 'open']).default('invite'),
  APP_RETURN_URLS: string().default(''),
  RATE_LIMIT_PER_MINUTE: whole(1, 1e9).default(1200),
  RETENTION_DAYS: whole(1, 36_500),
  LOG_LEVEL: string().lowercase().oneOf(['debug', 'info', 'warn', 'error', 'silent']),
});

/** Reads the settings from environment variables. An empty variable counts as unset. */
export function readConfig(env) {
  const given = Object.keys(settings.fields).map((name) => [name, env[name]?.trim() || undefined]);
  const values = settings.validateSync(Object.fromEntries(given));
  return {
    host: values.HOST,
    port: values.PORT,
    dataDir: path.resolve(values.DATA_DIR),
    databaseUrl: values.DATABASE_URL ?? null,
    publicUrl: values.PUBLIC_URL ? new URL(values.PUBLIC_URL).origin : null,
    trustProxy: values.TRUST_PROXY,
    smtpUrl: values.SMTP_URL ?? null,
    mailFrom: values.MAIL_FROM,
    openSignup: values.SIGNUP === 'open',
    appReturnUrls: values.APP_RETURN_URLS.split(/[\s,]+/).filter(Boolean),
    rateLimitPerMinute: values.RATE_LIMIT_PER_MINUTE,
    retentionDays: values.RETENTION_DAYS ?? null,
    logLevel: values.LOG_LEVEL ?? 'info',
  };
}
