// react-native-maps as plain views that keep their props, for tests to read and fire.
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** The calls that the app makes on a map or a marker. */
export const mapCommands = {
  animateMarkerToCoordinate: jest.fn(),
  fitToCoordinates: jest.fn(),
  animateToRegion: jest.fn(),
  animateCamera: jest.fn(),
};

function viewNamed(name) {
  return function MapPart({ ref, testID = name, ...props }) {
    useImperativeHandle(ref, () => mapCommands);
    return <View testID={testID} {...props} />;
  };
}

export const PROVIDER_GOOGLE = 'google';
export const Marker = viewNamed('marker');
export const Polygon = viewNamed('polygon');
export const Polyline = viewNamed('polyline');
export default viewNamed('map');
