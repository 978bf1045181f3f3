import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'School Family',
  slug: 'school-family',
  scheme: 'schoolfamily',
  version: '0.1.0',
  userInterfaceStyle: 'light',
  web: { bundler: 'metro', output: 'single' },
  experiments: { baseUrl: '/app' },
  plugins: ['expo-router'],
};

export default config;
