import { useNavigation } from '@react-navigation/native';

const createTabRoute = (screen, params) => ({ name: 'Tabs', params: { screen, params } });
const createMoneyRoute = (tool) => createTabRoute('Money', { tool });
const createDirectoryRoute = (kind) => ({ name: 'Professionals', params: { kind } });

/** The destinations that a starter template's `tool` and the Home and Journey screens refer to. */
export const TOOLS = {
  notificationSettings: { route: { name: 'NotificationSettings' } },
  dashboard: { route: createTabRoute('Home') },
  afford: { icon: 'wallet-outline', route: createMoneyRoute('afford') },
  costs: { icon: 'calculator-outline', route: createMoneyRoute('costs') },
  stress: { icon: 'trending-up-outline', route: createMoneyRoute('stress') },
  schemes: { icon: 'ribbon-outline', route: createMoneyRoute('schemes') },
  situation: { icon: 'wallet-outline', route: { name: 'Situation' } },
  browse: { icon: 'search-outline', route: createTabRoute('Homes', { view: 'browse' }) },
  savedHomes: { icon: 'albums-outline', route: createTabRoute('Homes', { view: 'saved' }) },
  quiz: { icon: 'compass-outline', route: { name: 'Quiz' } },
  alerts: { icon: 'notifications-outline', route: { name: 'Alerts' } },
  professionals: { icon: 'briefcase-outline', route: { name: 'Professionals' } },
  brokers: { icon: 'briefcase-outline', route: createDirectoryRoute('broker') },
  lawyers: { icon: 'briefcase-outline', route: createDirectoryRoute('lawyer') },
  surveyors: { icon: 'briefcase-outline', route: createDirectoryRoute('surveyor') },
  chats: { icon: 'chatbubbles-outline', route: { name: 'Chats' } },
  documents: { icon: 'folder-open-outline', route: { name: 'Documents' } },
  partner: { icon: 'people-outline', route: { name: 'Partner' } },
  ask: { icon: 'sparkles-outline', route: { name: 'Ask' } },
};

export function useOpenTool() {
  const navigation = useNavigation();
  return function openTool(toolId) {
    const { name, params } = TOOLS[toolId].route;
    if (name === 'Tabs') navigation.popTo(name, params);
    else navigation.navigate(name, params);
  };
}
