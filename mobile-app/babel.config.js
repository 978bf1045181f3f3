// In a browser, a module runs when it is first used. Metro's own inlining would miss default imports.
const web = { lazyImports: (name) => !['expo', 'expo-asset'].includes(name) };

module.exports = { presets: [['babel-preset-expo', { web }]] };
