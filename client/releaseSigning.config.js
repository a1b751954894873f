// Signs an Android release with the publisher's own key, named by Gradle properties (see
// docs/operators.md). The template would use its debug key, which everybody has.

const { withAppBuildGradle } = require("expo/config-plugins");

// With no key given the release is left unsigned, and no phone installs it.
const SIGNING = `
android {
    signingConfigs {
        publisher {
            storeFile = file(findProperty('HANDOVER_KEYSTORE') ?: 'none')
            storePassword = findProperty('HANDOVER_KEYSTORE_PASSWORD')
            keyAlias = 'handover'
            keyPassword = findProperty('HANDOVER_KEYSTORE_PASSWORD')
        }
    }
    buildTypes.release.signingConfig = findProperty('HANDOVER_KEYSTORE') ? signingConfigs.publisher : null
}
`;

module.exports = (config) =>
  withAppBuildGradle(config, (gradle) => {
    if (!gradle.modResults.contents.includes(SIGNING)) gradle.modResults.contents += SIGNING;
    return gradle;
  });
