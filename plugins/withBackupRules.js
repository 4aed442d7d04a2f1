const fs = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Android backs up only the copy that systemBackupService keeps. The library itself could pass its 25 MB, and the
// keystore's values cannot be read on another phone.
const INCLUDE = '<include domain="file" path="backup/" />';
const RULES = {
  // Android 11 and earlier
  fullBackupContent: ['backup_rules', `<full-backup-content>${INCLUDE}</full-backup-content>`],
  dataExtractionRules: [
    'data_extraction_rules',
    `<data-extraction-rules><cloud-backup>${INCLUDE}</cloud-backup><device-transfer>${INCLUDE}</device-transfer></data-extraction-rules>`,
  ],
};

function writeRules(mod) {
  const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  fs.mkdirSync(folder, { recursive: true });
  for (const [name, xml] of Object.values(RULES))
    fs.writeFileSync(path.join(folder, `${name}.xml`), `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
  return mod;
}

function nameRules(mod) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
  for (const [attribute, [name]] of Object.entries(RULES))
    application.$[`android:${attribute}`] = `@xml/${name}`;
  return mod;
}

module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRules]), nameRules);
