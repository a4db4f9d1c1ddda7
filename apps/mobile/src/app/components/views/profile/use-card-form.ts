import { zodResolver } from '@hookform/resolvers/zod';
import {
  cardFormSchema,
  toCardFormValues,
  type CardFields,
  type CardFormValues,
} from '@wellmet/core';
import { useForm, type Control } from 'react-hook-form';

export type CardFormControl = Control<CardFormValues, unknown, CardFields>;

export function useCardForm(initialCard: Partial<CardFields>) {
  return useForm({
    resolver: zodResolver(cardFormSchema),
    defaultValues: toCardFormValues(initialCard),
    mode: 'onTouched',
  });
}
