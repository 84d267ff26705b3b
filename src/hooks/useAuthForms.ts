import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import {
  registrationSchema,
  type RegistrationValues,
  signInSchema,
  type SignInValues,
} from '../utils/authSchemas';

/** The form behind `SignInFields`. A new `email` replaces what was typed. */
export function useSignInForm(email = '') {
  return useForm<SignInValues>({
    resolver: zodResolver(signInSchema),
    values: { email, password: '' },
  });
}

/** The form behind `RegistrationFields`. */
export function useRegistrationForm(initialValues: Partial<RegistrationValues> = {}) {
  return useForm<RegistrationValues>({
    resolver: zodResolver(registrationSchema),
    defaultValues: {
      firstName: '',
      lastName: '',
      phone: '',
      email: '',
      password: '',
      ...initialValues,
    },
  });
}
