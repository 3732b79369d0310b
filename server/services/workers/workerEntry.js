import { Refusal } from '#rules/Refusal';

export default async function workerEntry({ href, name, input }) {
  try {
    return { result: await (await import(href))[name](input) };
  } catch (error) {
    // An error that leaves the worker loses its class.
    if (error instanceof Refusal) return { refusal: error.toJSON() };
    throw error;
  }
}
