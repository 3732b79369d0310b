/** What a controller returns when it has a long list as JSON already: `fields`, and under `name` the list's `parts`. */
export class JsonReply {
  constructor(name, parts, fields) {
    const head = Buffer.from(`{${JSON.stringify(name)}:`);
    this.bytes = Buffer.concat([head, ...parts, Buffer.from(`,${JSON.stringify(fields).slice(1)}`)]);
  }
}
