import { useFormik } from 'formik';
import { object } from 'yup';

/**
 * A formik form over yup `rules`. When `onSubmit` fails, the server's reason goes beside the field
 * that it names, or else into `status`, which `FormError` shows.
 */
export function useForm({ initialValues, rules, onSubmit }) {
  return useFormik({
    initialValues,
    validationSchema: object(rules),
    async onSubmit(values, form) {
      form.setStatus(undefined);
      try {
        await onSubmit(values, form);
      } catch (error) {
        if (error.field in values) form.setFieldError(error.field, error.message);
        else form.setStatus(error.message);
      }
    },
  });
}
