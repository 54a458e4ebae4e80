import type { FeatureRoutes } from '@/navigation/params';
import { BookingScreen } from './Booking.screen';
import { MessagesScreen } from './Messages.screen';

export const coachingRoutes: FeatureRoutes = {
  pages: { Messages: () => MessagesScreen, Booking: () => BookingScreen },
};
