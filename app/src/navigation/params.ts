import type { FoodSnapshot } from '@metabolic/core/schemas/food';
import type { MealType } from '@metabolic/core/schemas/meal';
import type { VitalKind, WellbeingKind } from '@metabolic/core/schemas/wellbeing';
import type { Day } from '@metabolic/core/time/day';
import type { ClockTime, Moment } from '@metabolic/core/time/moment';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabParams = {
  Today: undefined;
  Meals: { day?: Day } | undefined;
  Glucose: { day?: Day; view?: 'day' | 'compare' } | undefined;
  Health: undefined;
  Coach: undefined;
  Inbox: undefined;
  Slots: undefined;
};

export type RouteParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  AccountMenu: undefined;
  RefusedLogs: undefined;

  Profile: undefined;
  About: undefined;

  FoodLookup: undefined;
  FoodPage: { foodId: string; grams?: number };
  CustomFood: { id?: string; name?: string } | undefined;

  MealEditor:
    | {
        mealId?: string;
        mealType?: MealType;
        eatenAt?: Moment;
        draftId?: string;
        day?: Day;
        food?: FoodSnapshot;
        grams?: number;
      }
    | undefined;
  MealOptions: { mealId: string };
  WeekPlan: undefined;
  PlanEditor: { planId?: string; mealId?: string; mealType?: MealType; weekday?: number } | undefined;

  MealPage: { mealId: string };
  TypedReading: { id?: string; tag?: 'fasting' | 'beforeMeal' | 'afterMeal'; at?: Moment } | undefined;

  Devices: undefined;
  GlucoseImport: undefined;

  Insights: { view?: 'feed' | 'foods' } | undefined;
  LowGuidance: undefined;

  MoreLogs: undefined;
  Exercise: undefined;
  ExerciseEntry: { id?: string; planId?: string } | undefined;
  ExercisePlan: { id?: string } | undefined;
  Sleep: undefined;
  Stress: undefined;
  Vitals: { kind?: VitalKind } | undefined;
  WellbeingEntry: { kind: WellbeingKind; id?: string };
  Medications: undefined;
  MedicationEditor: { id?: string } | undefined;
  Dose: { medicationId: string; day: Day; time: ClockTime };
  Reminders: undefined;

  Messages: undefined;
  Booking: undefined;

  MemberThread: { memberId: string };
  MemberLogs: { memberId: string };
  SharedMeal: { memberId: string; mealId: string };
  NewSlot: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

type Screens = { [Name in keyof RouteParams]?: () => ComponentType<ScreenProps<Name>> };

/** A feature's screens. Each is behind a function, so that its code runs when it is first opened. */
export interface FeatureRoutes {
  pages?: Screens;
  sheets?: Screens;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type `useNavigation`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
