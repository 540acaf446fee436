import fs from 'node:fs';
import path from 'node:path';

function listMatches(sourcePath, pattern) {
  const source = fs.readFileSync(path.join(__dirname, '../../node_modules', sourcePath), 'utf8');
  return [...source.matchAll(pattern)].map((match) => match[1]);
}

const REGISTRATION_PATTERN = /register\("(\w+)"\)/g;

/** The view types and modifier types that the widget extension implements. It silently drops any other. */
export const SUPPORTED_TYPES = [
  ...listMatches('expo-widgets/ios/Widgets/DynamicView.swift', /case "(\w+)":/g),
  ...listMatches('expo-widgets/ios/Widgets/WidgetModifiers.swift', REGISTRATION_PATTERN),
  ...listMatches('@expo/ui/ios/Modifiers/ViewModifierRegistry.swift', REGISTRATION_PATTERN),
];
