/** For a ZIP-based format. With `application/zip`, some share targets append `.zip` to the name or unpack the file. */
export const OPAQUE_MIME_TYPE = 'application/octet-stream';
