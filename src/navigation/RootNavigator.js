import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { useGetRegionRulesQuery } from '../api/regions';
import { ChatEffects } from '../components/ChatEffects';
import { JourneyEffects } from '../components/JourneyEffects';
import { PartnerEffects } from '../components/PartnerEffects';
import { PhotoUploadEffects } from '../components/PhotoUploadEffects';
import { ProfessionalEffects } from '../components/ProfessionalEffects';
import { PushEffects } from '../components/PushEffects';
import { useTheme } from '../components/ui';
import { useNotificationRouting } from '../hooks/useNotificationRouting';
import { useServerConnection } from '../hooks/useServerConnection';
import { selectRegionRules } from '../redux/localValuesSlice';
import { selectJourney } from '../redux/serverStateSlice';
import { selectUser } from '../redux/sessionSlice';
import { FirstSyncScreen } from '../screens/Startup/FirstSyncScreen';
import { useServices } from '../services/ServicesContext';
import { createLinking } from './linking';
import { ROUTES_BY_AUDIENCE } from './routes';

const SCREEN_OPTIONS = { headerShown: false };
const DOCUMENT_TITLE = { enabled: false };

const Stack = createNativeStackNavigator();

function selectAudience(state) {
  const user = selectUser(state);
  if (!user) return 'signedOut';
  return user.isOnboarded ? user.role : 'onboarding';
}

const selectHasBuyerData = (state) => Boolean(selectJourney(state) && selectRegionRules(state));

/** Work that continues whichever screen is open. It mounts once navigation is ready. */
function SessionEffects({ isBuyer }) {
  useNotificationRouting();
  return (
    <>
      <PushEffects />
      <ChatEffects />
      {!isBuyer && <ProfessionalEffects />}
      {isBuyer && (
        <>
          <JourneyEffects />
          <PhotoUploadEffects />
          <PartnerEffects />
        </>
      )}
    </>
  );
}

function AudienceStack({ audience, children }) {
  const { links } = useServices();
  const { scheme, colors } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const routes = ROUTES_BY_AUDIENCE[audience];
  const linking = useMemo(() => createLinking(routes, links), [routes, links]);
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(routes).map(([name, { component, options }]) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
      {isReady && children}
    </NavigationContainer>
  );
}

function BuyerApp() {
  useServerConnection();
  const regionsQuery = useGetRegionRulesQuery(undefined, { refetchOnFocus: true });
  const hasBuyerData = useSelector(selectHasBuyerData);
  if (!hasBuyerData) return <FirstSyncScreen regionsQuery={regionsQuery} />;
  return (
    <AudienceStack audience="buyer">
      <SessionEffects isBuyer />
    </AudienceStack>
  );
}

function ProfessionalApp() {
  useServerConnection();
  return (
    <AudienceStack audience="professional">
      <SessionEffects isBuyer={false} />
    </AudienceStack>
  );
}

export function RootNavigator() {
  const audience = useSelector(selectAudience);
  return (
    <>
      <StatusBar style={useTheme().scheme === 'dark' ? 'light' : 'dark'} />
      {audience === 'signedOut' && <AudienceStack audience="signedOut" />}
      {audience === 'onboarding' && <AudienceStack audience="onboarding" />}
      {audience === 'buyer' && <BuyerApp />}
      {audience === 'professional' && <ProfessionalApp />}
    </>
  );
}
