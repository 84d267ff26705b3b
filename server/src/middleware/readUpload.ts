import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { AppError } from '../models/AppError.js';

const MAX_FIELD_COUNT = 10;
const MAX_FIELD_BYTES = 100_000;

export interface UploadContract {
  fieldName: string;
  maxBytes: number;
}

/** Reads one file of a multipart request into memory, and its text fields into `request.body`. */
export async function readUpload(
  request: Request,
  response: Response,
  { fieldName, maxBytes }: UploadContract,
): Promise<Buffer> {
  const parseMultipartBody = multer({
    limits: { files: 1, fileSize: maxBytes, fields: MAX_FIELD_COUNT, fieldSize: MAX_FIELD_BYTES },
  }).single(fieldName);
  try {
    await promisify(parseMultipartBody)(request, response);
  } catch (error) {
    throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? new AppError('payload_too_large', `File "${fieldName}" exceeds ${maxBytes} bytes`)
      : new AppError('invalid_input', `Invalid multipart body: ${String(error)}`);
  }
  if (!request.file) {
    throw new AppError('invalid_input', `Multipart body has no file "${fieldName}"`);
  }
  return request.file.buffer;
}
