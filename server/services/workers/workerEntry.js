import { Refusal } from '#rules/Refusal';

export default async function workerEntry({ href, name, input }) {
  try {
    return { result: await (await import(href))[name](input) };
  } catch (error) {
    // An error that crosses threads loses its class and its own properties.
    if (error instanceof Refusal) return { refusal: error.toJSON() };
    throw error;
  }
}
