// See metro.config.js.
export { InteractionManager } from 'react-native';
