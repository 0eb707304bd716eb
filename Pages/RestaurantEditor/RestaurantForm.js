import { useEffect, useRef } from 'react';
import { Button } from '../../Components/Button';
import { FormScreen } from '../../Components/FormScreen';
import { Notice } from '../../Components/Notice';
import { TopBar } from '../../Components/TopBar';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useTranslation } from '../../hooks/useTranslation';
import { AboutStep } from './AboutStep';
import { AddressStep } from './AddressStep';
import { HoursStep } from './HoursStep';
import { PhotosStep } from './PhotosStep';
import { StepIndicator } from './StepIndicator';
import { useRestaurantEditor } from './useRestaurantEditor';

const LABEL_KEY_BY_FIELD = {
  name: 'restaurantEditor.name',
  categoryId: 'restaurantEditor.category',
  description: 'restaurantEditor.description',
  phone: 'restaurantEditor.phone',
  serviceChargePercent: 'restaurantEditor.serviceCharge',
  cityId: 'restaurantEditor.city',
  district: 'restaurantEditor.district',
  address: 'restaurantEditor.address',
  lat: 'restaurantEditor.pin.label',
  hours: 'restaurantEditor.steps.hours',
};

function summarizeErrors(t, errors) {
  const labels = Object.entries(LABEL_KEY_BY_FIELD)
    .filter(([field]) => errors[field])
    .map(([, labelKey]) => t(labelKey))
    .join(', ');
  return labels && t('restaurantEditor.invalidFields', { labels });
}

/** `restaurant` is undefined for a new one. */
export function RestaurantForm({ restaurant, initialStep }) {
  const { t } = useTranslation();
  const editor = useRestaurantEditor(restaurant, initialStep);
  const { form, step, photoUpload } = editor;
  const scrollRef = useRef(null);
  const isTapGuarded = useDoubleTapGuard(step);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [step]);

  const renderButton = (action, variant) => (
    <Button
      variant={variant}
      label={t(`restaurantEditor.actions.${action}`)}
      disabled={action === 'submit' && isTapGuarded}
      isLoading={editor.runningAction === action}
      onPress={() => {
        editor.runAction(action);
      }}
    />
  );

  return (
    <FormScreen
      control={form.control}
      scrollRef={scrollRef}
      errorSummary={summarizeErrors(t, form.formState.errors)}
      header={<TopBar title={restaurant?.name ?? t('dashboard.newRestaurant')} />}
      primaryButton={renderButton(editor.primaryAction, 'primary')}
      secondaryButton={editor.secondaryAction && renderButton(editor.secondaryAction, 'tonal')}
    >
      <StepIndicator control={form.control} currentStep={step} onStepPress={editor.openStep} />
      {restaurant?.status === 'rejected' && (
        <Notice icon="alert-circle-outline" message={restaurant.rejectReason} />
      )}
      {step === 'about' && <AboutStep control={form.control} />}
      {step === 'address' && <AddressStep form={form} />}
      {step === 'hours' && <HoursStep control={form.control} />}
      {step === 'photos' && <PhotosStep control={form.control} photoUpload={photoUpload} />}
    </FormScreen>
  );
}
