// Props for a Pill or an IconDisc.

export const STATUS_LOOKS = {
  planned: { text: 'Planned', tone: 'grey' },
  in_progress: { text: 'In progress', tone: 'blue' },
  delivered: { text: 'Delivered', tone: 'green' },
  cancelled: { text: 'Cancelled', tone: 'red' },
};

export const ALERT_LOOKS = {
  late: { text: 'Late', tone: 'red', icon: 'clock-alert-outline' },
  detained: { text: 'Detained', tone: 'amber', icon: 'timer-sand' },
  tight: { text: 'Tight', tone: 'amber', icon: 'clock-fast' },
};

export const STOP_ICONS = {
  pickup: 'map-marker-up',
  delivery: 'map-marker-down',
  fuel: 'gas-station',
  other: 'map-marker',
};
