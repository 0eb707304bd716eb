import { StyleSheet, View } from 'react-native';
import { Row } from '../../Components/Row';
import { Skeleton, SkeletonBlock } from '../../Components/Skeleton';
import { useStyles } from '../../context/ThemeContext';

const createKeys = (count) => [...Array(count).keys()];

export function RestaurantSkeleton({ isMenu }) {
  const styles = useStyles(createStyles);
  return <Skeleton style={styles.page}>{isMenu ? <MenuBlocks /> : <AboutBlocks />}</Skeleton>;
}

function AboutBlocks() {
  const styles = useStyles(createStyles);
  return (
    <>
      <SkeletonBlock height={150} radius="lg" />
      <SkeletonBlock width="65%" height={26} />
      <SkeletonBlock width="45%" />
      <Row>
        {createKeys(3).map((key) => (
          <SkeletonBlock key={key} height={64} radius="md" style={styles.cell} />
        ))}
      </Row>
      {createKeys(7).map((key) => (
        <Row key={key} justify="space-between">
          <SkeletonBlock width="25%" />
          <SkeletonBlock width="30%" />
        </Row>
      ))}
    </>
  );
}

function MenuBlocks() {
  const styles = useStyles(createStyles);
  return (
    <>
      <Row>
        {createKeys(4).map((key) => (
          <SkeletonBlock key={key} height={36} radius="pill" style={styles.cell} />
        ))}
      </Row>
      {createKeys(6).map((key) => (
        <Row key={key} gap="lg">
          <View style={styles.cell}>
            <SkeletonBlock width="55%" />
            <SkeletonBlock width="90%" height={12} />
            <SkeletonBlock width="40%" />
          </View>
          <SkeletonBlock width={104} height={96} radius="md" />
        </Row>
      ))}
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    page: { flex: 1, gap: spacing.lg, padding: spacing.lg, overflow: 'hidden' },
    cell: { flex: 1, gap: spacing.md },
  });
