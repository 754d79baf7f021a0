// The phone's entry point. Android also runs it with no screen, to deliver a
// notification's events, so their listeners are set here and not in the app.
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { listenForNotificationTaps } from './src/services/platform/notifications';

listenForNotificationTaps();
AppRegistry.registerComponent(name, () => App);
