/** Minutes and seconds, as in 60:00. Minutes never turn into hours, since they are what is sold. */
export function formatMinutes(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}
