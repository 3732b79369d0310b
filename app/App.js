import { Mitr_400Regular } from '@expo-google-fonts/mitr/400Regular';
import { Mitr_500Medium } from '@expo-google-fonts/mitr/500Medium';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import DialogHost from './src/components/common/DialogHost';
import { GestureRoot } from './src/components/common/gestures';
import ToastHost from './src/components/common/ToastHost';
import ReminderHost from './src/navigation/ReminderHost';
import RootNavigation from './src/navigation/RootNavigation';
import { keepAppOffline } from './src/services/offlineShell';
import { client } from './src/store/client';
import { tw } from './src/styles/theme';
import { useCrashReports } from './src/utils/useCrashReports';

export default function App() {
  const [areFontsReady, fontError] = useFonts({ Mitr_400Regular, Mitr_500Medium, MaterialDesignIcons });
  useCrashReports();

  useEffect(() => {
    client.start();
    keepAppOffline();
    return client.stop;
  }, []);

  return (
    <GestureRoot style={tw`flex-1 bg-page`}>
      <SafeAreaProvider>
        <QueryClientProvider client={client.queries}>
          <StatusBar style="dark" />
          {(areFontsReady || fontError) && <RootNavigation />}
          <ReminderHost />
          <DialogHost />
          <ToastHost />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
