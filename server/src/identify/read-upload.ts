import { promisify } from "node:util";
import type { Request, Response } from "express";
import multer, { MulterError } from "multer";
import { HttpError } from "../http/problem.ts";
import { MAX_PHOTO_BYTES, validatePhoto } from "../photos/validate-photo.ts";

const parseMultipartBody = promisify(
  multer({ storage: multer.memoryStorage(), limits: { fileSize: MAX_PHOTO_BYTES, fields: 0 } }).single(
    "photo",
  ),
);

function createInvalidUploadError(): HttpError {
  return new HttpError(
    400,
    "invalid_upload",
    "The body must be multipart form data with one file named photo.",
  );
}

/** Buffers the multipart field `photo` in memory and checks its size and format. */
export async function readUploadedPhoto(request: Request, response: Response): Promise<Buffer> {
  await parseMultipartBody(request, response).catch((error: unknown) => {
    throw error instanceof MulterError && error.code === "LIMIT_FILE_SIZE"
      ? new HttpError(413, "photo_too_large", `The photo exceeds the limit of ${MAX_PHOTO_BYTES} bytes.`)
      : createInvalidUploadError();
  });
  if (!request.file) throw createInvalidUploadError();
  return validatePhoto(request.file.buffer, ["jpeg", "png", "webp"]);
}
