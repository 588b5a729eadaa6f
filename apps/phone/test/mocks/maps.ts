// The native views, as plain ones that keep their props for a test to read.
jest.mock('react-native-maps', () => {
  const { Component, createElement } = require('react');
  const { View } = require('react-native');
  const view = (testID: string) => (props: object) => createElement(View, { ...props, testID });
  class NativeMap extends Component {
    animateToRegion = jest.fn();
    animateCamera = jest.fn();
    render() {
      return view('native-map')(this.props);
    }
  }
  return {
    __esModule: true,
    default: NativeMap,
    Marker: view('native-marker'),
    Polyline: view('native-line'),
  };
});
