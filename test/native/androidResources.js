const { XML } = require('expo/config-plugins');
const { readGeneratedFile } = require('./project');

const MAIN_DIRECTORY = 'android/app/src/main';

/** In the result, an element's attributes are under `$`, its text under `_`, and its children under their tag. */
function readXml(relativePath) {
  return XML.parseXMLAsync(readGeneratedFile(`${MAIN_DIRECTORY}/${relativePath}`));
}

async function readManifest() {
  const { manifest } = await readXml('AndroidManifest.xml');
  return manifest;
}

/** Returns the activity, receiver or provider (`tagName`) whose android:name is `className`. */
async function findComponent(tagName, className) {
  const { application } = await readManifest();
  return application[0][tagName].find(({ $ }) => $['android:name'] === className);
}

function listNames(elements) {
  return elements.map(({ $ }) => $['android:name']);
}

/** Returns the text of the `type` ('string' or 'color') resource `name` in `res/<valuesDirectory>`. */
async function readResource(valuesDirectory, type, name) {
  const { resources } = await readXml(`res/${valuesDirectory}/${type}s.xml`);
  return resources[type].find(({ $ }) => $.name === name)._.replaceAll('"', '');
}

module.exports = { MAIN_DIRECTORY, findComponent, listNames, readManifest, readResource, readXml };
