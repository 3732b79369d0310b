import { Refusal } from '#rules/Refusal';

/** Never rejects, so that a rejection means that the worker itself has failed. */
export default async function workerEntry({ href, name, input }) {
  try {
    return { result: await (await import(href))[name](input) };
  } catch (error) {
    // An error that leaves the worker loses its class.
    return error instanceof Refusal ? { refusal: error.toJSON() } : { fault: error };
  }
}
