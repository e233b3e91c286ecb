import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { getCountry } from 'react-native-localize';
import { accountRoutes } from '../../../contract/accounts/routes';
import {
  newcomerSchema,
  type Newcomer,
} from '../../../contract/accounts/schemas';

export type EmailForm = UseFormReturn<{ email: string }>;
export type NewcomerForm = UseFormReturn<Newcomer>;

const emailFormSchema = accountRoutes.sendCode.body.pick({ email: true });

export const useEmailForm = (): EmailForm =>
  useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
  });

export const useNewcomerForm = (): NewcomerForm =>
  useForm({
    resolver: zodResolver(newcomerSchema),
    defaultValues: { country: getCountry(), birthDate: '', consent: false },
  });
