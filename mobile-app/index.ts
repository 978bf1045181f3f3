import 'expo-router/entry';
import { beginRestoring } from '@/providers/restore';

// The device is read while the router starts.
beginRestoring();
