import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { AppError, invalidField } from '../lib/app-error.ts';
import type { IncomingFile } from '../services/media/upload.service.ts';

/** The multipart `file` part, passed on chunk by chunk. Its name and claimed type are never looked at. */
export function incomingFile(req: Request, res: Response): IncomingFile {
  const length = req.get('Content-Length');
  return {
    statedBytes: length === undefined ? undefined : Number(length),
    async receive(maxBytes, onChunk) {
      let sinkFailure: Error | undefined;
      const storage: multer.StorageEngine = {
        _handleFile(_req, { stream }, done) {
          const copy = async (): Promise<void> => {
            for await (const chunk of stream.iterator({ destroyOnReturn: false }))
              await onChunk(chunk as Buffer).catch((error: Error) => Promise.reject((sinkFailure = error)));
          };
          copy().then(() => done(), done);
        },
        _removeFile: (_req, _file, done) => done(null),
      };
      const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 };
      try {
        await promisify(multer({ storage, limits }).single('file'))(req, res);
      } catch (error) {
        if (sinkFailure instanceof AppError) throw sinkFailure;
        if (sinkFailure) throw Object.assign(new AppError('unavailable'), { cause: sinkFailure });
        if (!(error instanceof multer.MulterError)) throw new AppError('media_damaged');
        throw error.code === 'LIMIT_FILE_SIZE' ? new AppError('media_too_large') : invalidField('file');
      }
      if (!req.file) throw invalidField('file', 'required');
    },
  };
}
