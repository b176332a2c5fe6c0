import { Formik, type FormikProps } from 'formik';
import HousePlusIcon from 'lucide-react-native/icons/house-plus';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useIsOffline } from '../../api/api-context';
import { ignoreError } from '../../api/ignore-error';
import { findDraft, saveDraft, type ListingDraft, type ListingFormValues } from '../../api/storage/listing-drafts';
import { useAction } from '../../api/use-action';
import { useSignedInState } from '../../api/viewer-context';
import { ActionButton } from '../../components/actions/action-button';
import { ActionStatus } from '../../components/actions/action-status';
import { EMPTY_FORM_VALUES, STEP_INDEXES, toAnotherUnitValues } from '../../components/listing/listing-form-values';
import { RejectionNotice } from '../../components/listing/rejection-notice';
import { useKnownContacts } from '../../components/listing/use-known-contacts';
import type { ScreenProps } from '../../components/routes';
import { Screen, ScreenFooter, ScreenHeader } from '../../components/screen/screen';
import { FormBody } from '../../components/screen/screen-body';
import { useAndroidBack } from '../../components/screen/use-android-back';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { SPACING } from '../../ui/tokens';
import { ConflictSheet } from './conflict-sheet';
import { ContactsStep } from './contacts/contacts-step';
import { ReviewWarning, SubmissionPreview } from './contacts/submission-preview';
import { DetailsStep } from './details/details-step';
import { DraftAutosave } from './draft-autosave';
import { ErrorFocusArea } from './error-focus';
import { ErrorSummary } from './error-summary';
import { getFormErrors, type FieldValues } from './form-validation';
import { LocateButton } from './location/locate-button';
import { LocationStep, type LocationStepHandle } from './location/location-step';
import { useLocator } from './location/use-locator';
import { PhotosStep } from './photos/photos-step';
import { useDraftPhotos } from './photos/use-draft-photos';
import { usePhotoDownloads } from './photos/use-photo-downloads';
import { usePhotoPicker } from './photos/use-photo-picker';
import { usePhotoUploads } from './photos/use-photo-uploads';
import { prefillDraft, prefillValues } from './prefill-values';
import { StepHeading } from './step-heading';
import { StepProgress } from './step-progress';
import { useDraftOriginal } from './use-draft-original';
import { useFormSteps } from './use-form-steps';
import { useListingSubmitter } from './use-listing-submitter';

