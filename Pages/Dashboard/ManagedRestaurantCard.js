import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionSheet } from '../../Components/ActionSheet';
import { Button } from '../../Components/Button';
import { Card } from '../../Components/Card';
import { IconButton } from '../../Components/IconButton';
import { Notice } from '../../Components/Notice';
import { RatingLabel } from '../../Components/RatingLabel';
import { RestaurantCover } from '../../Components/RestaurantCover';
import { RestaurantStatusBadge } from '../../Components/RestaurantStatusBadge';
import { Row } from '../../Components/Row';
import { Text } from '../../Components/Text';
import { useStyles } from '../../context/ThemeContext';
import { useCategory } from '../../hooks/useCatalog';
import { useTranslation } from '../../hooks/useTranslation';
import { hasRequiredFields, isSubmittable } from '../../utils/restaurantSetup';
import { ActionTiles } from './ActionTiles';
import { SetupProgress } from './SetupProgress';

export function ManagedRestaurantCard({ restaurant, isSubmitting, onSubmit, onDelete }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { name, status, photos, ratingAvg, ratingCount } = restaurant;
  const category = useCategory(restaurant.categoryId);

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <RestaurantCover
          photoId={photos[0]}
          icon={category?.icon}
          size="small"
          style={styles.cover}
        />
        <View style={styles.summary}>
          <Row>
            <Text role="heading" variant="rowTitle" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <MoreActionsButton restaurant={restaurant} onDelete={onDelete} />
          </Row>
          <Row wrap>
            <RestaurantStatusBadge status={status} />
            {ratingCount > 0 && <RatingLabel ratingAvg={ratingAvg} ratingCount={ratingCount} />}
          </Row>
        </View>
      </Row>
      <StatusNotice restaurant={restaurant} />
      <SetupProgress restaurant={restaurant} />
      <ActionTiles restaurant={restaurant} />
      {isSubmittable(status) && hasRequiredFields(restaurant) && (
        <Button
          isCompact
          icon="send-outline"
          label={t(status === 'rejected' ? 'dashboard.submitAgain' : 'dashboard.submit')}
          isLoading={isSubmitting}
          onPress={onSubmit}
        />
      )}
    </Card>
  );
}

function StatusNotice({ restaurant }) {
  const { t } = useTranslation();
  switch (restaurant.status) {
    case 'pending':
      return <Notice tone="warning" message={t('dashboard.notice.pending')} />;
    case 'rejected':
      return <Notice message={restaurant.rejectReason} />;
    case 'hidden':
      return <Notice message={t('dashboard.notice.hidden', { reason: restaurant.hideReason })} />;
    default:
      return null;
  }
}

function MoreActionsButton({ restaurant, onDelete }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="dots-vertical"
        color="textSecondary"
        label={`${t('dashboard.moreActions')}: ${restaurant.name}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.moreButton}
      />
      <ActionSheet
        title={restaurant.name}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          restaurant.status === 'approved' && {
            title: t('dashboard.viewInGuide'),
            icon: 'eye-outline',
            tone: 'info',
            onPress: () => navigation.navigate('Restaurant', { restaurantId: restaurant.id }),
          },
          { title: t('dashboard.deletion.action'), icon: 'trash-can-outline', onPress: onDelete },
        ]}
      />
    </>
  );
}

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    card: { marginBottom: spacing.md, padding: spacing.md },
    cover: { width: 64, height: 64, borderRadius: radii.md },
    summary: { flex: 1, gap: spacing.xs },
    name: { flex: 1 },
    moreButton: { margin: -spacing.md },
  });
