import 'expo-router/entry';
import { defineBackgroundNews } from '@/features/push/backgroundNews';
import { followOtherTabs } from '@/lib/session';
import { beginRestoring, finishRestoring } from '@/providers/restore';

defineBackgroundNews(finishRestoring);
followOtherTabs();
// The device is read while the router starts.
beginRestoring();
