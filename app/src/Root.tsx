import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConnectionGate } from './components/ConnectionGate';
import { CrashGuard } from './components/CrashGuard';
import { ICON_FONT } from './components/Icon';
import { Toast } from './components/Toast';
import { COLUMN_WIDTH } from './config/metrics';
import { palette } from './config/palette';
import { FONT_FILES } from './config/typeface';
import { loadLanguage } from './i18n';
import { restoreSession } from './lib/accountLifecycle';
import { queryCache } from './lib/queryCache';
import { Screens } from './navigation/Screens';

function useStartUp(): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    const fonts = loadAsync({ ...FONT_FILES, ...ICON_FONT });
    // The app is usable without its fonts or a stored session, so neither failure stops it.
    void Promise.allSettled([fonts, loadLanguage().then(restoreSession)]).then(() =>
      setReady(true),
    );
  }, []);
  return ready;
}

export function Root() {
  const ready = useStartUp();
  return (
    <SafeAreaProvider style={styles.ground}>
      <StatusBar style="dark" />
      {ready && (
        <QueryClientProvider client={queryCache}>
          <View style={styles.column}>
            <CrashGuard>
              <ConnectionGate>
                <Screens />
              </ConnectionGate>
            </CrashGuard>
            <Toast />
          </View>
        </QueryClientProvider>
      )}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: palette.page },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
