import { StyleSheet } from 'react-native';
import { Row } from '../../Components/Row';
import { Skeleton, SkeletonBlock } from '../../Components/Skeleton';
import { useStyles } from '../../context/ThemeContext';
import { CARD_WIDTH } from './TableCard';

export function TablesSkeleton() {
  const styles = useStyles(createStyles);
  const tileRow = (
    <Row>
      {Array.from({ length: 4 }, (_, index) => (
        <SkeletonBlock key={index} height={48} radius="md" style={styles.tile} />
      ))}
    </Row>
  );

  return (
    <Skeleton style={styles.content}>
      <SkeletonBlock width={CARD_WIDTH} height={384} radius="lg" style={styles.card} />
      <SkeletonBlock width={96} height={20} />
      {tileRow}
      {tileRow}
    </Skeleton>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    content: { gap: spacing.md, padding: spacing.lg },
    card: { alignSelf: 'center' },
    tile: { flex: 1 },
  });
