import type { FeatureRoutes } from '@/navigation/params';
import { MemberLogsScreen } from './member/MemberLogs.screen';
import { MemberThreadScreen } from './member/MemberThread.screen';
import { SharedMealScreen } from './member/SharedMeal.screen';
import { NewSlotSheet } from './slots/sheets/NewSlot.sheet';

export const coachRoutes: FeatureRoutes = {
  pages: {
    MemberThread: () => MemberThreadScreen,
    MemberLogs: () => MemberLogsScreen,
    SharedMeal: () => SharedMealScreen,
  },
  sheets: { NewSlot: () => NewSlotSheet },
};
