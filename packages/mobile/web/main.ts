// The browser preview's entry point.
import { AppRegistry } from 'react-native';
import { App } from '../src/App';
import { ignoreClicksAfterDrags } from './dragIsNotClick';

ignoreClicksAfterDrags();
AppRegistry.registerComponent('Preview', () => App);
AppRegistry.runApplication('Preview', {
  rootTag: document.getElementById('root'),
});
