import multer from 'multer';
import { LIMITS } from '#rules/limits';
import { Refusal } from '#rules/Refusal';

const readForm = multer({
  defParamCharset: 'utf8',
  limits: { fileSize: LIMITS.fileBytes, files: 1, fields: 20, fieldSize: LIMITS.jsonBytes },
}).single('file');

/** Reads a multipart form's one `file` into memory, and its other fields into the body. */
export function receiveFile(request, response, next) {
  readForm(request, response, (cause) => {
    if (!cause && request.file) return next();
    next(new Refusal(cause?.code === 'LIMIT_FILE_SIZE' ? 'file_too_large' : 'file_missing', { cause }));
  });
}
