import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';
import { i18n } from '@/i18n';
import { queryClient } from '@/lib/queries';
import { forgetInMemory } from '@/lib/wipe';
import { resetPhone } from './device';
import { fakeServer } from './server';

configure({ asyncUtilTimeout: 10_000 });

// No timer may outlive a test, and a refusal shows without the wait before a retry.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity, retryDelay: 0 },
  mutations: { ...mutations, gcTime: Infinity },
});

afterEach(async () => {
  cleanup();
  await act(forgetInMemory);
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
  onlineManager.setOnline(true);
  fakeServer.reset();
  resetPhone();
});
