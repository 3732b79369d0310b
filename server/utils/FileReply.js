/** What a controller returns to send a download instead of JSON. The filename's extension gives the content type. */
export class FileReply {
  constructor(filename, bytes) {
    Object.assign(this, { filename, bytes });
  }
}
