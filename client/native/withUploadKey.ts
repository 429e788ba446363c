import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

const signing = `
// A release is signed with the city's upload key, from ~/.gradle/gradle.properties, and fails without one.
android {
    signingConfigs {
        upload {
            storeFile file(findProperty('recyclingKeyStore') ?: 'set-recyclingKeyStore-in-gradle.properties')
            storePassword findProperty('recyclingKeyPassword')
            keyAlias 'upload'
            keyPassword findProperty('recyclingKeyPassword')
        }
    }
    buildTypes {
        release {
            signingConfig signingConfigs.upload
        }
    }
}
`;

/** Expo's template signs a release with the debug key, which Google Play refuses. */
export const withUploadKey: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (gradle) => {
    if (!gradle.modResults.contents.includes(signing)) gradle.modResults.contents += signing;
    return gradle;
  });
