import {readFile} from 'node:fs/promises';
import {Router, type RequestHandler} from 'express';
import multer, {MulterError} from 'multer';
import {z} from 'zod';
import {MAX_PHOTO_BYTES} from '../../../domain/api/attachments';
import {idSchema} from '../../../domain/api/common';
import {parseInput} from '../../../domain/api/validation';
import {AppError, createFieldError} from '../../../domain/errors';
import type {AppDependencies} from '../dependencies';
import {extractGuide} from './extractGuide';
import {getPhotoPath} from './photoFiles';
import {storePhoto} from './storePhoto';

const uploadFieldsSchema = z.object({id: idSchema.optional()});

const parseMultipart = multer({
  limits: {fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5, fieldSize: 1024},
}).single('file');

const parsePhotoBody: RequestHandler = (request, response, next) =>
  parseMultipart(request, response, error => {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      next(new AppError('photo_too_large'));
    } else {
      next(error && new AppError('bad_request'));
    }
  });

export const createAttachmentRouter = (dependencies: AppDependencies): Router =>
  Router()
    .post(
      '/attachments',
      parsePhotoBody,
      async ({scope, file, body}, response) => {
        if (!file) {
          throw createFieldError('file', 'required');
        }
        const {id} = parseInput(uploadFieldsSchema, body);
        response
          .status(201)
          .json(await storePhoto(dependencies, scope, file.buffer, id));
      },
    )
    .post('/attachments/:id/extract', async ({scope, params}, response) => {
      const disconnection = new AbortController();
      response.once('close', () => disconnection.abort());
      response.json(
        await extractGuide(
          dependencies,
          scope,
          params.id,
          disconnection.signal,
        ),
      );
    })
    .get('/media/:mediaKey', async ({scope, params}, response) => {
      const location = {...scope, mediaKey: params.mediaKey};
      const row = dependencies.database.runRead(db =>
        db.findRow(
          'SELECT 1 FROM attachments WHERE orgId = @orgId AND mediaKey = @mediaKey',
          location,
        ),
      );
      if (!row) {
        throw new AppError('not_found');
      }
      response
        .type('jpeg')
        .send(
          await readFile(getPhotoPath(dependencies.mediaDirectory, location)),
        );
    });
