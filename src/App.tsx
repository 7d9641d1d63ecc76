import { ThemeProvider } from '@shopify/restyle';
import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DeviceContext } from './device/context';
import type { Device } from './device/device';
import { Navigation } from './screens/navigation/Navigation';
import { CrashBoundary } from './screens/recovery/CrashBoundary';
import { CrashedApp } from './screens/recovery/Crashed';
import { ScorebookGate } from './screens/recovery/ScorebookGate';
import { useSettings, type Settings } from './state/settings';
import { darkTheme, lightTheme } from './ui/theme';

export function App({ device }: { device: Device }) {
  return (
    <DeviceContext value={device}>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <Themed theme="system">
          <ScorebookGate>
            <ChosenTheme>
              <CrashBoundary Fallback={CrashedApp}>
                <Navigation />
              </CrashBoundary>
            </ChosenTheme>
          </ScorebookGate>
        </Themed>
      </SafeAreaProvider>
    </DeviceContext>
  );
}

function Themed({ theme, children }: { theme: Settings['theme']; children: ReactNode }) {
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  return <ThemeProvider theme={isDark ? darkTheme : lightTheme}>{children}</ThemeProvider>;
}

function ChosenTheme({ children }: { children: ReactNode }) {
  return <Themed theme={useSettings().theme}>{children}</Themed>;
}
