import { StyleSheet, View } from 'react-native';
import { Badge } from '../../Components/Badge';
import { Card } from '../../Components/Card';
import { HoursTable } from '../../Components/HoursTable';
import { IconTile } from '../../Components/IconTile';
import { Notice } from '../../Components/Notice';
import { RatingLabel } from '../../Components/RatingLabel';
import { RestaurantStatusBadge } from '../../Components/RestaurantStatusBadge';
import { Row } from '../../Components/Row';
import { ScreenScrollView } from '../../Components/ScreenScrollView';
import { Text } from '../../Components/Text';
import { PinMap } from '../../Components/map/PinMap';
import { useStyles } from '../../context/ThemeContext';
import { useCategory, useCity } from '../../hooks/useCatalog';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDecimal, formatPhone, joinDetails } from '../../utils/format';
import { PhotoStrip } from './PhotoStrip';

export function ProfilePreview({ restaurant }) {
  const { t, localize } = useTranslation();
  const styles = useStyles(createStyles);
  const category = useCategory(restaurant.categoryId);
  const city = useCity(restaurant.cityId);
  const { description, hours, lat, lng, phone, photos, serviceChargePercent } = restaurant;

  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <StatusNotice restaurant={restaurant} />
      {photos.length > 0 && <PhotoStrip photoIds={photos} />}
      <Card>
        <Text variant="heading">{restaurant.name}</Text>
        <Row wrap>
          <RestaurantStatusBadge status={restaurant.status} />
          {category && <Badge icon={category.icon} label={localize(category.names)} />}
          {photos.length === 0 && (
            <Badge icon="image-off-outline" label={t('curator.preview.noPhotos')} />
          )}
          {restaurant.ratingCount > 0 && <RatingLabel {...restaurant} />}
        </Row>
        {description ? <Text variant="bodySmall">{description}</Text> : null}
      </Card>
      <Card>
        <DetailRow
          icon="map-marker-outline"
          label={t('curator.preview.address')}
          value={joinDetails(localize(city?.names), restaurant.district, restaurant.address)}
        />
        {lat !== null && <PinMap position={{ lat, lng }} style={styles.map} />}
      </Card>
      <Card>
        <DetailRow
          icon="account-outline"
          tone="info"
          label={t('curator.preview.manager')}
          value={restaurant.ownerEmail}
        />
        <DetailRow
          icon="phone-outline"
          tone="success"
          label={t('curator.preview.phone')}
          value={phone && formatPhone(phone)}
        />
        <DetailRow
          icon="room-service-outline"
          tone="warning"
          label={t('curator.preview.serviceCharge')}
          value={serviceChargePercent !== null && `${formatDecimal(t, serviceChargePercent)}%`}
        />
      </Card>
      <Card>
        <Text role="heading" variant="rowTitle">
          {t(hours ? 'curator.preview.hours' : 'common.openStatus.unknown')}
        </Text>
        <HoursTable hours={hours} />
      </Card>
    </ScreenScrollView>
  );
}

function StatusNotice({ restaurant: { status, firstApprovedAt, hideReason, rejectReason } }) {
  const { t } = useTranslation();
  if (status === 'pending' && firstApprovedAt) {
    return <Notice tone="warning" icon="history" message={t('curator.reapproval.notice')} />;
  }
  const reason = { hidden: hideReason, rejected: rejectReason }[status];
  if (!reason) return null;
  return (
    <Notice icon="information-outline" message={`${t(`dashboard.status.${status}`)}: ${reason}`} />
  );
}

function DetailRow({ icon, tone, label, value }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Row gap="md">
      <IconTile icon={icon} tone={tone} size={40} />
      <View style={styles.detailTexts}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text selectable color={value ? 'textPrimary' : 'textSecondary'}>
          {value || t('curator.preview.notGiven')}
        </Text>
      </View>
    </Row>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    content: { paddingTop: spacing.xs },
    map: { height: 200 },
    detailTexts: { flex: 1 },
  });
