// react-native-sortables needs worklets that Reanimated's mock lacks. Chromium tests the dragging.
import { Fragment } from 'react';
import { View } from 'react-native';

function Grid({ data, renderItem, keyExtractor = (item) => item.id ?? item }) {
  return data.map((item, index) => (
    <Fragment key={keyExtractor(item)}>{renderItem({ item, index })}</Fragment>
  ));
}

export default { Grid, Handle: View };
