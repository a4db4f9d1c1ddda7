import { zodResolver } from '@hookform/resolvers/zod';
import { metPersonFormSchema, type MetPersonForm } from '@wellmet/core';
import { useForm } from 'react-hook-form';

export function useMetPersonForm({ displayName = '', notes = '' }: Partial<MetPersonForm> = {}) {
  return useForm({
    resolver: zodResolver(metPersonFormSchema),
    defaultValues: { displayName, notes },
  });
}
