const DEFAULT_TIMEOUT_MS = 15_000;
const CONNECTION_TIMEOUT_MS = 3000;

// Imported on first use: every function's cold start loads this module, and few use the bucket.
async function createConnection({ endpoint, region, bucket, accessKeyId, secretAccessKey }) {
  const { S3, paginateListObjectsV2 } = await import('@aws-sdk/client-s3');
  const client = new S3({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    // Compatible servers seldom have a host name for each bucket, and some reject CRC checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS },
  });
  return { client, bucket, paginateListObjectsV2 };
}

/**
 * Returns a photo storage on a private S3-compatible bucket. `getSettings()` returns
 * `{ endpoint, region, bucket, accessKeyId, secretAccessKey }` and is called on first use.
 * `timeoutMs` limits a whole operation, including the client's retries and the reply's body.
 */
export function createS3PhotoStorage({ getSettings, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  let connectionPromise = null;

  async function startOperation() {
    connectionPromise ??= createConnection(getSettings());
    return { ...(await connectionPromise), abortSignal: AbortSignal.timeout(timeoutMs) };
  }

  return {
    async putObject(key, bytes) {
      const { client, bucket, abortSignal } = await startOperation();
      await client.putObject({ Bucket: bucket, Key: key, Body: bytes }, { abortSignal });
    },

    async getObject(key) {
      const { client, bucket, abortSignal } = await startOperation();
      try {
        const reply = await client.getObject({ Bucket: bucket, Key: key }, { abortSignal });
        return Buffer.from(await reply.Body.transformToByteArray());
      } catch (error) {
        if (error.name === 'NoSuchKey') return null;
        throw error;
      }
    },

    async removeObject(key) {
      const { client, bucket, abortSignal } = await startOperation();
      await client.deleteObject({ Bucket: bucket, Key: key }, { abortSignal });
    },

    async listKeys(prefix) {
      const { client, bucket, abortSignal, paginateListObjectsV2 } = await startOperation();
      const query = { Bucket: bucket, Prefix: prefix };
      const keys = [];
      for await (const page of paginateListObjectsV2({ client }, query, { abortSignal })) {
        keys.push(...(page.Contents ?? []).map((object) => object.Key));
      }
      return keys;
    },
  };
}
