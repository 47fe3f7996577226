import { NoSuchKey, S3 } from "@aws-sdk/client-s3";
import { SECOND } from "@goodturn/rules/time";

const PATIENCE = 10 * SECOND;

const inTime = () => ({ abortSignal: AbortSignal.timeout(PATIENCE) });

const nullIfAbsent = (error) => (error instanceof NoSuchKey ? null : Promise.reject(error));

/** The photo store on any server that speaks S3. */
export function createS3PhotoStore(settings) {
    const Bucket = new URL(settings.PHOTO_STORE).hostname;
    // Whatever is left out here, the SDK would look for in files, the environment or a metadata service.
    const s3 = new S3({
        endpoint: settings.S3_ENDPOINT,
        region: settings.S3_REGION,
        credentials: {
            accessKeyId: settings.S3_ACCESS_KEY_ID,
            secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
        },
        defaultsMode: "standard",
        forcePathStyle: true,
        // Not every store knows Amazon's newer checksums, and the signature already covers the body.
        requestChecksumCalculation: "WHEN_REQUIRED",
        responseChecksumValidation: "WHEN_REQUIRED",
    });

    return {
        write: (Key, Body) => s3.putObject({ Bucket, Key, Body, ContentType: "image/jpeg" }, inTime()),
        read: (Key) =>
            s3
                .getObject({ Bucket, Key }, inTime())
                .then(({ Body }) => Body.transformToByteArray(), nullIfAbsent),
        remove: (Key) => s3.deleteObject({ Bucket, Key }, inTime()),
    };
}
