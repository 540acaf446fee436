// Lets Node import the widget layouts. The Android library imports react-native but needs no native module to build a
// tree. The iOS layouts are strings after compilation, so they never read their @expo/ui imports.
const STAND_INS = {
  'react-native': require('react-native-web'),
  '@expo/ui/swift-ui': {},
  '@expo/ui/swift-ui/modifiers': {},
};

for (const [moduleName, exports] of Object.entries(STAND_INS)) {
  require.cache[require.resolve(moduleName)] = { loaded: true, exports };
}

require('../registerBabel');
