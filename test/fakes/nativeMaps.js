// The parts of react-native-maps that the iOS map uses.
import { Component } from 'react';
import { View } from 'react-native';

export default class MapKitView extends Component {
  animateToRegion = jest.fn();
  getMapBoundaries = jest.fn();

  render() {
    return <View testID="map-kit" {...this.props} />;
  }
}

export const Marker = (props) => <View testID="marker" {...props} />;

export const UrlTile = (props) => <View testID="url-tile" {...props} />;
