import { z } from 'zod';

const url = (protocol, example) => z.url({ protocol, error: `must be a URL like ${example}` });

const VARIABLES = z.object({
  DATABASE_URL: z.string(),
  PUBLIC_URL: url(/^https?$/, 'https://api.example.com'),
  TOKEN_SECRET: z.string().min(32, 'must be at least 32 characters long'),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string(),
  PAYMENTS_URL: url(/^https?$/, 'https://payments.example.com'),
  PAYMENTS_API_KEY: z.string(),
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(4000),
  HOST: z.string().optional(),
  TRUST_PROXY: z.string().optional(),
  APP_STORE_URL: url(/^https$/, 'https://apps.apple.com/app/id123').optional(),
  PLAY_STORE_URL: url(/^https$/, 'https://play.google.com/store/apps/details?id=x').optional(),
  IOS_APP_ID: z
    .string()
    .regex(/^\w{10}\.[\w.-]+$/, 'must be like ABCDE12345.com.paddlehatch.app')
    .optional(),
  ANDROID_PACKAGE: z.string().default('com.paddlehatch.app'),
  ANDROID_CERT_SHA256: z.string().optional(),
});

/** Gives `{settings}`, or `{problems}` with a line for each variable that is missing or wrong. */
export function readSettings(environment) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = VARIABLES.safeParse(given);
  if (error) {
    const describe = ({ path: [name], message }) =>
      `${name} ${given[name] ? message : 'is missing'}`;
    return { problems: error.issues.map(describe) };
  }
  return {
    settings: {
      databaseUrl: data.DATABASE_URL,
      publicUrl: data.PUBLIC_URL.replace(/\/+$/, ''),
      tokenSecret: data.TOKEN_SECRET,
      mail: { smtpUrl: data.SMTP_URL, from: data.MAIL_FROM },
      payments: { url: data.PAYMENTS_URL, apiKey: data.PAYMENTS_API_KEY },
      port: data.PORT,
      host: data.HOST,
      trustProxy: data.TRUST_PROXY,
      apps: {
        appStoreUrl: data.APP_STORE_URL,
        playStoreUrl: data.PLAY_STORE_URL,
        iosAppId: data.IOS_APP_ID,
        androidPackage: data.ANDROID_PACKAGE,
        androidFingerprints: data.ANDROID_CERT_SHA256?.toUpperCase().split(/\s*,\s*/),
      },
    },
  };
}
