import { FlashList, useFlashListContext } from '@shopify/flash-list';
import { View } from 'react-native';

/** A FlashList whose `data` can shrink while a cell's layout event is pending. */
export function RecyclingList(props) {
  return <FlashList CellRendererComponent={Cell} {...props} />;
}

// FlashList's `onLayout` throws for an `index` that the list no longer has:
// https://github.com/Shopify/flash-list/issues/2291
function Cell({ index, onLayout, ...props }) {
  const list = useFlashListContext();

  function handleLayout(event) {
    if (list.getRef()?.getLayout(index)) onLayout(event);
  }

  return <View onLayout={handleLayout} {...props} />;
}
