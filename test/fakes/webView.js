// The parts of react-native-webview that the Android map uses.
import { Component } from 'react';
import { View } from 'react-native';

export class WebView extends Component {
  clearCache = jest.fn();
  postMessage = jest.fn();

  render() {
    return <View testID="web-view" {...this.props} />;
  }
}
