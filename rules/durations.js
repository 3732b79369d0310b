/** "45 min", "2 h", "2 h 15 min". */
export function formatMinutes(total) {
  const [hours, minutes] = [Math.floor(Math.round(total) / 60), Math.round(total) % 60];
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
