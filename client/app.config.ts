// Expo compiles only this file. tsx compiles what it imports.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { expoConfig } from './native/expoConfig';

export default ({ projectRoot }: ConfigContext): ExpoConfig => expoConfig(projectRoot);
