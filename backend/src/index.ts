import parseAddresses from 'nodemailer/lib/addressparser';
import { createLogger } from './lib/logger';
import { createSmtpMailer } from './lib/mailer';
import { readSettings, serverSettings } from './lib/settings';
import { onShutdown } from './lib/shutdown';
import { createPostgresStore } from './postgresStore';
import { createEmailGateway } from './push/emailGateway';
import { createPostgresLink } from './realtime/postgresLink';
import { startServer } from './server';

const settings = readSettings(serverSettings);
const logger = createLogger(settings.LOG_LEVEL);
const store = createPostgresStore(settings.DATABASE_URL, logger);
const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);

const server = await startServer({
  store,
  mailer,
  logger,
  clock: Date.now,
  pushGateway: createEmailGateway(store, mailer),
  clusterLink: createPostgresLink(settings.DATABASE_URL, logger),
  config: {
    port: settings.PORT,
    host: settings.HOST,
    publicUrl: settings.PUBLIC_URL,
    browserOrigins: [],
    authSecret: settings.AUTH_SECRET,
    trustedProxies: settings.TRUST_PROXY,
    requestsPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    joinsPerDay: settings.JOINS_PER_DAY,
    operatorName: settings.OPERATOR_NAME ?? new URL(settings.PUBLIC_URL).host,
    supportEmail: settings.SUPPORT_EMAIL ?? parseAddresses(settings.MAIL_FROM)[0]?.address ?? '',
    appStoreUrl: settings.APP_STORE_URL,
    playStoreUrl: settings.PLAY_STORE_URL,
    appleAppIds: settings.APPLE_APP_ID ? [settings.APPLE_APP_ID] : [],
    androidPackage: settings.ANDROID_PACKAGE,
    androidCertificates: settings.ANDROID_CERT_SHA256?.match(/[0-9A-F:]+/g) ?? [],
  },
});
logger.info({ port: server.port }, 'listening');
onShutdown(server.stop);
