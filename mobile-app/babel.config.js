// These two set up globals.
const EAGER = ['expo', 'expo-asset'];

// In a browser, a module runs when it is first used. Metro's own inlining would miss default imports.
const web = { lazyImports: (name) => !EAGER.includes(name) };

module.exports = { presets: [['babel-preset-expo', { web }]] };
