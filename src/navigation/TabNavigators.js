import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useUnreadCount } from '../hooks/useUnreadCount';
import { InboxScreen } from '../screens/Chats/InboxScreen';
import { DashboardScreen } from '../screens/Dashboard/DashboardScreen';
import { HomesScreen } from '../screens/Homes/HomesScreen';
import { JourneyScreen } from '../screens/Journey/JourneyScreen';
import { MoneyScreen } from '../screens/Money/MoneyScreen';
import { ProfileScreen } from '../screens/ProfessionalProfile/ProfileScreen';
import { TabBar } from './TabBar';

export const BUYER_TABS = {
  Home: { component: DashboardScreen, icon: 'home', path: '' },
  Journey: { component: JourneyScreen, icon: 'map', path: 'journey' },
  Money: { component: MoneyScreen, icon: 'wallet', path: 'money' },
  Homes: { component: HomesScreen, icon: 'search', path: 'homes' },
};

export const PROFESSIONAL_TABS = {
  Inbox: { component: InboxScreen, icon: 'chatbubbles', path: '' },
  Profile: { component: ProfileScreen, icon: 'person', path: 'profile' },
};

// A frozen tab does not re-render while another is in use.
const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };

const Tab = createBottomTabNavigator();

function Tabs({ tabs, countsByTab }) {
  return (
    <Tab.Navigator
      screenOptions={SCREEN_OPTIONS}
      tabBar={(props) => <TabBar tabs={tabs} countsByTab={countsByTab} {...props} />}
    >
      {Object.entries(tabs).map(([name, { component }]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

export function BuyerTabs() {
  return <Tabs tabs={BUYER_TABS} />;
}

export function ProfessionalTabs() {
  return <Tabs tabs={PROFESSIONAL_TABS} countsByTab={{ Inbox: useUnreadCount() }} />;
}
