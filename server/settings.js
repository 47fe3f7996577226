import * as z from "zod";

const required = (what) => ({ error: `must be ${what}` });

// Express takes a number of hops, true, or a list of addresses and names such as "loopback".
const proxyTrust = z.union([z.string().regex(/^\d+$/).transform(Number), z.stringbool(), z.string()]);

const storeListing = z.url({ protocol: /^https$/, ...required("the https address of the app's listing") });

const fingerprints = z
    .string()
    .transform((list) => list.toUpperCase().split(/\s*,\s*/))
    .pipe(
        z.array(
            z
                .string(required("SHA-256 fingerprints, as AB:CD:…, with commas between"))
                .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/),
        ),
    );

const NEEDED_FOR_S3 = ["S3_ENDPOINT", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"];

export const usesS3 = ({ PHOTO_STORE }) => PHOTO_STORE.startsWith("s3://");

const databaseSchema = z.object({
    DATABASE_URL: z.string(required("a postgres:// address")).regex(/^postgres(ql)?:\/\//),
});

const serverSchema = databaseSchema
    .extend({
        PUBLIC_URL: z
            .url({ protocol: /^https$/, ...required("the https address that members reach") })
            .transform((url) => new URL(url).origin),
        HOST: z.string().default("127.0.0.1"),
        PORT: z.coerce.number(required("a port number")).int().min(0).max(65535).default(8080),
        TLS_CERT_FILE: z.string().optional(),
        TLS_KEY_FILE: z.string().optional(),
        TRUST_PROXY: proxyTrust.default(false),
        SMTP_URL: z.url({ protocol: /^smtps?$/, ...required("an smtp:// or smtps:// address") }),
        MAIL_FROM: z.string(required("the address that mail is sent from")).includes("@"),
        CONTACT_EMAIL: z.email(required("an e-mail address that members can write to")),
        PLACES_CREDIT: z.string().optional(),
        APP_STORE_URL: storeListing.optional(),
        PLAY_STORE_URL: storeListing.optional(),
        IOS_APP_ID: z
            .string(required("a team id and bundle id, as ABCDE12345.app.goodturn"))
            .regex(/^[A-Z\d]{10}\.[\w.-]+$/)
            .optional(),
        ANDROID_PACKAGE: z.string().default("app.goodturn"),
        ANDROID_CERT_SHA256: fingerprints.optional(),
        SECRET_KEY: z.string(required("at least 32 random characters")).min(32),
        PHOTO_STORE: z
            .string(required("a folder, or s3://BUCKET"))
            .regex(/^(s3:\/\/[a-z0-9.-]+|(?!.*:\/\/).+)$/),
        S3_ENDPOINT: z.url({ protocol: /^https?$/, ...required("the address of your S3 server") }).optional(),
        S3_REGION: z.string().default("us-east-1"),
        S3_ACCESS_KEY_ID: z.string().optional(),
        S3_SECRET_ACCESS_KEY: z.string().optional(),
    })
    .refine((settings) => !usesS3(settings) || NEEDED_FOR_S3.every((name) => settings[name]), {
        path: ["PHOTO_STORE"],
        error: `on S3 needs ${NEEDED_FOR_S3.join(", ")}`,
    })
    .refine((settings) => Boolean(settings.TLS_CERT_FILE) === Boolean(settings.TLS_KEY_FILE), {
        path: ["TLS_CERT_FILE"],
        error: "and TLS_KEY_FILE must be set together",
    })
    .refine((settings) => settings.TLS_CERT_FILE || settings.TRUST_PROXY, {
        path: ["TRUST_PROXY"],
        error: "must name the proxy that serves TLS, unless TLS_CERT_FILE and TLS_KEY_FILE are set",
    });

function read(schema, environment) {
    const given = Object.entries(environment).filter(([, value]) => value !== "");
    const { success, data, error } = schema.safeParse(Object.fromEntries(given));
    if (success) return data;
    throw new Error(error.issues.map(({ path, message }) => `${path[0]} ${message}.`).join("\n"));
}

export const readSettings = (environment) => read(serverSchema, environment);

export const readDatabaseSettings = (environment) => read(databaseSchema, environment);
