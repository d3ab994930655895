export { Form, FormError, SheetForm } from './form';
export { useForm } from './use-form';
