// Converts the text that the operating system shows, in en.json and ko.json, to each platform's string tables.
const english = require('./en.json');
const korean = require('./ko.json');

const STRINGS_BY_LANGUAGE = { en: english, ko: korean };

/** Returns `{ en: buildTable(english), ko: buildTable(korean) }`. */
function mapLanguages(buildTable) {
  return Object.fromEntries(
    Object.entries(STRINGS_BY_LANGUAGE).map(([language, strings]) => [language, buildTable(strings)]),
  );
}

/** Returns each widget's label and description under the key `getKey(widgetName, field)`. */
function buildWidgetStrings(strings, getKey) {
  return Object.fromEntries(
    Object.entries(strings.widgets).flatMap(([widgetName, fields]) =>
      Object.entries(fields).map(([field, text]) => [getKey(widgetName, field), text]),
    ),
  );
}

/** `field` is 'label' or 'description'. */
function getAndroidWidgetKey(widgetName, field) {
  return `${widgetName.toLowerCase()}_${field}`;
}

/** SwiftUI uses the English text as the localization key. */
function getIosWidgetKey(widgetName, field) {
  return english.widgets[widgetName][field];
}

function buildAndroidStrings(strings) {
  return { app_name: strings.appName, ...buildWidgetStrings(strings, getAndroidWidgetKey) };
}

function buildInfoPlistStrings(strings) {
  return { CFBundleDisplayName: strings.appName };
}

function buildIosWidgetStrings(strings) {
  return buildWidgetStrings(strings, getIosWidgetKey);
}

module.exports = {
  STRINGS_BY_LANGUAGE,
  buildAndroidStrings,
  buildInfoPlistStrings,
  buildIosWidgetStrings,
  getAndroidWidgetKey,
  getIosWidgetKey,
  mapLanguages,
};
