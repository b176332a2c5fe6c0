import { setIn, type FormikProps } from 'formik';
import { useState, type RefObject } from 'react';
import { useDevice } from '../../device/device-context';
import type { FocusRequest } from './error-focus';
import { getFieldStepIndex, listInvalidFields, type FieldValues } from './form-validation';

interface FormSteps {
  stepIndex: number;
  focusRequest: FocusRequest | undefined;
  openStep(stepIndex: number): void;
  /** Shows the errors of this and earlier steps, and focuses the first one. Returns whether there are none. */
  validateSteps(): Promise<boolean>;
}

export function useFormSteps(
  initialStepIndex: number,
  formikRef: RefObject<FormikProps<FieldValues> | null>,
): FormSteps {
  const device = useDevice();
  const [stepIndex, setStepIndex] = useState(initialStepIndex);
  const [focusRequest, setFocusRequest] = useState<FocusRequest>();

  return {
    stepIndex,
    focusRequest,
    openStep(nextStepIndex) {
      formikRef.current?.setTouched({}, false);
      setFocusRequest(undefined);
      setStepIndex(nextStepIndex);
    },
    async validateSteps() {
      const errors = (await formikRef.current?.validateForm()) ?? {};
      const fieldNames = listInvalidFields(errors).filter((name) => getFieldStepIndex(name) <= stepIndex);
      const [firstName] = fieldNames;
      if (firstName === undefined) return true;

      const errorStepIndex = getFieldStepIndex(firstName);
      const shownNames = fieldNames.filter((name) => getFieldStepIndex(name) === errorStepIndex);
      formikRef.current?.setTouched(
        shownNames.reduce((touched, name) => setIn(touched, name, true), {}),
        false,
      );
      setStepIndex(errorStepIndex);
      setFocusRequest({ fieldName: firstName });
      device.triggerHaptic('error');
      return false;
    },
  };
}
