import { listingInputSchema } from '@house-hunting/domain/listings/listing-input-schema';
import { MAX_PHOTO_COUNT } from '@house-hunting/domain/photos/photo-limits';
import { Formik, setNestedObjectValues, type FormikProps } from 'formik';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ignoreError } from '../../api/ignore-error';
import { useSignedInState } from '../../api/signed-in-provider';
import { findDraft, saveDraft, type ListingFormValues } from '../../api/storage/listing-drafts';
import { useAction } from '../../api/use-action';
import { ActionButton } from '../../components/actions/action-button';
import { ActionStatus } from '../../components/actions/action-status';
import { getSchemaErrors } from '../../components/forms/schema-errors';
import { STEP_INDEXES } from '../../components/listing/listing-form-values';
import type { ScreenProps } from '../../components/routes';
import { Screen, ScreenFooter, ScreenHeader } from '../../components/screen/screen';
import { FormBody } from '../../components/screen/screen-body';
import { useAndroidBack } from '../../components/screen/use-android-back';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { ContactsStep } from './contacts/contacts-step';
import { ReviewWarning, SubmissionPreview } from './contacts/submission-preview';
import { DetailsStep } from './details/details-step';
import { DraftAutosave } from './draft-autosave';
import { ErrorSummary } from './error-summary';
import { getFieldStepIndex, toSchemaInput, type FieldValues } from './form-validation';
import { LocationStep } from './location/location-step';
import { PhotosStep } from './photos/photos-step';
import { usePhotoPicker } from './photos/use-photo-picker';
import { usePhotoUploads } from './photos/use-photo-uploads';
import { StepProgress } from './step-progress';
import { useListingSubmitter } from './use-listing-submitter';

const STEP_HEADINGS = [
  { title: 'Show the home', subtitle: `Add 1 to ${MAX_PHOTO_COUNT} photos. Daylight works best.` },
  { title: 'Describe the home' },
  { title: 'Drag the pin to the gate', subtitle: 'Only people who book see the exact spot.' },
  { title: 'Who should they call?', subtitle: 'Only people who book see these numbers.' },
];

export function ListingFormScreen({ navigation, route }: ScreenProps<'ListingForm'>): ReactElement {
  const device = useDevice();
  const { draftStore } = useSignedInState().storage;
  const [draft] = useState(() => findDraft(draftStore, route.params.draft.listingId) ?? route.params.draft);
  const [stepIndex, setStepIndex] = useState(draft.stepIndex);
  const formikRef = useRef<FormikProps<FieldValues>>(null);

  const uploads = usePhotoUploads(draft.values.photos);
  const { photos } = uploads;
  const getValues = (): ListingFormValues => ({ ...draft.values, ...formikRef.current?.values, photos });
  const picker = usePhotoPicker(draft.listingId, uploads, () =>
    saveDraft(draftStore, { ...draft, stepIndex, values: getValues() }).catch(ignoreError),
  );
  const { submitListing, isSubmitted } = useListingSubmitter(draft, uploads);

  /** Shows the errors of this and earlier steps, on the first step that has one. Returns whether there are none. */
  async function validateSteps(): Promise<boolean> {
    const errors = Object.entries((await formikRef.current?.validateForm()) ?? {}).filter(
      ([name]) => getFieldStepIndex(name) <= stepIndex,
    );
    if (errors.length === 0) return true;

    formikRef.current?.setTouched(setNestedObjectValues(Object.fromEntries(errors), true), false);
    setStepIndex(Math.min(...errors.map(([name]) => getFieldStepIndex(name))));
    device.triggerHaptic('error');
    return false;
  }

  const nextAction = useAction(async () => {
    if (await validateSteps()) setStepIndex(stepIndex + 1);
  });
  const submitAction = useAction(async () => {
    if (await validateSteps()) await submitListing(getValues());
  });

  function goBack(): void {
    if (stepIndex === 0) return navigation.goBack();
    formikRef.current?.setTouched({}, false);
    return setStepIndex(stepIndex - 1);
  }
  useAndroidBack(goBack);

  const isLastStep = stepIndex === STEP_INDEXES.contacts;
  const footer = (
    <ScreenFooter>
      <ErrorSummary />
      <ReviewWarning draft={draft} photos={photos} />
      {isLastStep && <ActionStatus error={submitAction.error} />}
      <Row justify="space-between">
        <Button label="Back" variant="plain" onPress={goBack} style={styles.backButton} />
        {isLastStep ? (
          <ActionButton label="Submit" action={submitAction} style={styles.nextButton} />
        ) : (
          <Button label="Next" onPress={nextAction.runAction} style={styles.nextButton} />
        )}
      </Row>
    </ScreenFooter>
  );
  const heading = STEP_HEADINGS[stepIndex];

  return (
    <Formik<FieldValues>
      innerRef={formikRef}
      initialValues={draft.values}
      validate={(values) => getSchemaErrors(listingInputSchema, toSchemaInput({ ...values, photos }))}
      onSubmit={submitListing}
    >
      <Screen>
        <ScreenHeader title={draft.original ? 'Edit listing' : 'Add listing'} isClose>
          <DraftAutosave draft={{ ...draft, stepIndex }} photos={photos} isSubmitted={isSubmitted} />
        </ScreenHeader>
        <StepProgress stepIndex={stepIndex} stepCount={STEP_HEADINGS.length} />
        <FormBody key={stepIndex} footer={footer}>
          <View>
            <Heading variant="title">{heading?.title}</Heading>
            {heading?.subtitle !== undefined && <Text color="textSecondary">{heading.subtitle}</Text>}
          </View>
          {stepIndex === STEP_INDEXES.photos && <PhotosStep uploads={uploads} picker={picker} />}
          {stepIndex === STEP_INDEXES.details && <DetailsStep />}
          {stepIndex === STEP_INDEXES.location && <LocationStep />}
          {isLastStep && <ContactsStep />}
          {isLastStep && <SubmissionPreview photos={photos} />}
        </FormBody>
      </Screen>
    </Formik>
  );
}

const styles = StyleSheet.create({ backButton: { paddingLeft: SPACING.sm }, nextButton: { minWidth: '46%' } });
