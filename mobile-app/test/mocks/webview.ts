// The native view as a plain one, so that a test can read the props that it was given.
jest.mock('react-native-webview', () => ({
  WebView: (props: object) => require('react').createElement(require('react-native').View, props),
}));
