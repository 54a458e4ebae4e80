const RENAMED = new Map([
  ['other', 'Workout'],
  ['other workout', 'Workout'],
  ['biking', 'Cycling'],
  ['biking stationary', 'Stationary cycling'],
  ['running treadmill', 'Treadmill running'],
  ['swimming pool', 'Pool swimming'],
  ['swimming open water', 'Open-water swimming'],
  ['football american', 'American football'],
  ['football australian', 'Australian football'],
]);

/** Words for HealthKit's `TableTennis` and Health Connect's `TABLE_TENNIS`. */
export function activityNameOf(identifier: string): string {
  const words = identifier
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/_/g, ' ')
    .toLowerCase();
  return RENAMED.get(words) ?? words.charAt(0).toUpperCase() + words.slice(1);
}
