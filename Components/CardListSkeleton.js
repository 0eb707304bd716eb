import { StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { Card } from './Card';
import { Skeleton, SkeletonBlock } from './Skeleton';

/** The loading state of a list of cards with text, and a thumbnail when `hasThumbnail`. */
export function CardListSkeleton({ cardCount = 4, hasThumbnail = false, style }) {
  const styles = useStyles(createStyles);
  return (
    <Skeleton style={[styles.list, style]}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          {hasThumbnail && <SkeletonBlock width={64} height={64} radius="md" />}
          <View style={styles.lines}>
            <SkeletonBlock width="55%" />
            <SkeletonBlock width="90%" height={12} />
            <SkeletonBlock width="35%" height={12} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    list: { flexGrow: 1, flexShrink: 1, gap: spacing.md, padding: spacing.lg, overflow: 'hidden' },
    card: { flexDirection: 'row', alignItems: 'center' },
    lines: { flex: 1, gap: spacing.md },
  });