export function ListingFormScreen({ navigation, route }: ScreenProps<'ListingForm'>): ReactElement {
  const { t, i18n } = useTranslation();
  const device = useDevice();
  const isOffline = useIsOffline();
  const { draftStore } = useSignedInState().storage;
  const { listerContact } = useKnownContacts();
  const [emptyValues] = useState(() => prefillValues(EMPTY_FORM_VALUES, listerContact));
  const [initialDraft] = useState(() =>
    prefillDraft(findDraft(draftStore, route.params.draft.listingId) ?? route.params.draft, listerContact),
  );
  const formikRef = useRef<FormikProps<FieldValues>>(null);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const locationStepRef = useRef<LocationStepHandle>(null);
  const locator = useLocator((coordinates) => locationStepRef.current?.showPin(coordinates));
  const { stepIndex, focusRequest, openStep, validateSteps } = useFormSteps(initialDraft.stepIndex, formikRef);
  const isLastStep = stepIndex === STEP_INDEXES.contacts;

  const uploads = usePhotoUploads(useDraftPhotos(initialDraft));
  const { photos, getPhotos, setPhotos } = uploads;

  function getValues(): ListingFormValues {
    return { ...initialDraft.values, ...formikRef.current?.values, photos: getPhotos() };
  }

  function setValues(values: ListingFormValues): void {
    for (const { photoKey } of getPhotos()) {
      const isKept = values.photos.some((photo) => photo.photoKey === photoKey);
      if (photoKey && !isKept) device.photos.deletePhoto(photoKey).catch(ignoreError);
    }
    setPhotos(() => values.photos);
    formikRef.current?.setValues(values);
  }

  const { original, conflict, refreshOriginal, resolveConflict, dismissConflict } = useDraftOriginal(
    initialDraft,
    getValues,
    setValues,
  );
  const draft = { ...initialDraft, stepIndex, original };
  const storeDraft = (): Promise<void> => saveDraft(draftStore, { ...draft, values: getValues() }).catch(ignoreError);
  const picker = usePhotoPicker(draft.listingId, uploads, storeDraft);
  usePhotoDownloads(draft, uploads, storeDraft);

  // Submit refreshes too, and shows its failure.
  const refreshInBackground = useEffectEvent(() => refreshOriginal().catch(ignoreError));
  useEffect(() => {
    if (!isOffline) refreshInBackground();
  }, [isOffline, isLastStep]);

  // Formik stores its errors as text, in the language of the last validation.
  useEffect(() => {
    const revalidateForm = (): void => void formikRef.current?.validateForm();
    i18n.on('languageChanged', revalidateForm);
    return () => i18n.off('languageChanged', revalidateForm);
  }, [i18n]);

  const { submitListing, isSubmitted } = useListingSubmitter(draft.listingId, uploads);
  const submitAction = useAction(async (nextDraft?: ListingDraft) => {
    if (!(await validateSteps())) return;
    const values = getValues();
    await storeDraft();
    const latestOriginal = await refreshOriginal();
    const hasConflict = original !== undefined && latestOriginal === undefined;
    if (!hasConflict) await submitListing(values, latestOriginal, nextDraft);
  });
  const nextAction = useAction(async () => {
    if (await validateSteps()) openStep(stepIndex + 1);
  });

  function submitAndAddUnit(): void {
    const values = toAnotherUnitValues(getValues());
    submitAction.runAction({ listingId: device.createUuid(), stepIndex: STEP_INDEXES.photos, values });
  }

  function goBack(): void {
    if (stepIndex === 0) navigation.goBack();
    else openStep(stepIndex - 1);
  }
  useAndroidBack(goBack);

  const footer = (
    <ScreenFooter>
      <ErrorSummary />
      <ReviewWarning draft={draft} photos={photos} />
      {isLastStep && <ActionStatus error={submitAction.error} />}
      {stepIndex === STEP_INDEXES.location && <LocateButton locator={locator} placement="footer" />}
      <Row justify="space-between">
        <Button label={t('listingForm.back')} variant="plain" onPress={goBack} style={styles.backButton} />
        {isLastStep ? (
          <ActionButton label={t('listingForm.submit')} action={submitAction} style={styles.nextButton} />
        ) : (
          <Button label={t('listingForm.next')} onPress={nextAction.runAction} style={styles.nextButton} />
        )}
      </Row>
    </ScreenFooter>
  );

  return (
    <Formik<FieldValues>
      innerRef={formikRef}
      initialValues={draft.values}
      validate={(values) => getFormErrors({ ...values, photos })}
      onSubmit={() => submitAction.runAction()}
    >
      <Screen>
        <ScreenHeader title={draft.original ? t('listingForm.editTitle') : t('listingForm.addTitle')} isClose>
          <DraftAutosave
            draft={draft}
            draftPhotos={uploads}
            unchangedValues={original?.values ?? emptyValues}
            isSubmitted={isSubmitted}
          />
        </ScreenHeader>
        <StepProgress stepIndex={stepIndex} stepCount={Object.keys(STEP_INDEXES).length} />
        <FormBody key={stepIndex} footer={footer} scrollRef={scrollRef}>
          <ErrorFocusArea request={focusRequest} onScrollTo={(y) => scrollRef.current?.scrollTo({ y })}>
            <RejectionNotice reason={original?.rejectReason} />
            <StepHeading stepIndex={stepIndex} />
            {stepIndex === STEP_INDEXES.photos && <PhotosStep uploads={uploads} picker={picker} />}
            {stepIndex === STEP_INDEXES.details && <DetailsStep />}
            {stepIndex === STEP_INDEXES.location && <LocationStep ref={locationStepRef} locator={locator} />}
            {isLastStep && <ContactsStep />}
            {isLastStep && <SubmissionPreview photos={photos} />}
            {isLastStep && !original && (
              <Button
                label={t('listingForm.submitAndAddUnit')}
                icon={HousePlusIcon}
                variant="secondary"
                isDisabled={isOffline || submitAction.isRunning}
                onPress={submitAndAddUnit}
              />
            )}
          </ErrorFocusArea>
        </FormBody>
        {conflict && <ConflictSheet conflict={conflict} onResolve={resolveConflict} onClose={dismissConflict} />}
      </Screen>
    </Formik>
  );
}

const styles = StyleSheet.create({ backButton: { paddingLeft: SPACING.sm }, nextButton: { minWidth: '46%' } });
