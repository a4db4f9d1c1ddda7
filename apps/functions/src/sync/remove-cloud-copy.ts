import { createAccountCallable } from '../account/account-callable';
import { deleteCloudCopy } from './cloud-copy';

export const removeCloudCopy = createAccountCallable(deleteCloudCopy);
