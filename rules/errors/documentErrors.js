export const documentErrors = {
  file_missing: [400, 'Send one file, as multipart form data in a field named "file".'],
  file_too_large: [413, 'The file is over the limit of 20 MB.'],
  file_type_refused: [415, 'Only JPEG, PNG, HEIC and PDF files can be uploaded.'],
  file_damaged: [422, 'This file is damaged or incomplete. Scan or save it again.'],
  file_locked: [422, 'This PDF needs a password. Save a copy without one and upload that.'],
  file_too_complex: [422, 'This file takes too long to read. Save a simpler copy and try again.'],
  too_many_pixels: [413, 'The picture is over the limit of 100 megapixels.'],
  too_many_pages: [413, 'A document is limited to 50 pages.'],
  document_too_large: [413, 'Together these pages are over the limit of 50 MB. Split them into two documents.'],
  link_expired: [403, 'This link has expired. Open the file again from the app.'],

  // The app raises this itself.
  local_copy_missing: [410, 'This file is no longer on this device. Scan it again.'],
};
