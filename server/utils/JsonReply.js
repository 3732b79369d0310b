/** What a controller returns when it has its reply as JSON already. */
export class JsonReply {
  constructor(bytes) {
    this.bytes = bytes;
  }

  toJSON() {
    return JSON.parse(this.bytes);
  }
}
