import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { usePhotoUpload } from '../../hooks/usePhotoUpload';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import { describeViolation } from '../../utils/errorMessages';
import { buildFormValues, buildProfile, listViolations } from '../../utils/restaurantForm';
import {
  EDITOR_STEPS,
  findFirstStep,
  isSubmittable,
  needsReapproval,
} from '../../utils/restaurantSetup';
import { useProfileSave } from './useProfileSave';
import { useStepHistory } from './useStepHistory';

/** @typedef {'next' | 'saveDraft' | 'save' | 'submit'} EditorAction */

function getAvailableActions(status, hasNextStep) {
  if (isSubmittable(status)) {
    return { primaryAction: hasNextStep ? 'next' : 'submit', secondaryAction: 'saveDraft' };
  }
  return { primaryAction: 'save', secondaryAction: hasNextStep ? 'next' : null };
}

/** Returns the steps whose required fields `action` needs. */
function getRequiredSteps(action, currentStep) {
  if (action === 'saveDraft') return [];
  return action === 'next' ? [currentStep] : EDITOR_STEPS;
}

export function useRestaurantEditor(restaurant, initialStep) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const requestConfirmation = useConfirmation();
  const { saveProfile, submitForApproval } = useProfileSave(restaurant?.id);
  const [step, openStep] = useStepHistory(initialStep);
  const nextStep = EDITOR_STEPS[EDITOR_STEPS.indexOf(step) + 1];
  const [runningAction, setRunningAction] = useState(null);
  const latestRunRef = useRef({ action: null, requiredSteps: [] });

  const form = useForm({ defaultValues: buildFormValues(restaurant), resolver: validateValues });
  const { clearErrors } = form;

  const photoUpload = usePhotoUpload((photoId) =>
    form.setValue('photos', [...form.getValues('photos'), photoId], { shouldDirty: true }),
  );
  const hasUploads = photoUpload.uploads.length > 0;
  const disableGuard = useDiscardGuard(form.formState.isDirty || hasUploads);

  useEffect(() => {
    if (!hasUploads) clearErrors('root');
  }, [clearErrors, hasUploads]);

  function validateValues(values) {
    const errorEntries = listViolations(values, latestRunRef.current.requiredSteps).map(
      (violation) => [violation.field, { message: describeViolation(t, violation) }],
    );
    return { values, errors: Object.fromEntries(errorEntries) };
  }

  function openInvalidStep(fieldPaths) {
    openStep(findFirstStep(fieldPaths) ?? step);
  }

  function confirmReapproval() {
    return requestConfirmation({
      title: t('restaurantEditor.reapproval.title'),
      message: t('restaurantEditor.reapproval.message'),
      confirmLabel: t('restaurantEditor.reapproval.confirm'),
    });
  }

  async function saveAndClose(values, shouldSubmit) {
    if (hasUploads) {
      openStep('photos');
      form.setError('root', { message: t('photos.unfinished') });
      return;
    }
    const profile = buildProfile(values);
    if (restaurant && needsReapproval(restaurant, profile) && !(await confirmReapproval())) return;

    try {
      const savedRestaurant = await saveProfile(profile);
      // The input is stored even if the submission fails.
      form.resetDefaultValues(values);
      if (shouldSubmit) await submitForApproval(savedRestaurant);
    } catch (error) {
      openInvalidStep(error.fieldErrors.map(({ field }) => field));
      throw error;
    }
    showToast(t(shouldSubmit ? 'dashboard.submitted' : 'restaurantEditor.saved'));
    disableGuard();
    if (navigation.isFocused()) navigation.goBack();
  }

  const submitForm = useFormSubmit(
    form,
    (values) => {
      const { action } = latestRunRef.current;
      return action === 'next' ? openStep(nextStep) : saveAndClose(values, action === 'submit');
    },
    (errors) => openInvalidStep(Object.keys(errors)),
  );

  /** @param {EditorAction} action */
  async function runAction(action) {
    if (runningAction) return;
    latestRunRef.current = { action, requiredSteps: getRequiredSteps(action, step) };
    if (action !== 'next') setRunningAction(action);
    await submitForm();
    setRunningAction(null);
  }

  return {
    form,
    step,
    openStep,
    photoUpload,
    ...getAvailableActions(restaurant?.status ?? 'draft', nextStep !== undefined),
    runningAction,
    runAction,
  };
}
