/** A browser cannot schedule a notification for a time when its page is closed. */
export const pushGateway = {
  permission: async () => 'unsupported',
  register: async () => 'unsupported',
  pending: async () => [],
  onTap: () => () => {},
};
