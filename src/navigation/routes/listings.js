import { AlertsScreen } from '../../screens/Alerts/AlertsScreen';
import { QuizScreen } from '../../screens/Quiz/QuizScreen';

export const listingsRoutes = {
  Quiz: { component: QuizScreen, path: 'quiz' },
  Alerts: { component: AlertsScreen, path: 'alerts' },
};
