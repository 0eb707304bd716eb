import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { RecyclingList } from '../../Components/RecyclingList';
import { enterFromBelow } from '../../constants/animations';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { MiniCard } from './MiniCard';

/** The selected restaurant or, for restaurants at one address, a row of cards to swipe through. */
export function MiniCardList({ restaurants }) {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const hasSeveral = restaurants.length > 1;
  // With several cards, the edge of the next one stays in view.
  const width = useWindowDimensions().width - 2 * spacing.md - (hasSeveral ? spacing.xl : 0);

  return (
    <Animated.View entering={enterFromBelow} style={styles.list}>
      <RecyclingList
        horizontal
        data={restaurants}
        keyExtractor={(restaurant) => restaurant.id}
        renderItem={({ item }) => (
          <View style={[styles.cell, { width }]}>
            <MiniCard restaurant={item} />
          </View>
        )}
        scrollEnabled={hasSeveral}
        snapToInterval={width}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </Animated.View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    list: { marginTop: -spacing.md },
    content: { paddingHorizontal: spacing.md },
    // The vertical padding keeps the card's shadow inside the scroll view.
    cell: {
      flexGrow: 1,
      paddingHorizontal: spacing.xs,
      paddingTop: spacing.md,
      paddingBottom: spacing.lg,
    },
  });
