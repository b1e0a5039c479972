import { NotificationSettingsScreen } from '../../screens/Notifications/NotificationSettingsScreen';
import { OnboardingScreen } from '../../screens/Onboarding/OnboardingScreen';
import { PrivacyScreen } from '../../screens/Settings/PrivacyScreen';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen';
import { CodeScreen } from '../../screens/SignIn/CodeScreen';
import { WelcomeScreen } from '../../screens/SignIn/WelcomeScreen';
import { BUYER_TABS, BuyerTabs, PROFESSIONAL_TABS, ProfessionalTabs } from '../TabNavigators';
import { askRoutes } from './ask';
import { buyerChatRoutes, chatRoutes } from './chats';
import { homesRoutes } from './homes';
import { journeyRoutes } from './journey';
import { listingsRoutes } from './listings';
import { moneyRoutes } from './money';
import { partnerRoutes } from './partner';
import { professionalsRoutes, profileRoutes } from './professionals';

const privacyRoutes = { Privacy: { component: PrivacyScreen, path: 'privacy' } };

const signedInRoutes = {
  Settings: { component: SettingsScreen, path: 'settings' },
  NotificationSettings: { component: NotificationSettingsScreen, path: 'settings/notifications' },
  ...privacyRoutes,
  ...chatRoutes,
};

/**
 * The root stack of each audience, starting with its first screen. A route is its `component`, its
 * optional navigator `options`, and React Navigation's path config (`path`, `parse`, `alias`).
 */
export const ROUTES_BY_AUDIENCE = {
  signedOut: {
    Welcome: { component: WelcomeScreen, path: '' },
    Code: { component: CodeScreen },
    ...privacyRoutes,
  },
  onboarding: { Onboarding: { component: OnboardingScreen } },
  buyer: {
    Tabs: { component: BuyerTabs, screens: BUYER_TABS },
    ...moneyRoutes,
    ...homesRoutes,
    ...listingsRoutes,
    ...journeyRoutes,
    ...partnerRoutes,
    ...professionalsRoutes,
    ...buyerChatRoutes,
    ...askRoutes,
    ...signedInRoutes,
  },
  professional: {
    Tabs: { component: ProfessionalTabs, screens: PROFESSIONAL_TABS },
    ...profileRoutes,
    ...signedInRoutes,
  },
};
