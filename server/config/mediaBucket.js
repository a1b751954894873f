// Reads MEDIA_URL: s3://BUCKET[/FOLDER]?endpoint=ADDRESS[&region=NAME].

const SHAPE = "must look like s3://BUCKET?endpoint=https://store.example.com";

/** What the bucket's client needs, or undefined when photos stay in DATA_DIR. */
module.exports = function mediaBucket(env) {
  if (!env.MEDIA_URL) return undefined;
  const [, bucket, folder, query] =
    /^s3:\/\/([\w.-]+)((?:\/[\w-]+)*)\/?\?(.*)$/.exec(env.MEDIA_URL) ?? [];
  const { endpoint, region } = Object.fromEntries(new URLSearchParams(query));
  if (!/^https?:\/\//.test(endpoint) || !URL.canParse(endpoint)) {
    throw new Error(`MEDIA_URL: ${SHAPE}`);
  }
  const { AWS_ACCESS_KEY_ID: accessKeyId, AWS_SECRET_ACCESS_KEY: secretAccessKey } = env;
  if (!accessKeyId || !secretAccessKey) {
    throw new Error(
      "MEDIA_URL: needs the store's keys in AWS_ACCESS_KEY_ID and AWS_SECRET_ACCESS_KEY",
    );
  }
  return {
    bucket,
    prefix: folder && `${folder.slice(1)}/`,
    endpoint,
    region: region ?? env.AWS_REGION ?? "us-east-1",
    credentials: { accessKeyId, secretAccessKey },
  };
};
