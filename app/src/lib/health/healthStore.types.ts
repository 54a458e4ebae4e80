import type { HealthGlucose } from '@metabolic/core/health/healthGlucose';
import type { HealthWorkout } from '@metabolic/core/health/healthWorkouts';

/** `undisclosed` is HealthKit's only answer: it hides a refusal to read, and simply returns no data. */
export type HealthPermission = 'granted' | 'denied' | 'undisclosed' | 'unavailable';

/** The phone's health store. The app only reads it. */
export interface HealthStore {
  /** The store's own product name. */
  name: string;
  /** Never shows a prompt. */
  permission(): Promise<HealthPermission>;
  requestPermission(): Promise<HealthPermission>;
  /** Each of these is empty when reading that type is not allowed. */
  workoutsSince(ms: number): Promise<HealthWorkout[]>;
  glucoseSince(ms: number): Promise<HealthGlucose[]>;
  /** Opens the place where the member can allow reading. */
  openSettings(): Promise<void>;
}
