import { getIn, useFormik } from 'formik';
import { z } from 'zod';
import { useAction, type Action } from '../../api/use-action';
import { getSchemaErrors } from './schema-errors';

export interface SchemaForm<Values> {
  values: Values;
  setValue<Name extends keyof Values & string>(name: Name, value: Values[Name]): void;
  getError(name: keyof Values & string): string | undefined;
  getTextProps(name: keyof Values & string): {
    value: string;
    onChangeText(text: string): void;
    error: string | undefined;
  };
  submitAction: Action;
}

/** A small form that the server's own schema validates. Errors appear after the first attempt to submit. */
export function useSchemaForm<Values extends object, Input>(
  schema: z.ZodType<Input>,
  initialValues: Values,
  submitInput: (input: Input) => Promise<unknown>,
): SchemaForm<Values> {
  const formik = useFormik<Values>({
    initialValues,
    validate: (values) => getSchemaErrors(schema, values),
    onSubmit: (values) => submitInput(schema.parse(values)),
  });
  // `formik.errors` would keep the language of the last validation.
  const errors = formik.submitCount > 0 ? getSchemaErrors(schema, formik.values) : {};
  const getError = (name: string): string | undefined => getIn(errors, name);

  return {
    values: formik.values,
    setValue: formik.setFieldValue,
    getError,
    getTextProps: (name) => ({
      value: String(formik.values[name]),
      onChangeText: (text) => formik.setFieldValue(name, text),
      error: getError(name),
    }),
    submitAction: useAction(formik.submitForm),
  };
}
