import type { FeatureRoutes } from '@/navigation/params';
import { ExerciseScreen } from './exercise/Exercise.screen';
import { ExerciseEntrySheet } from './exercise/ExerciseEntry.sheet';
import { ExercisePlanSheet } from './exercise/ExercisePlan.sheet';
import { SleepPatternScreen, StressScreen, VitalsScreen } from './logs/Wellbeing.screen';
import { WellbeingEntrySheet } from './logs/WellbeingEntry.sheet';
import { DoseSheet } from './medications/Dose.sheet';
import { MedicationEditorScreen } from './medications/MedicationEditor.screen';
import { MedicationsScreen } from './medications/Medications.screen';
import { MoreLogsSheet } from './MoreLogs.sheet';
import { RemindersScreen } from './reminders/Reminders.screen';

export const healthRoutes: FeatureRoutes = {
  pages: {
    Exercise: () => ExerciseScreen,
    Sleep: () => SleepPatternScreen,
    Stress: () => StressScreen,
    Vitals: () => VitalsScreen,
    Medications: () => MedicationsScreen,
    MedicationEditor: () => MedicationEditorScreen,
    Reminders: () => RemindersScreen,
  },
  sheets: {
    MoreLogs: () => MoreLogsSheet,
    ExerciseEntry: () => ExerciseEntrySheet,
    ExercisePlan: () => ExercisePlanSheet,
    WellbeingEntry: () => WellbeingEntrySheet,
    Dose: () => DoseSheet,
  },
};
