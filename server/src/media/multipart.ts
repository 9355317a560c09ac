import { promisify } from 'node:util';

import type { Request, Response } from 'express';
import multer from 'multer';

import { createFieldRejection, Rejection } from '@/domain/errors';
import { MAX_PHOTO_BYTES } from '@/domain/limits';
import { PHOTO_TOO_LARGE } from '@/domain/media';

import { createMalformedRequestRejection } from '../http/jsonBody';
import { UnavailableError } from '../unavailableError';

const LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 8, fieldSize: 1024, parts: 9 };

function rethrowUploadError(error: NodeJS.ErrnoException): never {
  if (error.syscall) throw new UnavailableError('media directory', error);
  if (error.code === 'LIMIT_FILE_SIZE') {
    throw new Rejection('too_large', PHOTO_TOO_LARGE);
  }
  throw createMalformedRequestRejection();
}

/** Streams the `file` part into `directory` and returns its path. Text parts go to `request.body`. */
export async function receiveFile(
  request: Request,
  response: Response,
  directory: string,
): Promise<string> {
  const storage = multer.diskStorage({
    destination: (_request, _file, callback) => callback(null, directory),
  });
  const parseMultipart = promisify(multer({ storage, limits: LIMITS }).single('file'));
  await parseMultipart(request, response).catch(rethrowUploadError);
  if (!request.file) throw createFieldRejection('file', 'Choose a picture to upload.');
  return request.file.path;
}
