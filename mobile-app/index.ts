import 'expo-router/entry';
import { followOtherTabs } from '@/lib/session';
import { beginRestoring } from '@/providers/restore';

followOtherTabs();
// The device is read while the router starts.
beginRestoring();
