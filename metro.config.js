const { readdirSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// An inlined require() runs again at every use of an import, which slows the inner loops of the
// checker, the solver and the engraver. Every other module keeps the faster start-up.
const hotModulePaths = ['music', 'exercise', 'rules', 'solver', 'engraving'].flatMap((name) => {
  const directory = path.join(__dirname, 'src', 'core', name);
  return readdirSync(directory, { recursive: true }).map((entry) => path.join(directory, entry));
});
const blockList = Object.fromEntries(hotModulePaths.map((modulePath) => [modulePath, true]));

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    getTransformOptions: async () => ({ transform: { inlineRequires: { blockList } } }),
  },
});
