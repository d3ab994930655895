export { Form, FormError, FormSheet } from './form';
export { useForm } from './use-form';
