/** A link to each of an admin's screens in the demo fleet, and words that it shows once it has loaded. */
export async function demoScreens({ admin, drivers }) {
  const first = async (path) => (await admin.get(path)).items[0];
  const driver = drivers[0].member.id;
  const trip = await first(`/trips?status=in_progress&driver_id=${driver}`);
  const unassigned = await first('/trips?unassigned=true');
  const screens = {
    '': 'All trips',
    trips: 'L-42',
    [`trips/${trip.id}`]: trip.reference,
    [`trips/${trip.id}/history`]: 'Marcus Reed',
    [`trips/${trip.id}/stops/${trip.stops[0].id}`]: 'Arrived',
    [`trips/${trip.id}/claim`]: 'Amount',
    [`trips/${unassigned.id}/assign`]: 'Marcus Reed',
    'trip-editor': 'Reference',
    settlements: 'Marcus Reed',
    [`settlements/${(await first('/settlements?status=disputed')).id}`]: 'The detour',
    [`settlement-editor/${(await first('/settlements?status=draft')).id}`]: 'L-42',
    'pay-run': 'Pay run',
    drivers: 'Marcus Reed',
    [`drivers/${driver}`]: 'Escrow',
    [`drivers/${driver}/balances/escrow`]: '$50.00',
    [`drivers/${driver}/item`]: 'Amount',
    [`drivers/${driver}/recurring`]: 'Amount',
    [`drivers/${driver}/pay-terms`]: 'Rate',
    [`items/${(await first('/items')).id}`]: '$',
    [`year-summary/${driver}`]: 'Marcus Reed',
    import: 'Import',
    chat: 'Use door 14',
    [`chat/${(await first('/conversations')).id}`]: 'Seal 448201',
    documents: 'Company safety',
    [`documents/${(await first('/documents')).id}`]: 'Replace',
    'edit-document': 'Expiry',
    expirations: 'Insurance',
    notifications: 'Notification',
    more: 'Sign out',
    profile: 'CDL number',
    passkeys: 'Passkeys',
    company: 'DOT number',
    members: 'Dana Whitfield',
    [`members/${driver}`]: 'Roles',
    equipment: 'Unit 101',
    [`equipment/truck/${drivers[0].truck.id}`]: 'Renewals',
    'not-sent': 'Nothing was refused',
  };
  return Object.entries(screens).map(([path, shows]) => ({ path, shows }));
}
