import { CONNECTION_SORT_ORDERS } from '@wellmet/core';
import { z } from 'zod';
import { defineLocalValue } from '../storage/local-values';

export const CONNECTION_SORT_ORDER = defineLocalValue(
  'connectionSortOrder',
  z.enum(CONNECTION_SORT_ORDERS),
  'recent',
);
