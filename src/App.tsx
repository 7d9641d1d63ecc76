import { ThemeProvider } from '@shopify/restyle';
import { StatusBar, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DeviceContext } from './device/context';
import type { Device } from './device/device';
import { Navigation } from './screens/navigation/Navigation';
import { darkTheme, lightTheme } from './ui/theme';

export function App({ device }: { device: Device }) {
  const scheme = useColorScheme();
  return (
    <DeviceContext value={device}>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <ThemeProvider theme={scheme === 'dark' ? darkTheme : lightTheme}>
          <Navigation />
        </ThemeProvider>
      </SafeAreaProvider>
    </DeviceContext>
  );
}
