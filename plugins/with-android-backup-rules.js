// Lets Android's backup and device transfer copy everything except the secure store, whose key cannot leave
// the device. The rules of expo-secure-store's own plugin leave out the database and the photos too.
const { mkdirSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const EXCLUSION = '<exclude domain="sharedpref" path="SecureStore.xml" />';

const RULE_FILES = [
  // Android 11 and earlier.
  {
    attribute: "android:fullBackupContent",
    name: "backup_rules",
    xml: `<full-backup-content>${EXCLUSION}</full-backup-content>`,
  },
  {
    attribute: "android:dataExtractionRules",
    name: "data_extraction_rules",
    xml: `<data-extraction-rules><cloud-backup>${EXCLUSION}</cloud-backup><device-transfer>${EXCLUSION}</device-transfer></data-extraction-rules>`,
  },
];

function writeRuleFiles(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, "app/src/main/res/xml");
  mkdirSync(directory, { recursive: true });
  for (const { name, xml } of RULE_FILES) writeFileSync(path.join(directory, `${name}.xml`), xml);
  return config;
}

function referenceRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const { attribute, name } of RULE_FILES) application.$[attribute] = `@xml/${name}`;
  return config;
}

module.exports = function withAndroidBackupRules(config) {
  return withAndroidManifest(withDangerousMod(config, ["android", writeRuleFiles]), referenceRuleFiles);
};
