import { zodResolver } from '@hookform/resolvers/zod';
import { placeFormSchema, type PlaceFields } from '@wellmet/core';
import { useForm, useWatch } from 'react-hook-form';
import { useDiscardGuard } from '../../../hooks/use-discard-guard';
import { getCategoryStyle } from './place-categories';

/** The form of Tag Here and of the editor. `themeId` follows the chosen category. */
export function usePlaceForm({ name = '', category = 'other', note = '' }: Partial<PlaceFields>) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(placeFormSchema),
    defaultValues: { name, category, note },
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);
  const { themeId } = getCategoryStyle(useWatch({ control, name: 'category' }));
  return { control, handleSubmit, disableDiscardGuard, themeId };
}
