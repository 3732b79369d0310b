export const generalErrors = {
  invalid_input: [400, 'Check what you entered and try again.'],
  invalid_json: [400, 'The request is not valid JSON.'],
  signed_out: [401, 'Your session has ended. Sign in again.'],
  forbidden: [403, 'Your role does not allow this. Ask a company admin.'],
  not_found: [404, 'This is no longer available.'],
  already_exists: [409, 'This has been saved already.'],
  stale_version: [409, 'Someone changed this while you had it open. Check the latest version and try again.'],
  body_too_large: [413, 'The request is over the limit of 1 MB.'],
  too_many_requests: [429, 'Too many tries. Wait a few minutes and try again.'],
  server_error: [500, 'Something went wrong on the server. Try again.'],
  unavailable: [503, 'The server cannot do this right now. Try again shortly.'],

  // The app raises these itself, when no reply from the server arrives.
  unreachable: [503, 'The server cannot be reached. Check your connection and try again.'],
  timed_out: [408, 'The server took too long to answer. Try again.'],
  storage_failed: [507, 'This device could not save that. Free some storage and try again.'],
};
