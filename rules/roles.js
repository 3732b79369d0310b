export const ROLE_LABELS = { driver: 'Driver', dispatcher: 'Dispatcher', admin: 'Admin' };
export const ROLES = Object.keys(ROLE_LABELS);

export const isDriver = (member) => member.roles.includes('driver');
export const isAdmin = (member) => member.roles.includes('admin');
export const isOwnerOperator = (member) => isAdmin(member) && isDriver(member);

/** Dispatchers and admins: the two company roles, which see everything in their company. */
export const isOffice = (member) => isAdmin(member) || member.roles.includes('dispatcher');

/** Whether a member may see what belongs to a driver. */
export const oversees = (member, driverId) => isOffice(member) || member.id === driverId;

export function invitableRoles(member) {
  if (isAdmin(member)) return ROLES;
  return isOffice(member) ? ['driver'] : [];
}

export const describeRoles = (member) => member.roles.map((role) => ROLE_LABELS[role]).join(' · ');
