/**
 * Android and iOS block plain http in a release build, so an app built for such an address could reach nothing.
 * @param {string | undefined} address
 */
exports.requireSecureServer = (address) => {
  if (/^https:\/\/[^/\s]+\/?$/.test(address ?? '')) return;
  throw new Error(
    `A release build needs EXPO_PUBLIC_SERVER_URL to be an https address with no path, such as https://notices.example.org. It is ${address ? `"${address}"` : 'not set'}.`,
  );
};
